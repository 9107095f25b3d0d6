import { expect, test } from "vitest";

import { estimateUpdateCost } from "./parseUpdate";

const BARE_COST = estimateUpdateCost({ update: {} });
const WITH_ROSTER = { update: { roster: Array(80).fill({ side: "home", name: "Sam Doe" }) } };

test("a roster adds to an update's cost", () => {
  expect(estimateUpdateCost(WITH_ROSTER)).toBeGreaterThan(BARE_COST);
});

test("a roster from a team's key adds no cost", () => {
  expect(estimateUpdateCost(WITH_ROSTER, { isTeamKey: true })).toBe(BARE_COST);
});
