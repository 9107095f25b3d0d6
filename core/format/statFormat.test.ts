import { expect, it } from "vitest";

import { formatStat } from "./statFormat";

it.each([
  ["AVG", 1 / 3, ".333"],
  ["AVG", 46 / 160, ".288"],
  ["ERA", (7 * 27) / 40, "4.73"],
  ["WHIP", 201 / 200, "1.01"],
  ["AVG", 0, ".000"],
  ["OPS", 1.0416, "1.042"],
  ["FPCT", 0.9996, "1.000"],
  ["ERA", 67.5, "67.50"],
  ["WHIP", 0.9, "0.90"],
  ["HR", 0, "0"],
  ["IP", "4.2", "4.2"],
  ["ERA", null, "–"],
])("formats %s of %s as %s", (key, value, expected) => {
  expect(formatStat(key, value)).toBe(expected);
});
