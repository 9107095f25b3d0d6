import fc from "fast-check";
import { expect, test } from "vitest";
import { z } from "zod";

import {
  buildBoxScoreReply,
  buildContestReply,
  buildPlaysReply,
  buildScoreboardReply,
  buildScoreboardRow,
} from "../../../../../test/support/ncaaApiReplies";
import { readContest } from "./contest";
import { readGameDetails } from "./gameDetails";
import { readScoreboard } from "./scoreboard";

const REPLIES = {
  scoreboard: buildScoreboardReply([buildScoreboardRow()]),
  contest: buildContestReply({ innings: [[1, 3]] }),
  boxScore: buildBoxScoreReply(),
  plays: buildPlaysReply([{ inning: 1, half: "top", text: "Roe homered.", score: [1, 0] }]),
};

/** Copies `REPLIES` with `replacement` in place of the value at `targetIndex`, counted depth first. */
function replaceValue(targetIndex, replacement) {
  let index = 0;
  return JSON.parse(
    JSON.stringify(REPLIES, (_key, value) => (index++ === targetIndex ? replacement : value)),
  );
}

function findReadError(replies) {
  try {
    readScoreboard(replies.scoreboard, { sport: "softball", date: "2026-04-24" });
    readGameDetails(readContest(replies.contest, "softball"), replies);
    return null;
  } catch (error) {
    return error;
  }
}

test("a reply with any one value replaced is either read or rejected as invalid", () => {
  const replacements = fc.oneof(fc.jsonValue(), fc.integer(), fc.maxSafeNat().map(String));
  const property = fc.property(
    fc.integer({ min: 1, max: 170 }),
    replacements,
    (index, replacement) => {
      expect(findReadError(replaceValue(index, replacement))).toBeOneOf([
        null,
        expect.any(z.ZodError),
      ]);
    },
  );
  fc.assert(property, { numRuns: 2000 });
});
