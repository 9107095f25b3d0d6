import dayjs from "dayjs";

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
import { formatScore, type Wording } from "./wording";

/** "on Saturday in the second game of a doubleheader" */
export function describeOccasion({ date, gameNumber }: GameFacts): string {
  return joinWords(
    `on ${dayjs(date).format("dddd")}`,
    gameNumber === 2 && "in the second game of a doubleheader",
  );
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

  const inning = facts.goAhead?.inning ?? facts.inningCount ?? facts.scheduledInnings;
  return joinWords(
    `${winner} earned ${addArticle(formatScore(facts.score))} walk-off ${win},`,
    `ending it in the ${spellOrdinal(inning)} inning`,
    facts.goAhead && describeCause(facts.goAhead, wording),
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
