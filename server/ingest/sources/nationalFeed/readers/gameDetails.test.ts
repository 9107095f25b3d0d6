import { readFileSync } from "node:fs";

import { describe, expect, test } from "vitest";

import { buildContestReply, buildPlaysReply } from "../../../../../test/support/ncaaApiReplies";
import { getSharedPath, hasSharedFiles } from "../../../../../test/support/sharedFiles";
import { readContest } from "./contest";
import { readGameDetails } from "./gameDetails";

const LIVE = { gameState: "I", currentPeriod: "Top 2nd" };

function readDetails(contestReply, plays) {
  return readGameDetails(readContest(contestReply, "softball"), {
    plays: plays && buildPlaysReply(plays),
  });
}

function readSharedReply(name) {
  return JSON.parse(readFileSync(getSharedPath("feeds/ncaa-api", name), "utf8"));
}

describe.skipIf(!hasSharedFiles)("a real reply", () => {
  test("before the game has no score", () => {
    const details = readDetails(readSharedReply("softball-game-pre.json"));
    expect(details.status).toBe("scheduled");
    expect(details.homeRuns).toBeUndefined();
  });

  test("of a final gives the teams' score, not the line score's", () => {
    const details = readDetails(readSharedReply("softball-game-final.json"));
    expect(details).toMatchObject({ status: "final", homeRuns: 12, awayRuns: 2, inning: 5 });
  });

  test("whose line score is wrong has none", () => {
    expect(readDetails(readSharedReply("softball-game-final.json")).lineScore).toBeUndefined();
  });

  test("whose line score is wrong has it rebuilt from the plays", () => {
    const { lineScore } = readDetails(readSharedReply("softball-game-final.json"), [
      { inning: 1, half: "bottom", text: "Doe homered.", score: [1, 5] },
      { inning: 3, half: "bottom", text: "Doe homered.", score: [2, 12] },
      { inning: 5, half: "top", text: "Roe struck out." },
    ]);
    expect(lineScore).toEqual({
      away: { innings: [1, 0, 1, 0, 0], hits: 3, errors: 0 },
      home: { innings: [5, 0, 7, 0, null], hits: 7, errors: 2 },
    });
  });
});

test("drops the blank innings of a shortened game", () => {
  const innings = [
    [1, 3],
    [0, "X"],
    ["", ""],
  ];
  expect(readDetails(buildContestReply({ innings }))).toMatchObject({
    inning: 2,
    lineScore: { away: { innings: [1, 0] }, home: { innings: [3, null] } },
  });
});

test("keeps the scoreless last half of a home side that lost", () => {
  const { lineScore } = readDetails(buildContestReply({ homeScore: 0, innings: [[1, 0]] }));
  expect(lineScore.home.innings).toEqual([0]);
});

test("has no line score when the plays stop short of the score", () => {
  const plays = [{ inning: 1, half: "top", text: "Roe homered.", score: [1, 0] }];
  expect(readDetails(buildContestReply(), plays).lineScore).toBeUndefined();
});

test("reads the count, outs and bases of a live game", () => {
  const bases = { playerOnFirst: false, playerOnSecond: true, playerOnThird: false };
  const stats = { balls: 2, strikes: "1", outs: 0, ...bases };
  expect(readDetails(buildContestReply({ ...LIVE, stats }))).toMatchObject({
    balls: 2,
    strikes: 1,
    outs: 0,
    bases: [false, true, false],
  });
});

test("leaves the count, outs and bases unknown without stats", () => {
  const details = readDetails(buildContestReply(LIVE));
  expect(details).toMatchObject({ balls: null, strikes: null, outs: null, bases: null });
});

test("takes the inning from the last play when the period is unreadable", () => {
  const reply = buildContestReply({ ...LIVE, currentPeriod: "In progress" });
  const details = readDetails(reply, [{ inning: 4, half: "bottom", text: "Doe walked." }]);
  expect(details).toMatchObject({ inning: 4, half: "bottom" });
});

test("omits an empty play list, so that the stored one stays", () => {
  expect(readDetails(buildContestReply(), [])).not.toHaveProperty("plays");
});

test("throws for a reply without a contest", () => {
  expect(() => readContest({ contests: [] }, "softball")).toThrow(/contests/);
});
