import type { GameFacts } from "../facts/gameFacts";
import { OPPOSING_SIDES } from "../recapInput";
import { getLeadingSide, listBatters, rankHitters, type RecapLine } from "../standouts";
import { addArticle, joinList, joinSentences, joinWords, spellCount } from "./grammar";
import type { Wording } from "./wording";

/** "a double", "two doubles", or "" for none. */
function describeTotal(count: number | undefined, noun: string): string {
  if (!count) return "";
  return count === 1 ? addArticle(noun) : spellCount(count, noun);
}

/** "Sam Doe went 3-for-4 with a double and two RBIs" */
function describeBatting(line: RecapLine, wording: Wording): string {
  const { AB, H, HR, RBI, R = 0, "2B": doubles, "3B": triples } = line.stats;
  const verb = wording.hasMentioned(line) ? "finished" : "went";
  const name = wording.mentionPlayer(line);
  const totals = [
    describeTotal(HR, "home run"),
    describeTotal(triples, "triple"),
    describeTotal(doubles, "double"),
    describeTotal(RBI, "RBI"),
    R >= 2 && `${spellCount(R, "run")} scored`,
  ];
  if (!AB || H === undefined)
    return `${name} had ${joinList([describeTotal(H, "hit"), ...totals])}`;
  const details = joinList(totals);
  return joinWords(`${name} ${verb} ${H}-for-${AB}`, details && `with ${details}`);
}

function isProductive(line: RecapLine | undefined): line is RecapLine {
  return Boolean(line?.stats.H || line?.stats.RBI);
}

/** The top hitter, the hitter who opened the story, and the best hitter of the other team. */
export function writeHittingSummary(
  facts: GameFacts,
  wording: Wording,
  starHitter?: RecapLine,
): string {
  const { topHitter } = facts.standouts;
  if (!isProductive(topHitter)) return "";

  const otherSide = OPPOSING_SIDES[topHitter.side];
  const otherHitter =
    starHitter?.side === otherSide
      ? starHitter
      : rankHitters(listBatters(facts.lines, otherSide), null)[0];
  const isOtherHitterNotable =
    isProductive(otherHitter) &&
    (otherSide === getLeadingSide(facts.score) ||
      (otherHitter.stats.H ?? 0) >= 2 ||
      Boolean(otherHitter.stats.HR));
  const isStarTeammate =
    starHitter?.side === topHitter.side && starHitter.playerId !== topHitter.playerId;

  return joinSentences(
    `${describeBatting(topHitter, wording)} ${wording.choosePhrase("topHitter", ["for", "to pace"])} ${wording.getNickname(topHitter.side)}`,
    isStarTeammate && describeBatting(starHitter, wording),
    isOtherHitterNotable &&
      `for ${facts.teams[otherSide].name}, ${describeBatting(otherHitter, wording)}`,
  );
}
