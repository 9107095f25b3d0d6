import { describe, expect, test } from "vitest";

import {
  buildLine,
  buildTestScorebook,
  listNames,
  listScorelessHalfInnings,
  readLastEvent,
  THREE_OUTS,
} from "../../../test/support/scorebook";

describe("the pitcher of a play", () => {
  const listPitchers = (plays, box = []) =>
    listNames(buildTestScorebook([plays], { box }).events.map(({ pitcher }) => pitcher));

  test("is the one whom the first reliever replaces", () => {
    const pitchers = listPitchers(["Doe walked.", "Moe to p for Poe.", "Roe struck out."]);
    expect(pitchers).toEqual(["Poe", "Poe", "Moe"]);
  });

  test("follows the box's batters faced where substitutions are missing", () => {
    const box = [
      buildLine("home", "pitch", "Poe", { BF: 2 }),
      buildLine("home", "pitch", "Moe", { BF: 1 }),
    ];
    expect(listPitchers(THREE_OUTS, box)).toEqual(["Poe", "Poe", "Moe"]);
  });

  test("is unknown where neither the plays nor the box say when a reliever entered", () => {
    const box = [buildLine("home", "pitch", "Poe"), buildLine("home", "pitch", "Moe")];
    expect(listPitchers(THREE_OUTS, box)).toEqual([null, null, null]);
  });
});

describe("after a pitching change with a runner on first, a home run's runs are charged", () => {
  function listChargedPitchers(...plays) {
    const { moves } = readLastEvent(["Doe walked.", "Moe to p for Poe.", ...plays, "Coe homered."]);
    return listNames(moves.map(({ run }) => run.pitcher));
  }

  test("to the first pitcher for the inherited runner", () => {
    expect(listChargedPitchers()).toEqual(["Moe", "Poe"]);
  });

  test("to the first pitcher for a batter who forced that runner out", () => {
    const play = "Roe reached on a fielder's choice; Doe out at second ss to 2b.";
    expect(listChargedPitchers(play)).toEqual(["Moe", "Poe"]);
  });

  test("to the reliever once that runner was caught stealing", () => {
    const play = "Doe out at second c to ss, caught stealing.";
    expect(listChargedPitchers(play, "Roe walked.")).toEqual(["Moe", "Moe"]);
  });
});

describe("decisions", () => {
  /** `playsByIndex` holds the plays that open a half inning. Every run is a home run. */
  function listDecisions(sport, inningCount, playsByIndex) {
    const halfInnings = listScorelessHalfInnings(inningCount * 2).map((outs, index) => [
      ...(playsByIndex[index] ?? []),
      ...outs,
    ]);
    const countRuns = (parity) =>
      halfInnings
        .flatMap((plays, index) => (index % 2 === parity ? plays : []))
        .filter((text) => text === HOME_RUN).length;
    const { lines } = buildTestScorebook(halfInnings, {
      sport,
      status: "final",
      inning: inningCount,
      awayRuns: countRuns(0),
      homeRuns: countRuns(1),
      box: [buildLine("away", "pitch", "Abe"), buildLine("home", "pitch", "Zed")],
    });
    return lines.filter((line) => line.decision).map((line) => `${line.decision} ${line.name}`);
  }
  const HOME_RUN = "Doe homered.";
  const RELIEF = "Bo to p for Abe.";

  test.each([
    ["baseball", 9, 5, ["W Abe", "L Zed", "S Bo"]],
    ["baseball", 9, 4, ["L Zed", "W Bo"]],
    ["baseball", 7, 4, ["W Abe", "L Zed", "S Bo"]],
    ["softball", 7, 4, ["W Abe", "L Zed", "S Bo"]],
    ["softball", 7, 3, ["L Zed", "W Bo"]],
    ["softball", 5, 3, ["W Abe", "L Zed", "S Bo"]],
  ])("%s, 1–0 in %i innings, of which the starter pitched %i", (sport, length, start, expected) => {
    const decisions = listDecisions(sport, length, { 0: [HOME_RUN], [start * 2 + 1]: [RELIEF] });
    expect(decisions).toEqual(expected);
  });

  test("the scorer chooses among the relievers of a short start", () => {
    const plays = { 0: [HOME_RUN], 5: [RELIEF], 11: ["Cy to p for Bo."] };
    expect(listDecisions("baseball", 9, plays)).toEqual(["L Zed"]);
  });

  test("a reliever who gives up the lead wins if the team regains it", () => {
    const plays = { 0: [HOME_RUN], 13: [RELIEF, HOME_RUN], 16: [HOME_RUN] };
    expect(listDecisions("baseball", 9, plays)).toEqual(["L Zed", "W Bo"]);
  });

  test("a lead of four runs gives no save", () => {
    const plays = { 0: Array(4).fill(HOME_RUN), 17: [RELIEF] };
    expect(listDecisions("baseball", 9, plays)).toEqual(["W Abe", "L Zed"]);
  });

  test("a tie has none", () => {
    expect(listDecisions("baseball", 9, {})).toEqual([]);
  });
});
