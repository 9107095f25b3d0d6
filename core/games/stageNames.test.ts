import { expect, test } from "vitest";

import { parseStageName } from "./stageNames";

test.each([
  ["Regionals", "regional"],
  ["Regional Final", "regional"],
  ["Super Regionals", "super_regional"],
  ["Women's College World Series", "world_series"],
  ["MCWS Finals", "world_series"],
  ["conference_tournament", "conference_tournament"],
  ["Regular season", "regular"],
  ["Finals", undefined],
  ["NCAA Tournament", undefined],
])("%j is the stage %s", (name, expectedStage) => {
  expect(parseStageName(name)).toBe(expectedStage);
});
