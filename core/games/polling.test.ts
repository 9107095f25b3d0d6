import { expect, test } from "vitest";

import { getPollInterval, isAwaitingRecap, isLiveGameStale } from "./polling";

const NOW = Date.parse("2025-03-01T20:00:00Z");
const TBA_GAME = { status: "scheduled", startTime: null };
const addMinutes = (minutes) => new Date(NOW + minutes * 60_000).toISOString();

test.each([
  ["a live game", { status: "live", startTime: null }, 20_000],
  [
    "a game that starts before the next slow poll",
    { status: "scheduled", startTime: addMinutes(4) },
    20_000,
  ],
  ["a game that is late to start", { status: "scheduled", startTime: addMinutes(-60) }, 20_000],
  ["a game that never started", { status: "scheduled", startTime: addMinutes(-600) }, 300_000],
  ["a later game", { status: "scheduled", startTime: addMinutes(60) }, 300_000],
  ["today's TBA game", { ...TBA_GAME, date: "2025-03-01" }, 20_000],
  ["tomorrow's TBA game", { ...TBA_GAME, date: "2025-03-02" }, 300_000],
  ["yesterday's TBA game", { ...TBA_GAME, date: "2025-02-28" }, 300_000],
  ["a final", { status: "final", startTime: addMinutes(-60) }, 300_000],
])("the poll interval for %s", (_description, game, expected) => {
  expect(getPollInterval([game], NOW)).toBe(expected);
});

test.each([
  ["live", -9, false],
  ["live", -10, true],
  ["final", -60, false],
])("a %s game updated at %i minutes is stale: %s", (status, minutes, expected) => {
  expect(isLiveGameStale({ status, updatedAt: addMinutes(minutes) }, NOW)).toBe(expected);
});

test.each([
  [-1, true],
  [-11, false],
])("a final of %i minutes awaits its recap: %s", (minutes, expected) => {
  const detail = { game: { status: "final", updatedAt: addMinutes(minutes) }, recap: null };
  expect(isAwaitingRecap(detail, NOW)).toBe(expected);
});
