import { afterEach, expect, test, vi } from "vitest";

import { buildGame } from "../../test/support/apiFixtures";
import {
  describeBases,
  describeGame,
  formatCount,
  formatGameStatus,
  formatStatusOnDate,
  getStatusNote,
  getWinningSide,
} from "./gameStatus";

afterEach(() => vi.unstubAllEnvs());

test.each([
  ["Final", { status: "final", inning: 9 }],
  ["Final", { status: "final", inning: null }],
  ["Final", { status: "final", inning: 7, scheduledInnings: 7 }],
  ["Final/7", { status: "final", inning: 7 }],
  ["Final/11", { status: "final", inning: 11 }],
  ["TBA", { status: "scheduled", startTime: null }],
  ["Bot 11th", { inning: 11, half: "bottom" }],
  ["3rd", { inning: 3, half: null }],
  ["Live", { inning: null, half: null }],
  ["Mid 5th", { statusNote: "Mid 5th" }],
  ["Top 5th", { statusNote: "Rain delay" }],
  ["Postponed", { status: "postponed" }],
])("the status reads %s for %j", (expected, fields) => {
  expect(formatGameStatus(buildGame(fields))).toBe(expected);
});

test("a start time shows in the viewer's time zone", () => {
  vi.stubEnv("TZ", "Pacific/Honolulu");
  expect(
    formatGameStatus(buildGame({ status: "scheduled", startTime: "2025-04-05T20:05:00-04:00" })),
  ).toBe("2:05 PM");
});

test("a note that repeats the status is dropped", () => {
  expect(getStatusNote(buildGame({ statusNote: "End 5th" }))).toBeNull();
});

test("a half-known count is unknown", () => {
  expect(formatCount({ balls: 0, strikes: null })).toBeNull();
});

test.each([
  ["home", { status: "final", awayRuns: 0, homeRuns: 1 }],
  ["away", { status: "final", awayRuns: 5, homeRuns: 4 }],
  [null, { status: "final", awayRuns: 4, homeRuns: 4 }],
  [null, { status: "final", awayRuns: null, homeRuns: 4 }],
  [null, { status: "live", awayRuns: 0, homeRuns: 20 }],
])("the winning side is %s for %j", (expected, game) => {
  expect(getWinningSide(game)).toBe(expected);
});

test.each([
  ["Bases empty", [false, false, false]],
  ["Runners on first and third", [true, false, true]],
  ["Bases loaded", [true, true, true]],
])("bases are described as %s", (expected, bases) => {
  expect(describeBases(bases)).toBe(expected);
});

test("a scheduled game is described without its 0-0 score", () => {
  const game = buildGame({ status: "scheduled", awayRuns: 0, homeRuns: 0, neutral: true });
  expect(describeGame(game, "LSU", "Texas")).toBe("LSU vs Texas, TBA");
});

test.each([
  ["2025-03-02", "TBA"],
  ["2025-03-03", "No result"],
])("on %s, a game that is still scheduled for March 1 reads %s", (today, expectedText) => {
  const game = { status: "scheduled", date: "2025-03-01", startTime: null };
  expect(formatStatusOnDate(game, today)).toBe(expectedText);
});
