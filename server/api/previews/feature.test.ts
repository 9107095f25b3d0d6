import { afterAll, beforeAll, expect, test } from "vitest";

import { buildBatter } from "../../../test/support/recaps";
import { postFinals } from "../../../test/support/results";
import { startTestServer } from "../../../test/support/testServer";
import { renamePlayer } from "../../ingest/players/renamePlayer";
import { runTransaction } from "../../platform/database/transaction";

const GAME = { date: "2025-03-08" };

const buildHomerBox = (name, HR) => [
  buildBatter("home", name, { AB: 4, H: HR, HR, R: HR, RBI: HR }),
];

let server;
let preview;
let getPreview;
beforeAll(async () => {
  server = await startTestServer();
  const [{ gameId }] = await postFinals(
    server,
    { ...GAME, status: "scheduled", homeRuns: null, awayRuns: null },
    { date: "2024-03-01", home: "uc-davis", away: "texas" },
    { date: "2025-02-25", away: "lsu", homeRuns: 1, awayRuns: 4 },
    { date: "2025-03-07", box: buildHomerBox("Al Roe", 1) },
  );
  getPreview = () => server.getJson(`/games/${gameId}/preview`);
  preview = await getPreview();
});
afterAll(() => server.stop());

const listDates = (games) => games.map(({ date }) => date);

test("earlier meetings span seasons and venues", () => {
  expect(listDates(preview.meetings)).toEqual(["2025-03-07", "2024-03-01"]);
});

test("recent games are the season's, newest first", () => {
  expect(listDates(preview.home.recentGames)).toEqual(["2025-03-07", "2025-02-25"]);
});

test("a side has its record, streak and runs", () => {
  expect(preview.home).toMatchObject({
    standing: { wins: 1, losses: 1, streak: "W1" },
    runsPerGame: { scored: 3, allowed: 3 },
  });
});

test("a side has its leaders", () => {
  expect(preview.home.leaders).toContainEqual(
    expect.objectContaining({ stat: "batting.HR", name: "Al Roe", value: 1, partialGameCount: 1 }),
  );
});

test("the series stands as before the game", () => {
  expect(preview.series).toMatchObject({ gameNumber: 2, homeWins: 1, awayWins: 0 });
});

test("the preview stays the same once the game and later ones are played", async () => {
  const box = buildHomerBox("Sam Doe", 3);
  await postFinals(server, { ...GAME, awayRuns: 20, box }, { date: "2025-05-01", box });
  expect(await getPreview()).toEqual(preview);
});

test("a leader's new name reaches a cached preview", async () => {
  const { playerId } = (await getPreview()).home.leaders[0];
  await runTransaction(server.context, (transaction) =>
    renamePlayer(transaction, playerId, "Albert Roe"),
  );
  expect((await getPreview()).home.leaders[0].name).toBe("Albert Roe");
});
