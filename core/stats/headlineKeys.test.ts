import { expect, test } from "vitest";

import { listHeadlineKeys } from "./headlineKeys";

test.each([
  [28, "OPS"],
  [1, "H"],
])("an OPS from %i of 56 games leaves %s in the headline", (gameCount, expectedKey) => {
  const line = { G: 56, gameCounts: { OPS: gameCount } };
  expect(listHeadlineKeys(line, "batting")).toEqual(["AVG", "HR", "RBI", expectedKey]);
});
