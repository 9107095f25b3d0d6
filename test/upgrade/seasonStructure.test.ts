import { expect, onTestFinished, test } from "vitest";

import { startTestServer } from "../support/testServer";
import { queryDatabase, restoreReleasedDatabase } from "./releasedDatabase";

/** With the stored UC Davis at Texas, these games make an invitational that Texas hosts. */
const INVITATIONAL_GAMES = `
  insert into games (
    id, home_id, away_id, sport, season, date, game_number, status, scheduled_innings, neutral,
    postseason, updated_at
  )
  select *, 'baseball', 2025, '2025-03-01', 1, 'scheduled', 9, false, false, now() from (
    values ('901', 'baseball-rice', 'baseball-uc-davis'), ('902', 'baseball-texas', 'baseball-rice')
  ) as game
`;

test("a server labels the games that release 1.0.1 stored, without a new update", async () => {
  const database = await restoreReleasedDatabase();
  await queryDatabase(database.url, INVITATIONAL_GAMES);
  const server = await startTestServer({ settings: { DATABASE_URL: database.url } });
  onTestFinished(() => server.stop().finally(database.drop));
  await expect
    .poll(() => server.getJson("/games/901"), { timeout: 30_000 })
    .toMatchObject({ game: { neutral: true, conferenceGame: false } });
});
