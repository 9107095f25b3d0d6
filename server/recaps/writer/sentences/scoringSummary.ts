import { countHalfInningRuns, listHalfInningEvents, type ScoringEvent } from "../facts/scoring";
import type { WinFacts } from "../facts/winFacts";
import {
  addArticle,
  joinSentences,
  joinWords,
  spellCount,
  spellNumber,
  spellOrdinal,
} from "./grammar";
import { describeCause } from "./playPhrases";
import { formatScore, type Wording } from "./wording";

const MIN_BIG_INNING_RUNS = 3;

/** "in the sixth on Sam Doe's RBI single", or "on Sam Doe's RBI single in a four-run sixth" */
export function describeEvent(
  events: ScoringEvent[],
  event: ScoringEvent,
  wording: Wording,
): string {
  const inning = spellOrdinal(event.inning);
  const runs = countHalfInningRuns(events, event);
  const cause = describeCause(event, wording);
  if (!cause) return `with ${runs === 1 ? "a run" : spellCount(runs, "run")} in the ${inning}`;
  return runs >= MIN_BIG_INNING_RUNS && runs > event.runs
    ? `${cause} in ${addArticle(spellNumber(runs))}-run ${inning}`
    : `in the ${inning} ${cause}`;
}

function describeLoserLead({ largestDeficit, teams, loser }: WinFacts): string | undefined {
  if (!largestDeficit) return undefined;
  const { score, inning } = largestDeficit;
  return `${teams[loser].name} led ${formatScore(score)} in the ${spellOrdinal(inning)}`;
}

function describeWalkOffBuildup(facts: WinFacts, walkOff: ScoringEvent, wording: Wording): string {
  const { events, largestDeficit } = facts;
  const lastInningEvents = listHalfInningEvents(events, walkOff);
  const previous = events.at(-lastInningEvents.length - 1);
  if (!previous) return joinSentences("it was the only scoring of the game");

  if (previous.score.home === previous.score.away) {
    const tie = `tied it at ${previous.score.home} ${describeEvent(events, previous, wording)}`;
    const team = wording.getNickname(previous.side);
    return previous.side === "home"
      ? joinSentences(`${describeLoserLead(facts)} before ${team} ${tie}`)
      : joinSentences(`${team} had ${tie}`);
  }
  const tyingEvent = lastInningEvents.find(({ score }) => score.home === score.away);
  return joinSentences(
    largestDeficit !== previous && describeLoserLead(facts),
    `${wording.getNickname("home")} came to bat in the ${spellOrdinal(walkOff.inning)} trailing ${formatScore(previous.score)}` +
      (tyingEvent?.cause ? ` and drew even ${describeCause(tyingEvent, wording)}` : ""),
  );
}

function describeGoAhead(facts: WinFacts, goAhead: ScoringEvent, wording: Wording): string {
  const team = wording.getNickname(facts.winner);
  const event = describeEvent(facts.events, goAhead, wording);
  const tiedRuns = goAhead.score[facts.loser];
  const wasTied = goAhead.score[facts.winner] - goAhead.runs === tiedRuns;
  if (tiedRuns === 0) {
    return wording.choosePhrase("firstRun", [
      `${team} opened the scoring ${event}`,
      `${team} went ahead ${event}${facts.isShutout ? "" : " and never trailed"}`,
      `${team} ${facts.isShutout ? "got on the board" : "took the lead for good"} ${event}`,
    ]);
  }
  if (wasTied && facts.deficit < 2) {
    return `${team} broke ${addArticle(`${tiedRuns}-${tiedRuns} tie`)} ${event}`;
  }
  return wording.choosePhrase("goAhead", [
    `${describeLoserLead(facts)}, but ${team} went ahead for good ${event}`,
    `${describeLoserLead(facts)} before ${team} moved in front to stay ${event}`,
  ]);
}

/** The winner's highest-scoring inning after the one in which it went ahead. */
function findBigInning({ events, winner }: WinFacts, goAhead: ScoringEvent) {
  const laterEvents = events.filter(
    ({ side, inning }) => side === winner && inning > goAhead.inning,
  );
  const runCounts = laterEvents.map((event) => countHalfInningRuns(events, event));
  return laterEvents[runCounts.lastIndexOf(Math.max(2, ...runCounts))];
}

function describeBigInning(facts: WinFacts, lastEvent: ScoringEvent, wording: Wording): string {
  const inning = spellOrdinal(lastEvent.inning);
  const runs = countHalfInningRuns(facts.events, lastEvent);
  const score = formatScore(lastEvent.score);
  const team = facts.teams[facts.winner].name;
  if (lastEvent.cause && lastEvent.runs === runs) {
    return `${team} made it ${score} in the ${inning} ${describeCause(lastEvent, wording)}`;
  }
  const keyEvent = listHalfInningEvents(facts.events, lastEvent).find(
    (event) => event.cause && event.runs >= MIN_BIG_INNING_RUNS,
  );
  if (keyEvent) {
    return `${team} added ${spellCount(runs, "run")} in the ${inning}, ${spellNumber(keyEvent.runs)} ${describeCause(keyEvent, wording)}, to lead ${score}`;
  }
  return wording.choosePhrase("bigInning", [
    `${team} made it ${score} with ${addArticle(spellNumber(runs))}-run ${inning}`,
    `${team} added ${spellCount(runs, "run")} in the ${inning} for ${addArticle(score)} lead`,
  ]);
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
    describeEvent(facts.events, event, wording),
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

/** How the game was decided. */
export function writeScoringSummary(facts: WinFacts, wording: Wording): string {
  const { goAhead, events } = facts;
  if (!goAhead) return joinSentences(describeTotals(facts, wording));
  if (facts.isWalkOff) return describeWalkOffBuildup(facts, goAhead, wording);
  if (events.length === 1 && goAhead.cause) {
    return joinSentences(`the only scoring came ${describeEvent(events, goAhead, wording)}`);
  }

  const bigInning = findBigInning(facts, goAhead);
  const lateRally = findLateRally(facts, goAhead);
  const sentences = events.map((event) => {
    if (event === goAhead) return describeGoAhead(facts, event, wording);
    if (event === bigInning) return describeBigInning(facts, event, wording);
    return event === lateRally && describeLateRally(facts, event, wording);
  });
  return joinSentences(...sentences);
}
