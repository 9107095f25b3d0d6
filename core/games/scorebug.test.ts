import { expect, test } from "vitest";

import { buildGame } from "../../test/support/apiFixtures";
import { buildScorebug, formatSituation } from "./scorebug";

test("a break between innings has no count, outs or runners", () => {
  const game = buildGame({ statusNote: "Mid 5th" });
  expect(buildScorebug(game)).toMatchObject({
    count: undefined,
    outs: undefined,
    bases: undefined,
  });
  expect(formatSituation(game)).toBe("Mid 5th");
});

test("a rain delay keeps the situation", () => {
  expect(formatSituation(buildGame({ statusNote: "Rain delay" }))).toBe(
    "Top 5th · Rain delay · 1-2 · 2 outs · Runner on second",
  );
});

test("a suspended game keeps its score", () => {
  expect(buildScorebug(buildGame({ status: "postponed", statusNote: "Suspended" }))).toMatchObject({
    status: "Suspended",
    statusNote: undefined,
    scores: { away: "1", home: "2" },
  });
});

test("a game postponed at 0-0 in the 1st has no score", () => {
  const game = buildGame({ status: "postponed", homeRuns: 0, awayRuns: 0, inning: 1 });
  expect(buildScorebug(game)).toMatchObject({
    status: "Postponed",
    scores: { away: "", home: "" },
  });
});
