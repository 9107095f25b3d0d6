import { compact } from "es-toolkit";

import { hasCompletePitching } from "../facts/boxTotals";
import type { WinFacts, WinningHit } from "../facts/winFacts";
import { listPitchers, type RecapLine } from "../standouts";
import {
  addArticle,
  joinList,
  joinWords,
  spellCount,
  spellInnings,
  spellNumber,
  spellOrdinal,
  spellTimes,
} from "./grammar";
import type { Wording } from "./wording";

function describeHitterFeats({ stats }: RecapLine, maxFeatCount: number): string {
  const { H = 0, HR = 0, RBI = 0 } = stats;
  const homers = HR > 0 && joinWords("homered", HR >= 2 && spellTimes(HR));
  const hits = H >= 3 && `had ${spellCount(H, "hit")}`;
  const runs = RBI >= 2 && `drove in ${spellCount(RBI, "run")}`;
  if (runs && RBI >= 4 && HR < 2 && maxFeatCount === 1) return runs;
  const feats = H > Math.max(RBI, HR * 2) || !homers ? [hits, homers, runs] : [homers, runs];
  return joinList(compact(feats).slice(0, maxFeatCount));
}

function describePitcherFeat(facts: WinFacts, { stats }: RecapLine): string {
  const { outs = 0, SO = 0, R } = stats;
  const hits = facts.hits[facts.loser];
  if (SO >= 10) return `struck out ${SO}`;
  if (!facts.completeGamePitcher) {
    return `pitched ${spellInnings(outs, R === 0 ? "scoreless inning" : "strong inning")}`;
  }
  return hits && hits <= 5 ? `threw a ${spellNumber(hits)}-hitter` : "pitched a complete game";
}

/** `null` where the box score may not list every pitcher who had a part in it. */
export function describeNoHitter(facts: WinFacts, wording: Wording): string | null {
  const pitchers = listPitchers(facts.lines, facts.winner);
  if (!hasCompletePitching(facts, facts.winner)) return null;
  if (pitchers.length > 3)
    return `${spellCount(pitchers.length, "pitcher")} combined on a no-hitter`;
  const names = joinList(pitchers.map((line) => wording.mentionPlayer(line)));
  return `${names} ${pitchers.length === 1 ? "threw" : "combined on"} a no-hitter`;
}

/** "Sam Doe hit a two-run walk-off homer in the ninth inning" */
export function describeWinningHit(
  { batter, action, runs, inning }: WinningHit,
  adjective: "walk-off" | "go-ahead",
  wording: Wording,
): string {
  const hit =
    runs === 4
      ? `${adjective} grand slam`
      : joinWords(runs > 1 && `${spellNumber(runs)}-run`, adjective, action);
  return `${wording.mentionPlayer(batter)} hit ${addArticle(hit)} in the ${spellOrdinal(inning)} inning`;
}

export function listStarClauses(facts: WinFacts, wording: Wording): string[] {
  const { starHitter, starPitcher, winningHit } = facts;
  if (winningHit) return [describeWinningHit(winningHit, "go-ahead", wording)];

  const clauses = [];
  if (starPitcher) {
    clauses.push(
      `${wording.mentionPlayer(starPitcher)} ${describePitcherFeat(facts, starPitcher)}`,
    );
  }
  if (starHitter && !wording.hasMentioned(starHitter)) {
    const feats = describeHitterFeats(starHitter, starPitcher ? 1 : 2);
    clauses.push(`${wording.mentionPlayer(starHitter)} ${feats}`);
  }
  return clauses;
}
