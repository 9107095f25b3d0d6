import { listHalfInningEvents, type ScoringEvent } from "../facts/scoring";
import type { WinFacts } from "../facts/winFacts";
import { addArticle, joinSentences, joinWords, spellCount, spellOrdinal } from "./grammar";
import { describeCause, describeRally } from "./playPhrases";
import { formatScore, type Wording } from "./wording";

/** The event of the loser's largest lead, unless the loser scored several more runs after it. */
function findRecentLead({ largestDeficit, goAhead, loser }: WinFacts): ScoringEvent | undefined {
  if (!largestDeficit || !goAhead) return undefined;
  return goAhead.score[loser] - largestDeficit.score[loser] <= 2 ? largestDeficit : undefined;
}

function describeLoserLead(facts: WinFacts): string {
  const { name } = facts.teams[facts.loser];
  const lead = findRecentLead(facts);
  if (!lead) return `${name} led by as many as ${spellCount(facts.deficit, "run")}`;
  return `${name} led ${formatScore(lead.score)} in the ${spellOrdinal(lead.inning)}`;
}

/** How the game stood before a go-ahead run that the opening has already described. */
export function describeBuildup(facts: WinFacts, goAhead: ScoringEvent, wording: Wording): string {
  const { events, winner } = facts;
  const rallyEvents = listHalfInningEvents(events, goAhead);
  const previous = events[events.findIndex((event) => rallyEvents.includes(event)) - 1];
  if (!previous) return `neither team scored until the ${spellOrdinal(goAhead.inning)}`;

  if (previous.score.home === previous.score.away) {
    const team = wording.getNickname(previous.side);
    const isAfterLead = previous.side === winner && facts.deficit >= 2;
    const rally = describeRally(
      events,
      previous,
      wording,
      isAfterLead ? findRecentLead(facts) : undefined,
    );
    const tie = `tied it at ${previous.score.home} ${rally}`;
    return isAfterLead ? `${describeLoserLead(facts)} before ${team} ${tie}` : `${team} had ${tie}`;
  }
  const tyingEvent = rallyEvents.find(({ score }) => score.home === score.away);
  return joinSentences(
    facts.largestDeficit !== previous && describeLoserLead(facts),
    joinWords(
      `${wording.getNickname(winner)} came to bat in the ${spellOrdinal(goAhead.inning)}`,
      `trailing ${formatScore(previous.score)}`,
      tyingEvent?.cause && `and drew even ${describeCause(tyingEvent, wording)}`,
    ),
  );
}

export function describeGoAhead(facts: WinFacts, goAhead: ScoringEvent, wording: Wording): string {
  const team = wording.getNickname(facts.winner);
  const loserRuns = goAhead.score[facts.loser];
  const wasTied = goAhead.score[facts.winner] - goAhead.runs === loserRuns;
  const lead = findRecentLead(facts);
  const isAfterLead = facts.deficit >= 2 || (!wasTied && lead !== undefined);
  const rally = describeRally(facts.events, goAhead, wording, isAfterLead ? lead : undefined);

  if (isAfterLead) {
    return wording.choosePhrase("goAhead", [
      `${describeLoserLead(facts)}, but ${team} went ahead for good ${rally}`,
      `${describeLoserLead(facts)} before ${team} moved in front to stay ${rally}`,
    ]);
  }
  if (loserRuns > 0) {
    const tie = addArticle(`${loserRuns}-${loserRuns} tie`);
    return `${team} ${wasTied ? `broke ${tie}` : "went ahead for good"} ${rally}`;
  }
  if (facts.events.length === 1) return `the only scoring came ${rally}`;
  return wording.choosePhrase("firstRun", [
    `${team} opened the scoring ${rally}`,
    `${team} ${facts.isShutout ? "went ahead" : "never trailed after going ahead"} ${rally}`,
    `${team} ${facts.isShutout ? "got on the board" : "took the lead for good"} ${rally}`,
  ]);
}
