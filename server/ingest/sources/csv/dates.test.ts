import { expect, test } from "vitest";

import { detectDateOrder, parseDateReadings } from "./dates";

test.each([
  "2025-03-04",
  "2025/3/4",
  "20250304",
  "2025-03-04 00:00:00",
  "4-Mar-25",
  "04 MARCH 2025",
  "Tuesday, March 4th, 2025",
  "Mar. 4, 2025",
  "45720",
])("%j is March 4 in either order", (text) => {
  expect(parseDateReadings(text)).toEqual({
    "month-first": "2025-03-04",
    "day-first": "2025-03-04",
  });
});

test("3/4/25 has two readings", () => {
  expect(parseDateReadings("3/4/25")).toEqual({
    "month-first": "2025-03-04",
    "day-first": "2025-04-03",
  });
});

test.each([
  [["3/4/2025", "2/14/2025"], "month-first"],
  [["03.04.2025", "14.02.2025"], "day-first"],
  [["3/4/2025", "2025-02-14"], undefined],
  [["2/14/2025", "14/2/2025"], undefined],
])("the order of %j is %s", (texts, expected) => {
  expect(detectDateOrder(texts.map(parseDateReadings))).toBe(expected);
});
