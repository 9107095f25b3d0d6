import { expect, test } from "vitest";

import { buildGames, inferGames, UNPLAYED } from "../../test/support/reportedGames";
import { checkRecords } from "./checkRecords";

/** `records` maps team ids to official wins and losses. Returns the reasons that e1 is given. */
function listReasons(games, records, opponentlessRows = []) {
  const officialRecords = Object.entries(records).map(([teamId, [wins, losses]]) => ({
    teamId,
    wins,
    losses,
    throughDate: "2025-03-20",
  }));
  const checks = checkRecords(inferGames(games), officialRecords, opponentlessRows);
  return checks.find(({ teamId }) => teamId === "e1")?.likelyGames.map(({ reason }) => reason);
}

test("a team whose games give its official record is not listed", () => {
  expect(listReasons(buildGames("2025-03-14", "e2@e1"), { e1: [1, 0] })).toBeUndefined();
});

test("an unplayed game is likely only if the opponent lacks the opposite result", () => {
  const games = buildGames("2025-03-14", "e2@e1 e3@e1", UNPLAYED);
  expect(listReasons(games, { e1: [1, 0], e2: [0, 1], e3: [0, 0] })).toEqual(["unplayed"]);
});

test("a game after the official date is never likely", () => {
  expect(
    listReasons(buildGames("2025-03-21", "e2@e1", UNPLAYED), { e1: [1, 0], e2: [0, 1] }),
  ).toEqual([]);
});

test("a row without an opponent is likely", () => {
  const row = { date: "2025-03-14", homeId: "e1", awayId: null };
  expect(listReasons([], { e1: [1, 0] }, [row])).toEqual(["unknown_opponent"]);
});

test("a conference series of two games is likely", () => {
  const games = buildGames(["2025-03-14", "2025-03-15"], "e2@e1");
  expect(listReasons(games, { e1: [3, 0], e2: [0, 3] })).toEqual(["short_series"]);
});

test("of two equal finals, the second is doubled", () => {
  const games = buildGames(["2025-03-14", "2025-03-15"], "e2@e1");
  expect(listReasons(games, { e1: [1, 0], e2: [0, 1] })).toEqual(["doubled"]);
});

test("a final with the wrong winner is disputed", () => {
  expect(listReasons(buildGames("2025-03-14", "e2@e1"), { e1: [0, 1], e2: [1, 0] })).toEqual([
    "disputed",
  ]);
});
