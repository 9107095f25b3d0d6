import { describe, expect, test } from "vitest";

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@chalkline/core/format/durations";

import { getDetailsIntervalMs, getScoreboardIntervalMs } from "./cadence";

describe("a scoreboard", () => {
  // 01:00 on April 25 in New York.
  const now = new Date("2026-04-25T05:00:00Z");

  test.each([
    ["2026-04-25", "live", 20 * SECOND_MS],
    ["2026-04-24", "live", 20 * SECOND_MS],
    ["2026-04-25", "scheduled", 20 * SECOND_MS],
    ["2026-04-26", "scheduled", 5 * MINUTE_MS],
    ["2026-04-25", "final", 5 * MINUTE_MS],
    ["2026-04-22", "final", HOUR_MS],
    ["2026-03-01", "live", DAY_MS],
  ])("of %s with a %s TBA game is read again after %i ms", (date, status, expectedMs) => {
    expect(getScoreboardIntervalMs(date, [{ status, date, startTime: null }], now)).toBe(
      expectedMs,
    );
  });
});

describe("a game's details", () => {
  test("are read just after the source's cache expires while it is live", () => {
    expect(getDetailsIntervalMs("live", MINUTE_MS, 0)).toBe(46 * SECOND_MS);
  });

  test("are read less often as a final ages", () => {
    const intervals = [0, HOUR_MS, 71 * HOUR_MS].map((ageMs) =>
      getDetailsIntervalMs("final", ageMs, 0),
    );
    expect(intervals).toEqual([3 * MINUTE_MS, 2 * HOUR_MS, 12 * HOUR_MS]);
  });

  test.each(["final", "live", "scheduled"])(
    "are not read after 72 hours unchanged as %s",
    (status) => {
      expect(getDetailsIntervalMs(status, 72 * HOUR_MS, 0)).toBeNull();
    },
  );

  test("are retried with back-off after failures, a limited number of times", () => {
    const intervals = [1, 2, 12].map((failureCount) =>
      getDetailsIntervalMs("final", 30 * DAY_MS, failureCount),
    );
    expect(intervals).toEqual([46 * SECOND_MS, 92 * SECOND_MS, null]);
  });
});
