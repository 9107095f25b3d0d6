import { expect, test } from "vitest";

import {
  buildLine,
  buildTestScorebook,
  listNames,
  THREE_OUTS,
} from "../../../test/support/scorebook";

const LINEUP = ["Abe", "Bay", "Cox", "Day", "Eng", "Fox", "Gee", "Hay", "Ito"];
const ONCE_THROUGH = LINEUP.map((name) => `${name} homered.`);

test("the reported batter outranks the plays, and decides who is due up", () => {
  const { matchup } = buildTestScorebook([ONCE_THROUGH], { batter: "Cox" });
  expect(listNames([matchup.batter, ...matchup.dueUp])).toEqual(["Cox", "Day", "Eng"]);
});

test("between half innings the next side's first three batters are due up", () => {
  const firstHalf = [...ONCE_THROUGH, ...LINEUP.slice(0, 3).map((name) => `${name} struck out.`)];
  const { matchup } = buildTestScorebook([firstHalf, THREE_OUTS], {
    inning: 1,
    half: "bottom",
    batter: "Xc",
  });
  expect(matchup).toMatchObject({ isInningBreak: true, batter: null });
  expect(listNames(matchup.dueUp)).toEqual(["Day", "Eng", "Fox"]);
});

test("a reported name is looked up on the batting side", () => {
  const box = ["away", "home"].map((side) =>
    buildLine(side, "bat", "Al Pérez", {}, { playerId: side }),
  );
  const { matchup } = buildTestScorebook([], { box, half: "bottom", batter: "Pérez" });
  expect(matchup.batter.playerId).toBe("home");
});
