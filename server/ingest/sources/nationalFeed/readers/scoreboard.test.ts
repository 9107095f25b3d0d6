import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import {
  buildScoreboardReply,
  buildScoreboardRow,
  buildScoreboardTeam,
} from "../../../../../test/support/ncaaApiReplies";
import { getSharedPath, hasSharedFiles } from "../../../../../test/support/sharedFiles";
import { readScoreboard } from "./scoreboard";

const SCOPE = { sport: "softball", date: "2026-04-24" };
const FINAL = { gameState: "final", currentPeriod: "FINAL", homeScore: 3, awayScore: 0 };

function readRows(...rows) {
  return readScoreboard(buildScoreboardReply(rows.map(buildScoreboardRow)), SCOPE);
}

function readSharedScoreboard(name, date) {
  return readScoreboard(JSON.parse(readFileSync(getSharedPath(name), "utf8")), { ...SCOPE, date });
}

test.skipIf(!hasSharedFiles)("reads every game of a real scoreboard", () => {
  const games = readSharedScoreboard(
    "feeds/ncaa-api/volleyball-scoreboard.json",
    "2025-10-16",
  ).filter((game) => game.missing !== "opponent");
  expect(games).toHaveLength(38);
  expect(games.find((game) => game.sourceId === "6482767")).toMatchObject({
    date: "2025-10-16",
    startTime: "2025-10-16T20:00:00.000Z",
    away: { slug: "la-monroe", name: "ULM", conferenceSlugs: ["sun-belt"] },
    state: { status: "final", homeRuns: 3, awayRuns: 0 },
  });
});

test("identifies a game by the id in its url", () => {
  expect(readRows({ gameID: "123", url: "/game/7000009" })[0].sourceId).toBe("7000009");
});

test("keeps the furthest along of duplicate rows", () => {
  expect(readRows({}, FINAL, {}).map((game) => game.state.status)).toEqual(["final"]);
});

test.each([
  ["a blank team", { home: buildScoreboardTeam("", "") }],
  ["an undecided team", { away: buildScoreboardTeam("tba", "TBA") }],
])("marks a row with %s as lacking its opponent", (_description, overrides) => {
  expect(readRows(overrides)[0].missing).toBe("opponent");
});

test.each([
  ["no id", { gameID: "", url: "" }],
  ["no teams", { home: null, away: null }],
])("skips a row with %s and keeps the others", (_description, overrides) => {
  const games = readRows(overrides, { id: "7000002" });
  expect(games.map((game) => game.sourceId)).toEqual(["7000002"]);
});

test.each([
  ["", ""],
  ["4", ""],
  ["0", "0"],
])("reads a final scored %j to %j as a game with no result", (homeScore, awayScore) => {
  expect(readRows({ ...FINAL, homeScore, awayScore })[0].state).toEqual({
    status: "scheduled",
    statusNote: null,
  });
});

test("reads the length of a final", () => {
  expect(readRows({ ...FINAL, currentPeriod: "FINAL (11)" })[0].state.inning).toBe(11);
});

test.each([
  ["Top 5th", 5, "top"],
  ["BOT 10", 10, "bottom"],
  ["Mid 2nd", 2, "top"],
  ["3rd", 3, null],
])("reads the live period %j", (currentPeriod, inning, half) => {
  expect(readRows({ gameState: "live", currentPeriod })[0].state).toMatchObject({ inning, half });
});

test.each([
  ["POSTPONED", "postponed"],
  ["Canceled", "cancelled"],
])("reads the message %j as %s", (finalMessage, status) => {
  expect(readRows({ finalMessage })[0].state).toEqual({ status });
});

test.each([
  ["TBA", { startTime: "TBA" }],
  ["midnight in New York", { startTime: "12:00 AM ET", start: "2026-04-24T04:00:00Z" }],
  ["blank", { startTimeEpoch: "" }],
  ["in another month", { start: "2026-02-01T20:00:00Z" }],
])("leaves a start that is %s unknown", (_description, overrides) => {
  expect(readRows(overrides)[0]).not.toHaveProperty("startTime");
});

test("dates a night game in Honolulu by the venue's calendar", () => {
  const home = buildScoreboardTeam("hawaii", "Hawaii");
  expect(readRows({ home, start: "2026-04-24T04:35:00Z" })[0]).toMatchObject({
    date: "2026-04-23",
    startTime: "2026-04-24T04:35:00.000Z",
  });
});

test.each([
  [{}, {}],
  [{ network: "ESPN+" }, { network: "ESPN+" }],
  [{ bracketId: 1033 }, { postseason: true }],
  [
    { bracketId: 2011, championshipGame: { round: { title: "Super Regionals" } } },
    { postseason: true, stage: "super_regional" },
  ],
])("states only the labels that %j gives", (overrides, expectedLabels) => {
  expect(readRows(overrides)[0].labels).toEqual(expectedLabels);
});

test("scores a forfeit for its winner, although that team was behind", () => {
  const away = { ...buildScoreboardTeam("baylor", "Baylor", 0), winner: true };
  expect(readRows({ ...FINAL, away, finalMessage: "FORFEIT" })[0].state).toEqual({
    status: "final",
    statusNote: "Forfeit",
    homeRuns: 0,
    awayRuns: 7,
  });
});

test.skipIf(!hasSharedFiles)("reads the wording of unusual endings and interruptions", () => {
  const games = readSharedScoreboard("cases/status-wording.json", SCOPE.date);
  expect(games.map((game) => game.state)).toMatchObject([
    { status: "final", statusNote: null },
    { status: "final", inning: 5 },
    { status: "final", statusNote: "Forfeit", homeRuns: 7, awayRuns: 0 },
    { status: "scheduled", statusNote: "Delayed" },
    { status: "postponed", statusNote: "Suspended", homeRuns: 3, awayRuns: 2 },
    { status: "final", homeRuns: 4, awayRuns: 4 },
    { status: "final", statusNote: "Forfeit", homeRuns: 7, awayRuns: 0 },
  ]);
});

test("throws for a reply without a list of games", () => {
  expect(() => readScoreboard({ message: "Resource not found" }, SCOPE)).toThrow(/games/);
});
