import { afterAll, beforeAll, expect, test } from "vitest";

import { runAdminCommand } from "../../../test/support/adminCommand";
import { postFinals } from "../../../test/support/results";
import { startTestServer } from "../../../test/support/testServer";

const SCHEDULED = { status: "scheduled", homeRuns: null, awayRuns: null };
const ROAD_ROUT = { homeRuns: 0, awayRuns: 12 };

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function getForecast(gameId) {
  return (await server.getJson(`/games/${gameId}/preview`)).homeWinProbability;
}

test("a new season opens with last season's winner as the favorite", async () => {
  const teams = { home: "alcorn", away: "lsu" };
  const [{ gameId }] = await postFinals(
    server,
    { ...teams, ...SCHEDULED, date: "2025-02-14" },
    { ...teams, ...ROAD_ROUT, date: "2024-03-01" },
  );
  expect(await getForecast(gameId)).toBeLessThan(0.4);
});

test("a correction reaches every later season", async () => {
  const teams = { home: "duke", away: "rice" };
  const final = { ...teams, date: "2023-03-01", homeRuns: 12, awayRuns: 0 };
  const [{ gameId }] = await postFinals(
    server,
    { ...teams, date: "2025-03-01" },
    { date: "2024-03-01" },
    final,
  );
  expect(await getForecast(gameId)).toBeGreaterThan(0.6);

  await postFinals(server, { ...final, ...ROAD_ROUT });
  expect(await getForecast(gameId)).toBeLessThan(0.4);
});

test("a game beyond both teams' next date has their current strengths", async () => {
  const teams = { home: "maine", away: "marist" };
  const [, next, later] = await postFinals(
    server,
    { ...teams, ...ROAD_ROUT, date: "2025-03-01" },
    { ...teams, ...SCHEDULED, date: "2025-03-15" },
    { ...teams, ...SCHEDULED, date: "2025-03-29" },
  );
  expect((await server.getJson(`/games/${later.gameId}`)).game.pregame).toBeNull();
  expect(await getForecast(later.gameId)).toBe(await getForecast(next.gameId));
});

test("fit-forecast rejects a database with too few finals", async () => {
  const result = await runAdminCommand(["fit-forecast", "--sport", "softball"], {
    DATABASE_URL: server.databaseUrl,
  });
  expect(result).toMatchObject({
    exitCode: 1,
    stdout: "",
    stderr: "A fit needs 1000 softball finals, but found 0.\n",
  });
});
