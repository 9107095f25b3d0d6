import dayjs from "dayjs";

import { hasCompletePitching } from "../facts/boxTotals";
import type { GameFacts } from "../facts/gameFacts";
import type { WinFacts } from "../facts/winFacts";
import { listPitchers, type RecapLine } from "../standouts";
import {
  addArticle,
  joinList,
  joinSentences,
  joinWords,
  spellCount,
  spellInnings,
  spellNumber,
  spellOrdinal,
  spellTimes,
} from "./grammar";
import { describeAction, describeCause, describeGameLength, isHit } from "./playPhrases";
import { formatScore, type Wording } from "./wording";

/** "on Saturday in the second game of a doubleheader" */
export function describeOccasion({ date, gameNumber }: GameFacts): string {
  return joinWords(
    `on ${dayjs(date).format("dddd")}`,
    gameNumber === 2 && "in the second game of a doubleheader",
  );
}

function describeHitterFeat({ stats: { H = 0, HR = 0, RBI = 0 } }: RecapLine): string {
  if (HR >= 2) return `homered ${spellTimes(HR)}`;
  if (RBI >= 3 && RBI >= H) return `drove in ${spellCount(RBI, "run")}`;
  return H < 3 && HR === 1 ? "homered" : `had ${spellCount(H, "hit")}`;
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

function describeNoHitter(facts: WinFacts, wording: Wording): string | null {
  const pitchers = listPitchers(facts.lines, facts.winner);
  if (!hasCompletePitching(facts, facts.winner)) return null;
  if (pitchers.length > 3)
    return `${spellCount(pitchers.length, "pitcher")} combined on a no-hitter`;
  const names = joinList(pitchers.map((line) => wording.mentionPlayer(line)));
  return `${names} ${pitchers.length === 1 ? "threw" : "combined on"} a no-hitter`;
}

function describeWalkOffHit({ goAhead }: WinFacts, wording: Wording): string | null {
  if (!goAhead?.cause?.batter || !isHit(goAhead.cause.action)) return null;
  const { cause, runs, inning } = goAhead;
  const hit = runs === 1 ? cause.action : describeAction(cause.action, runs);
  const name = wording.mentionPlayer(goAhead.cause.batter);
  return `${name} hit a walk-off ${hit} in the ${spellOrdinal(inning)} inning`;
}

function listStarClauses(facts: WinFacts, wording: Wording): string[] {
  const { starHitter, starPitcher } = facts;
  const clauses = [];
  if (starPitcher) {
    clauses.push(
      `${wording.mentionPlayer(starPitcher)} ${describePitcherFeat(facts, starPitcher)}`,
    );
  }
  if (starHitter && !wording.hasMentioned(starHitter)) {
    clauses.push(`${wording.mentionPlayer(starHitter)} ${describeHitterFeat(starHitter)}`);
  }
  return clauses;
}

function listResultVerbs(facts: WinFacts): [string, ...string[]] {
  const verb = facts.isUpset ? "upset" : "beat";
  if (facts.isComeback) {
    const deficit = spellNumber(facts.deficit);
    return [
      `rallied from ${deficit} runs down to ${verb}`,
      `came back from ${addArticle(deficit)}-run deficit to ${verb}`,
    ];
  }
  if (facts.isUpset) return [verb];
  if (facts.isShutout) return ["shut out"];
  if (facts.hasExtraInnings) return ["outlasted", verb];
  if (facts.isRout) return ["routed", "overpowered", verb];
  return facts.margin === 1 ? ["edged", verb] : [verb, "defeated"];
}

function describeResult(facts: WinFacts, wording: Wording, starClauses: string[]): string {
  const winner = wording.getRankedName(facts.winner);
  const loser = wording.getRankedName(facts.loser);
  const score = formatScore(facts.score);
  const ending = joinWords(describeGameLength(facts), describeOccasion(facts));
  const verb = wording.choosePhrase("result", listResultVerbs(facts));
  const result = `${winner} ${verb} ${loser} ${score} ${ending}`;
  if (starClauses.length === 0) return result;

  const stars = joinList(starClauses);
  const phrases: [string, ...string[]] = [
    `${stars} as ${result}`,
    joinList([...starClauses, result]),
  ];
  if (!facts.isComeback) {
    const win = facts.isUpset ? "upset of" : facts.isShutout ? "shutout of" : "win over";
    phrases.push(`${stars} to lead ${winner} to ${addArticle(score)} ${win} ${loser} ${ending}`);
  }
  return wording.choosePhrase("opening", phrases);
}

function writeWalkOffOpening(facts: WinFacts, wording: Wording): string {
  const walkOffHit = describeWalkOffHit(facts, wording);
  const winner = wording.getRankedName(facts.winner);
  const score = joinWords(addArticle(formatScore(facts.score)), facts.isComeback && "comeback");
  const win = joinWords(
    facts.isUpset ? "upset of" : "win over",
    wording.getRankedName(facts.loser),
    describeOccasion(facts),
  );
  if (walkOffHit) return `${walkOffHit} to give ${winner} ${score} ${win}`;

  const inning = facts.goAhead?.inning ?? facts.inningCount ?? facts.scheduledInnings;
  return joinWords(
    `${winner} scored`,
    facts.goAhead && describeCause(facts.goAhead, wording),
    `in the bottom of the ${spellOrdinal(inning)} inning`,
    `for ${addArticle(formatScore(facts.score))} walk-off ${win}`,
  );
}

export function writeOpening(facts: WinFacts, wording: Wording): string {
  const noHitter = facts.isNoHitter && describeNoHitter(facts, wording);
  const teamNoHitter = facts.isNoHitter && `${wording.getNickname(facts.winner)} threw a no-hitter`;
  if (facts.isWalkOff) {
    return joinSentences(noHitter, writeWalkOffOpening(facts, wording), !noHitter && teamNoHitter);
  }
  if (noHitter) return joinSentences(describeResult(facts, wording, [noHitter]));
  return joinSentences(
    describeResult(facts, wording, listStarClauses(facts, wording)),
    teamNoHitter,
  );
}
