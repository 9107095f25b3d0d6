import { compact, uniqBy } from "es-toolkit";

import type { Side } from "@chalkline/core/schemas/games";
import { buildPlayerKey } from "@chalkline/core/stats/boxScore";

import type { GameFacts } from "../facts/gameFacts";
import { OPPOSING_SIDES } from "../recapInput";
import { getWinner, listBatters, rankHitters, type RecapLine } from "../standouts";
import { joinList, joinSentences, joinWords, spellCount, spellTotal } from "./grammar";
import type { Wording } from "./wording";

/** "Sam Doe went 3-for-4 with a double and two RBIs" */
function describeBatting(line: RecapLine, wording: Wording): string {
  const { AB, H, HR, RBI, R = 0, "2B": doubles, "3B": triples } = line.stats;
  const verb = wording.hasMentioned(line) ? "finished" : "went";
  const name = wording.mentionPlayer(line);
  const totals = [
    spellTotal(HR, "home run"),
    spellTotal(triples, "triple"),
    spellTotal(doubles, "double"),
    spellTotal(RBI, "RBI"),
    R >= 2 && `${spellCount(R, "run")} scored`,
  ];
  if (!AB || H === undefined) return `${name} had ${joinList([spellTotal(H, "hit"), ...totals])}`;
  const details = joinList(totals);
  return joinWords(`${name} ${verb} ${H}-for-${AB}`, details && `with ${details}`);
}

/** The game's top hitter and the star on `side`, or else its best hitter if worth a sentence. */
function selectHitters(facts: GameFacts, side: Side, starHitter?: RecapLine): RecapLine[] {
  const featured = compact([facts.standouts.topHitter, starHitter]).filter(
    (line) => line.side === side,
  );
  if (featured.length > 0) return uniqBy(featured, buildPlayerKey);

  const minHits = side === getWinner(facts.score) ? 1 : 2;
  return rankHitters(listBatters(facts.lines, side), side)
    .slice(0, 1)
    .filter(({ stats }) => (stats.H ?? 0) >= minHits || stats.HR);
}

/** The leading hitters of the winner, and then of the loser. */
export function writeHittingSummary(
  facts: GameFacts,
  wording: Wording,
  starHitter?: RecapLine,
): string {
  const firstSide = getWinner(facts.score) ?? "away";
  const secondSide = OPPOSING_SIDES[firstSide];
  const describeHitters = (side: Side) =>
    selectHitters(facts, side, starHitter)
      .filter(({ stats }) => stats.H || stats.RBI)
      .map((line) => describeBatting(line, wording));

  const [leader, teammate] = describeHitters(firstSide);
  const [opponent] = describeHitters(secondSide);
  return joinSentences(
    leader && `${leader} for ${wording.getNickname(firstSide)}`,
    teammate,
    opponent && `for ${facts.teams[secondSide].name}, ${opponent}`,
  );
}
