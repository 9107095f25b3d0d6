import { describe, expect, test } from "vitest";

import {
  buildLine,
  buildTestScorebook,
  listNames,
  listScorelessHalfInnings,
  readLastEvent,
  THREE_OUTS,
} from "../../../test/support/scorebook";

describe("runners", () => {
  const listRunnersAfter = (...plays) => listNames(readLastEvent(plays).runnersAfter);

  test("a batter who reaches on a strikeout is on base", () => {
    const runners = listRunnersAfter("Doe struck out, reached first on a passed ball.");
    expect(runners).toEqual(["Doe", null, null]);
  });

  test("a pinch runner takes the base", () => {
    expect(listRunnersAfter("Doe doubled.", "Poe pinch ran for Doe.")).toEqual([null, "Poe", null]);
  });

  test("an unannounced pinch runner replaces the runner who can have made the move", () => {
    const runners = listRunnersAfter("Doe doubled.", "Roe walked.", "Poe stole third.");
    expect(runners).toEqual(["Roe", null, "Poe"]);
  });

  test("a walk moves forced runners whom the text omits", () => {
    const runners = listRunnersAfter("Poe tripled.", "Doe walked.", "Roe walked.");
    expect(runners).toEqual(["Roe", "Doe", "Poe"]);
  });

  test("a batter's second clause continues the first", () => {
    const runners = listRunnersAfter("Doe reached on an error by p; Doe advanced to second base.");
    expect(runners).toEqual([null, "Doe", null]);
  });

  test("a batter and a runner with one name stay apart", () => {
    const runners = listRunnersAfter("Doe walked.", "Doe singled; Doe advanced to third.");
    expect(runners).toEqual(["Doe", null, "Doe"]);
  });

  test("a runner who is out at first ends no plate appearance", () => {
    const event = readLastEvent(["Doe walked.", "Doe out at first c to 1b."]);
    expect(event).toMatchObject({ kind: "baserunning", result: null, outsAfter: 1 });
  });

  test("two runners on one base make the bases unknown, and not the outs", () => {
    const event = readLastEvent(["Doe singled.", "Roe singled."]);
    expect(event).toMatchObject({ basesAfter: null, outsAfter: 0 });
  });
});

describe("the tiebreaker runner", () => {
  const readEighthInning = (...plays) =>
    buildTestScorebook([...listScorelessHalfInnings(14), plays], {
      sport: "softball",
    }).events.slice(-plays.length);

  test("is on base from the start, even if no play announces her", () => {
    const [first] = readEighthInning("Doe struck out.", "Roe singled; Xc advanced to third.");
    expect(listNames(first.runnersBefore)).toEqual([null, "Xc", null]);
  });

  test("scores an unearned run", () => {
    const [, last] = readEighthInning("Poe placed on second.", "Roe singled, RBI; Poe scored.");
    expect(last.moves[1]).toMatchObject({ from: 2, run: { isEarned: false } });
  });
});

describe("unreadable text", () => {
  test("leaves the state unknown until the half inning ends", () => {
    const { events } = buildTestScorebook([["Doe walked.", "Xyzzy.", "Roe walked."], THREE_OUTS]);
    expect(events.slice(2, 4)).toMatchObject([
      { result: "walk", outsBefore: null, basesBefore: null },
      { outsBefore: 0, basesBefore: [false, false, false] },
    ]);
  });

  test("is overcome by the state that a source reports", () => {
    const play = { text: "Roe struck out.", outsBefore: 1, runnersBefore: [null, "Doe", null] };
    const event = readLastEvent(["Xyzzy.", play]);
    expect(event).toMatchObject({ outsAfter: 2, basesAfter: [false, true, false] });
  });
});

test("a reported batter and pitcher outrank the text", () => {
  const box = [buildLine("away", "bat", "Jo Doe"), buildLine("away", "bat", "Sam Doe")];
  const play = { text: "Doe walked.", batter: "Sam Doe", pitcher: "Moe" };
  expect(readLastEvent(["Poe to p.", play], { box })).toMatchObject({
    batter: { playerId: "Sam Doe" },
    pitcher: { name: "Moe" },
  });
});

describe("the batting order", () => {
  const listFirstSlots = (...plays) =>
    listNames(buildTestScorebook([plays]).battingOrders.away.slice(0, 2));

  test("gives a re-entering starter her slot back", () => {
    const slots = listFirstSlots("Doe walked.", "Poe pinch ran for Doe.", "Doe to dp for Poe.");
    expect(slots).toEqual(["Doe", null]);
  });

  test("has no slot for a FLEX until she bats for the DP", () => {
    const { battingOrders } = buildTestScorebook([
      THREE_OUTS,
      ["Moe to rf for Poe.", ...THREE_OUTS],
      ["Moe pinch hit for Xa."],
    ]);
    expect(listNames(battingOrders.away.slice(0, 4))).toEqual(["Moe", "Xb", "Xc", null]);
  });
});

describe("the live state", () => {
  const LINEUP = ["Abe", "Bo", "Cy", "Dee", "Ed", "Flo", "Gus", "Hal", "Ike"];
  const box = [
    ...LINEUP.map((name) => buildLine("away", "bat", name)),
    buildLine("home", "pitch", "Sam Moe"),
  ];
  const plays = ["Abe doubled (0-1 K).", "Bo struck out (0-2 KKS)."];

  test("has the outs, the runners, the pitcher and who is due up", () => {
    expect(buildTestScorebook([plays], { box }).liveState).toMatchObject({
      outs: 1,
      runners: [null, { name: "Abe" }, null],
      pitcher: { name: "Sam Moe" },
      pitchCount: 5,
      batter: { name: "Cy" },
      dueUp: [{ name: "Dee" }, { name: "Ed" }],
    });
  });

  test("has no batter from a box that is not in batting order", () => {
    expect(buildTestScorebook([plays], { box: box.toReversed() }).liveState.batter).toBeNull();
  });

  test("moves to the next half inning after the third out", () => {
    const { liveState } = buildTestScorebook([THREE_OUTS]);
    expect(liveState).toMatchObject({ inning: 1, half: "bottom", outs: 0 });
  });

  test("is null while the plays lack the latest run", () => {
    expect(buildTestScorebook([plays], { awayRuns: 1, homeRuns: 0 }).liveState).toBeNull();
  });

  test("returns in the half inning after a run that could not be read", () => {
    const { liveState } = buildTestScorebook([["Xyzzy."], plays], { awayRuns: 1, homeRuns: 0 });
    expect(liveState.outs).toBe(1);
  });

  test("is null while the plays lag behind the game", () => {
    expect(buildTestScorebook([plays], { inning: 2, half: "top" }).liveState).toBeNull();
  });
});

test("a substitution that states no runners leaves them on base", () => {
  const substitution = { text: "Poe pinch ran for Roe.", runnersBefore: [null, null, null] };
  expect(listNames(readLastEvent(["Roe walked.", substitution]).runnersAfter)).toEqual([
    "Poe",
    null,
    null,
  ]);
});
