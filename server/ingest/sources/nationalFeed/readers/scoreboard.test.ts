import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import {
  buildScoreboardReply,
  buildScoreboardRow,
  buildScoreboardTeam,
} from "../../../../../test/support/ncaaApiReplies";
import { getSharedPath, hasSharedFiles } from "../../../../../test/support/sharedFiles";
import { readScoreboard } from "./scoreboard";

const DATE = "2026-04-24";
const FINAL = { gameState: "final", currentPeriod: "FINAL", homeScore: 3, awayScore: 0 };

function readRows(...rows) {
  return readScoreboard(buildScoreboardReply(rows.map(buildScoreboardRow)), DATE);
}

test.skipIf(!hasSharedFiles)("reads every game of a real scoreboard", () => {
  const path = getSharedPath("feeds/ncaa-api/volleyball-scoreboard.json");
  const games = readScoreboard(JSON.parse(readFileSync(path, "utf8")), "2025-10-16");
  expect(games).toHaveLength(38);
  expect(games.find((game) => game.sourceId === "6482767")).toMatchObject({
    date: "2025-10-16",
    startTime: "2025-10-16T20:00:00.000Z",
    away: { slug: "la-monroe", name: "ULM", conferenceSlug: "sun-belt" },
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
  expect(readRows({ ...FINAL, homeScore, awayScore })[0].state).toEqual({ status: "scheduled" });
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

test("marks a game with a bracket id as postseason", () => {
  expect(readRows({ bracketId: 1033 })[0].postseason).toBe(true);
});

test("throws for a reply without a list of games", () => {
  expect(() => readScoreboard({ message: "Resource not found" }, DATE)).toThrow(/games/);
});
