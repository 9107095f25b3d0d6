import { afterEach, expect, test, vi } from "vitest";

import { addDays, formatRelativeDate, formatUpdateTime } from "./dates";

afterEach(() => vi.unstubAllEnvs());

test("adding a day crosses the end of daylight saving time", () => {
  vi.stubEnv("TZ", "America/Chicago");
  expect(addDays("2025-11-02", 1)).toBe("2025-11-03");
});

test.each([
  ["2025-02-28", "Yesterday"],
  ["2025-03-08", "Sat, Mar 8"],
  ["2024-03-08", "Mar 8, 2024"],
])("%s reads %s on March 1, 2025", (date, expected) => {
  expect(formatRelativeDate(date, "2025-03-01")).toBe(expected);
});

test("an update of an earlier day shows its date", () => {
  expect(formatUpdateTime("2025-03-01T15:04", Date.parse("2025-03-02T09:00"))).toBe(
    "3:04 PM, Mar 1",
  );
});
