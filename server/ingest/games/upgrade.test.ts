import { beforeAll, expect, test } from "vitest";

import { startTestServer } from "../../../test/support/testServer";
import { queryDatabase, restoreReleasedDatabase } from "../../../test/upgrade/releasedDatabase";

let server;

beforeAll(async () => {
  const database = await restoreReleasedDatabase();
  await queryDatabase(
    database.url,
    `update games set date = '2025-10-04' where id = '1';
     update games set inning = 4 where id = '2';
     update game_feed_states set state = state || '{"pushedStatus": "live"}' where game_id = '2';
     update correction_history set fields = fields || '{"status": "final"}';
     update games set date = '1990-03-01' where id = '3';`,
  );
  server = await startTestServer({ settings: { DATABASE_URL: database.url } });
  await server.context.runPendingJobs();
  return () => server.stop().finally(database.drop);
});

const getGame = async (gameId) => (await server.getJson(`/games/${gameId}`)).game;

test("a stored fall game becomes an exhibition of the next season", async () => {
  expect(await getGame("1")).toMatchObject({ season: 2026, stage: "exhibition" });
});

test("a stored fall game leaves the spring's standings", async () => {
  const { standings } = await server.getJson("/standings?sport=baseball&season=2025");
  expect(standings.find((row) => row.teamId === "baseball-texas")).toMatchObject({
    wins: 0,
    losses: 1,
  });
});

test("a game that was dated outside its season moves to the season of its date", async () => {
  expect((await getGame("3")).season).toBe(1990);
});

test("a game that an admin made final loses the inning in which its feed stopped", async () => {
  expect((await getGame("2")).inning).toBeNull();
});
