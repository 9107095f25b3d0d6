import { afterAll, beforeAll, expect, test } from "vitest";

import { startTestServer } from "../support/testServer";
import { queryDatabase, restoreReleasedDatabase } from "./releasedDatabase";

/** Rice has a 0–0 tie with "TBA", a win over "TBD" and a 0–0 tie with a real club. */
const PLACEHOLDER_GAMES = `
  insert into teams (id, sport, slug, name, short, abbreviation, division_one)
  select 'baseball-' || lower(name), 'baseball', lower(name), name, name, name, false
  from unnest(array['TBA', 'TBD', 'Outback']) as name;
  insert into games (
    id, away_id, home_runs, away_runs, home_id, sport, season, date, game_number, status,
    scheduled_innings, neutral, postseason, updated_at
  )
  select *, 0, 'baseball-rice', 'baseball', 2025, '2025-04-01', 1, 'final', 9, false, false, now()
  from (
    values ('901', 'baseball-tba', 0), ('902', 'baseball-tbd', 5), ('903', 'baseball-outback', 0)
  ) as game
`;

let database;
let server;
beforeAll(async () => {
  database = await restoreReleasedDatabase();
  await queryDatabase(database.url, PLACEHOLDER_GAMES);
  server = await startTestServer({ settings: { DATABASE_URL: database.url } });
  await server.context.runPendingJobs();
});
afterAll(() => server.stop().finally(database.drop));

test("only a scoreless game against a placeholder leaves the record", async () => {
  const { team } = await server.getJson("/teams/baseball-rice");
  expect(team.record).toEqual({ wins: 1, losses: 0, ties: 1 });
});

test("a placeholder without games is no longer a team", async () => {
  expect((await server.request("GET", "/teams/baseball-tba")).status).toBe(404);
});
