import { partition } from "es-toolkit";

import { getHalfInningIndex } from "@chalkline/core/plays/halfInnings";

import { countHalfInningRuns, type ScoringEvent } from "../facts/scoring";
import type { WinFacts } from "../facts/winFacts";
import { describeBuildup, describeGoAhead } from "./goAhead";
import { joinSentences, joinWords, spellCount } from "./grammar";
import { describeRally } from "./playPhrases";
import { describeTurningPoint } from "./turningPoint";
import { formatScore, type Wording } from "./wording";

/** The end of the winner's highest-scoring inning after the one in which it went ahead. */
function findBigInning({ events, winner }: WinFacts, goAhead: ScoringEvent) {
  const laterEvents = events.filter(
    ({ side, inning }) => side === winner && inning > goAhead.inning,
  );
  const runCounts = laterEvents.map((event) => countHalfInningRuns(events, event));
  return laterEvents[runCounts.lastIndexOf(Math.max(2, ...runCounts))];
}

function describeBigInning(facts: WinFacts, event: ScoringEvent, wording: Wording): string {
  return joinWords(
    facts.teams[facts.winner].name,
    wording.choosePhrase("bigInning", ["made it", "stretched the lead to", "pushed the lead to"]),
    formatScore(event.score),
    describeRally(facts.events, event, wording),
  );
}

/** The loser's last runs, if they came after the go-ahead run and kept the game close. */
function findLateRally({ events, winner, loser, margin }: WinFacts, goAhead: ScoringEvent) {
  const event = events.slice(events.indexOf(goAhead)).findLast(({ side }) => side === loser);
  return event && margin <= 3 && event.score[winner] - event.score[loser] <= 2 ? event : undefined;
}

function describeLateRally(facts: WinFacts, event: ScoringEvent, wording: Wording): string {
  return joinWords(
    wording.getNickname(facts.loser),
    wording.choosePhrase("lateRally", ["closed to", "pulled within", "cut it to"]),
    formatScore(event.score),
    describeRally(facts.events, event, wording),
  );
}

/** What the totals say of a game whose scoring is unknown. */
function describeTotals(facts: WinFacts, wording: Wording): string {
  const { home, away } = facts.hits;
  if (home === null || away === null || facts.isNoHitter) return "";
  const hits = { home, away };
  const team = wording.getNickname(facts.winner);
  if (home === away) return `each team had ${spellCount(home, "hit")}`;
  return hits[facts.winner] > hits[facts.loser]
    ? `${team} outhit ${wording.getNickname(facts.loser)} ${formatScore(hits)}`
    : `${team} won despite being outhit ${formatScore(hits)}`;
}

function followsTurningPoint({ turningPoint }: WinFacts, { play }: ScoringEvent): boolean {
  return (
    !!turningPoint && !!play && getHalfInningIndex(play) > getHalfInningIndex(turningPoint.play)
  );
}

/** How the game was decided. */
export function writeScoringSummary(facts: WinFacts, wording: Wording): string {
  const { goAhead, events } = facts;
  if (!goAhead) return joinSentences(describeTotals(facts, wording));
  const bigInning = findBigInning(facts, goAhead);
  const lateRally = findLateRally(facts, goAhead);
  const isInOpening = facts.isWalkOff || (facts.winningHit && !facts.isNoHitter);
  function describeEvent(event: ScoringEvent): string {
    wording.lastDescribedEvent = undefined;
    if (event === bigInning) return describeBigInning(facts, event, wording);
    if (event === lateRally) return describeLateRally(facts, event, wording);
    return isInOpening
      ? describeBuildup(facts, event, wording)
      : describeGoAhead(facts, event, wording);
  }
  const [laterEvents, earlierEvents] = partition(
    events.filter((event) => [goAhead, bigInning, lateRally].includes(event)),
    (event) => event !== goAhead && followsTurningPoint(facts, event),
  );
  return joinSentences(
    ...earlierEvents.map(describeEvent),
    describeTurningPoint(facts, wording),
    ...laterEvents.map(describeEvent),
  );
}
