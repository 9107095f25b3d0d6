import { sql } from "kysely";
import { expect } from "vitest";

import { test } from "../../../../test/support/nationalFeed";
import { IMPORTED_SEASON_FINAL_COUNT } from "./importedSeasons";
import { createTaskListers } from "./tasks";

test("fills in last season only for the sport that was not imported", async ({ pullContext }) => {
  await sql`
    insert into games (
      sport, season, date, game_number, home_id, away_id, status, home_runs, away_runs,
      scheduled_innings, neutral, postseason, updated_at
    )
    select 'baseball', 2025, '2025-03-01', number, 'baseball-lsu', 'baseball-rice', 'final', 1, 0,
      9, false, false, now()
    from generate_series(1, ${IMPORTED_SEASON_FINAL_COUNT}) as number
  `.execute(pullContext.database);

  const listers = createTaskListers(pullContext, {});
  const tasks = await Promise.all(listers.map((listTasks) => listTasks(() => true)));
  const keys = tasks.flat().map((task) => task.key);
  expect(keys.filter((key) => key.endsWith("2025-03-01"))).toEqual([
    "softball scoreboard of 2025-03-01",
  ]);
});
