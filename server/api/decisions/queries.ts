import { sql } from "kysely";

import type { DateDecisions, DecisionNames } from "@chalkline/core/schemas/decisions";
import type { ScoreboardQuery } from "@chalkline/core/schemas/games";

import type { Database } from "../../platform/database/schema";

export async function loadDateDecisions(
  database: Database,
  { sport, date }: ScoreboardQuery,
): Promise<DateDecisions> {
  const { rows } = await sql<{ id: string; names: DecisionNames }>`
    select id, array[
      min(surname) filter (where decision = 'W'),
      min(surname) filter (where decision = 'L'),
      min(surname) filter (where decision = 'S')
    ] as names
    from games join game_decisions on game_id = id
    where sport = ${sport} and date = ${date} and status = 'final'
    group by id
    order by id
  `.execute(database);
  return { decisions: Object.fromEntries(rows.map(({ id, names }) => [id, names])) };
}
