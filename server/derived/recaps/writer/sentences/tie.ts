import type { GameFacts } from "../facts/gameFacts";
import { addArticle, joinSentences, joinWords } from "./grammar";
import { describeOccasion } from "./opening";
import { describeGameLength, describeRally } from "./playPhrases";
import { formatScore, type Wording } from "./wording";

export function writeTieHeadline(facts: GameFacts, wording: Wording): string {
  return joinWords(
    `${wording.getRankedName("away")}, ${wording.getRankedName("home")}`,
    `play to ${formatScore(facts.score)} tie`,
    describeGameLength(facts),
  );
}

export function writeTieOpening(facts: GameFacts, wording: Wording): string {
  const tyingEvent = facts.events.at(-1);
  return joinSentences(
    joinWords(
      `${wording.getRankedName("away")} and ${wording.getRankedName("home")}`,
      `played to ${addArticle(formatScore(facts.score))} tie`,
      describeGameLength(facts),
      describeOccasion(facts),
    ),
    tyingEvent &&
      `${wording.getNickname(tyingEvent.side)} drew even ${describeRally(facts.events, tyingEvent, wording)}`,
  );
}
