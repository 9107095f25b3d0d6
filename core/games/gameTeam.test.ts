import { expect, test } from "vitest";

import { buildGame, buildTeam } from "../../test/support/apiFixtures";
import { getTeamAtGame } from "./gameTeam";

const LSU = buildTeam("lsu", "LSU", { pollRank: 9 });
const pregame = { homeRecord: [1, 1, 0], awayRecord: [4, 0, 0], homeRank: null, awayRank: 1 };

test("a final shows the rank of its date, and a record that includes it", () => {
  expect(getTeamAtGame(buildGame({ status: "final", pregame }), LSU)).toMatchObject({
    pollRank: 1,
    record: { wins: 4, losses: 1 },
  });
});

test.each([
  ["a live game", { status: "live" }],
  ["an exhibition", { status: "final", stage: "exhibition" }],
])("%s is not in the record", (_name, fields) => {
  expect(getTeamAtGame(buildGame({ ...fields, pregame }), LSU).record.losses).toBe(0);
});

test("a game far ahead shows the team as it is now", () => {
  expect(getTeamAtGame(buildGame({ status: "scheduled" }), LSU)).toBe(LSU);
});
