import dayjs from "dayjs";

import type { Stage } from "@chalkline/core/schemas/games";

import type { GameFacts } from "../facts/gameFacts";
import type { WinFacts } from "../facts/winFacts";
import {
  addArticle,
  joinList,
  joinSentences,
  joinWords,
  spellNumber,
  spellOrdinal,
} from "./grammar";
import { describeNoHitter, describeWinningHit, listStarClauses } from "./highlights";
import { describeCause, describeGameLength } from "./playPhrases";
import { describeSeries } from "./series";
import { describePrize, describeRound, describeSurvival, type PrizePhrases } from "./tournament";
import { formatScore, type Wording } from "./wording";

/** For a game whose tournament is not known by name. */
const STAGE_SETTINGS: Record<Exclude<Stage, "regular">, string> = {
  exhibition: "in an exhibition",
  conference_tournament: "in the conference tournament",
  regional: "in the NCAA regionals",
  super_regional: "in the super regionals",
  world_series: "in the College World Series",
};

function describeSetting(facts: GameFacts): string | false {
  if (facts.tournament) return describeRound(facts, facts.tournament);
  if (facts.stage !== "regular") return STAGE_SETTINGS[facts.stage];
  if (facts.gameNumber === 2) return "in the second game of a doubleheader";
  return facts.series?.gameNumber === 1 && "in the series opener";
}

function describeDay({ date }: GameFacts): string {
  return `on ${dayjs(date).format("dddd")}`;
}

/** "on Saturday in the second game of a doubleheader" */
export function describeOccasion(facts: GameFacts): string {
  return joinWords(describeDay(facts), describeSetting(facts));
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
  const isLengthStated = !facts.isNoHitter && facts.winningHit && facts.hasExtraInnings;
  const ending = joinWords(!isLengthStated && describeGameLength(facts), describeOccasion(facts));
  const verb = wording.choosePhrase("result", listResultVerbs(facts));
  const result = `${winner} ${verb} ${loser} ${score} ${ending}`;
  if (starClauses.length === 0) return result;

  const stars = joinList(starClauses);
  const phrases: [string, ...string[]] = [`${stars} as ${result}`];
  if (!starClauses.some((clause) => clause.includes(" and "))) {
    phrases.push(joinList([...starClauses, result]));
  }
  if (!facts.isComeback) {
    const win = facts.isUpset ? "upset of" : facts.isShutout ? "shutout of" : "win over";
    phrases.push(`${stars} to lead ${winner} to ${addArticle(score)} ${win} ${loser} ${ending}`);
  }
  return wording.choosePhrase("opening", phrases);
}

/** "in the ninth inning on a wild pitch" */
function describeWalkOff(
  { goAhead, inningCount, scheduledInnings }: WinFacts,
  wording: Wording,
): string {
  const inning = goAhead?.inning ?? inningCount ?? scheduledInnings;
  return joinWords(
    `in the ${spellOrdinal(inning)} inning`,
    goAhead && describeCause(goAhead, wording),
  );
}

function writeWalkOffOpening(facts: WinFacts, wording: Wording): string {
  const walkOffHit = facts.winningHit && describeWinningHit(facts.winningHit, "walk-off", wording);
  const winner = wording.getRankedName(facts.winner);
  const score = joinWords(addArticle(formatScore(facts.score)), facts.isComeback && "comeback");
  const win = joinWords(
    facts.isUpset ? "upset of" : "win over",
    wording.getRankedName(facts.loser),
    describeOccasion(facts),
  );
  if (walkOffHit) return `${walkOffHit} to give ${winner} ${score} ${win}`;

  return joinWords(
    `${winner} earned ${addArticle(formatScore(facts.score))} walk-off ${win},`,
    `ending it ${describeWalkOff(facts, wording)}`,
  );
}

function writeResultOpening(facts: WinFacts, wording: Wording): string {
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

/** Leads with what the winner clinched, and then names who did it. */
function writePrizeOpening(facts: WinFacts, prize: PrizePhrases, wording: Wording): string {
  const result = joinWords(
    `${wording.getRankedName(facts.winner)} ${prize.feat} ${describeDay(facts)},`,
    facts.isNoHitter ? "no-hitting" : facts.isComeback ? "rallying past" : "beating",
    `${wording.getRankedName(facts.loser)} ${formatScore(facts.score)}`,
    describeGameLength(facts),
    prize.openingEnd,
  );
  const noHitter = facts.isNoHitter && describeNoHitter(facts, wording);
  if (!facts.isWalkOff)
    return joinSentences(result, noHitter || joinList(listStarClauses(facts, wording)));
  const walkOff = facts.winningHit
    ? describeWinningHit(facts.winningHit, "walk-off", wording)
    : `the walk-off came ${describeWalkOff(facts, wording)}`;
  return joinSentences(result, noHitter, walkOff);
}

export function writeOpening(facts: WinFacts, wording: Wording): string {
  const prize = describePrize(facts);
  if (prize) return writePrizeOpening(facts, prize, wording);
  return joinSentences(
    writeResultOpening(facts, wording),
    describeSeries(facts, wording),
    describeSurvival(facts, wording),
  );
}
