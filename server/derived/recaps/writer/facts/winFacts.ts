import { findTurningPoints, type TurningPoint } from "@chalkline/core/forecast/turningPoints";
import { findUnderdog } from "@chalkline/core/forecast/underdog";
import type { Side } from "@chalkline/core/schemas/games";

import { OPPOSING_SIDES, type RecapPlay } from "../recapInput";
import { listBatters, listPitchers, type RecapLine } from "../standouts";
import { hasCompletePitching } from "./boxTotals";
import type { GameFacts } from "./gameFacts";
import type { ScoringEvent } from "./scoring";
import { isHit, type ScoringAction } from "./scoringCause";
import { findSeriesResult, type SeriesResult } from "./seriesResult";

const MIN_ROUT_MARGIN = 8;
const MIN_STAR_HITTER_RATING = 6;
const MIN_STAR_PITCHER_OUTS = 15;

export interface WinningHit {
  batter: RecapLine;
  action: ScoringAction;
  runs: number;
  inning: number;
}

/** What is known of a final that has a winner. */
export interface WinFacts extends GameFacts {
  winner: Side;
  loser: Side;
  margin: number;
  /** The event that put the winner ahead for the last time. */
  goAhead: ScoringEvent | undefined;
  /** The go-ahead hit, if it came late and made the difference. */
  winningHit: WinningHit | undefined;
  /** The last event that left the winner at its largest deficit, if it ever trailed. */
  largestDeficit: ScoringEvent | undefined;
  deficit: number;
  /** The winner's pitcher, if that one pitcher recorded every out. */
  completeGamePitcher: RecapLine | undefined;
  /** The winner's players whose lines are strong enough to open the story. */
  starHitter: RecapLine | undefined;
  starPitcher: RecapLine | undefined;
  /** The play that did most for the winner's chance. */
  turningPoint: TurningPoint<RecapPlay> | undefined;
  seriesResult: SeriesResult | null;
  isWalkOff: boolean;
  isComeback: boolean;
  isShutout: boolean;
  isNoHitter: boolean;
  isUpset: boolean;
  isRout: boolean;
}

function rateHitter({ stats: { H = 0, HR = 0, RBI = 0 } }: RecapLine): number {
  return H * 1.5 + HR * 1.5 + RBI;
}

function findStarHitter(batters: RecapLine[]): RecapLine | undefined {
  return batters
    .filter((line) => rateHitter(line) >= MIN_STAR_HITTER_RATING)
    .sort((a, b) => rateHitter(b) - rateHitter(a))[0];
}

function isStarPitcher({ stats: { outs = 0, SO = 0, ER, R } }: RecapLine): boolean {
  return (
    outs >= MIN_STAR_PITCHER_OUTS && (SO >= 10 || ((ER ?? R ?? Infinity) <= 1 && (R ?? 0) <= 2))
  );
}

/** Whether the home side's `goAhead` run was the end of the game. */
function endsGame(facts: GameFacts, goAhead: ScoringEvent | undefined): boolean {
  // In extra innings the side that bats last can win in no other way.
  if (!goAhead) return facts.hasExtraInnings && !hasCompletePitching(facts, "away");
  const lastInning = facts.inningCount ?? Math.max(goAhead.inning, facts.scheduledInnings);
  if (goAhead !== facts.events.at(-1) || goAhead.inning !== lastInning) return false;
  // A shortened game can be called in mid-inning, after the home side has gone ahead.
  return lastInning >= facts.scheduledInnings || goAhead.play === facts.plays.at(-1);
}

function findWinningHit(
  { cause, runs, inning }: ScoringEvent,
  margin: number,
): WinningHit | undefined {
  if (!cause?.batter || !isHit(cause.action) || margin > runs) return undefined;
  return { batter: cause.batter, action: cause.action, runs, inning };
}

export function collectWinFacts(facts: GameFacts, winner: Side): WinFacts {
  const { events, score, teams, lines } = facts;
  const loser = OPPOSING_SIDES[winner];
  const getLead = (event: ScoringEvent) => event.score[winner] - event.score[loser];
  const deficit = Math.max(0, ...events.map((event) => -getLead(event)));
  const goAhead = events[events.findLastIndex((event) => getLead(event) <= 0) + 1];
  const isWalkOff = winner === "home" && endsGame(facts, goAhead);
  const isDecidedLate = isWalkOff || (goAhead?.inning ?? 0) >= facts.scheduledInnings - 2;
  const pitchers = listPitchers(lines, winner);
  const isCompleteGame = pitchers.length === 1 && hasCompletePitching(facts, winner);
  const margin = score[winner] - score[loser];
  const underdog = findUnderdog({
    homeWinProbability: facts.pregameProbability,
    homeRank: teams.home.pollRank,
    awayRank: teams.away.pollRank,
  });
  // Plays that do not account for the score could show a swing that never happened.
  const turningPoints = goAhead?.play
    ? findTurningPoints(facts.pregameProbability, facts.plays)
    : [];
  return {
    ...facts,
    winner,
    loser,
    margin,
    goAhead,
    winningHit: goAhead && isDecidedLate ? findWinningHit(goAhead, margin) : undefined,
    largestDeficit: events.findLast((event) => deficit > 0 && getLead(event) === -deficit),
    deficit,
    completeGamePitcher: isCompleteGame ? pitchers[0] : undefined,
    starHitter: findStarHitter(listBatters(lines, winner)),
    starPitcher: pitchers.find(isStarPitcher),
    turningPoint: turningPoints.find(({ side }) => side === winner),
    seriesResult: findSeriesResult(facts, winner),
    isWalkOff,
    isComeback: deficit >= (isDecidedLate ? 2 : 3),
    isShutout: score[loser] === 0,
    isNoHitter: facts.hits[loser] === 0,
    isUpset: underdog === winner,
    isRout: margin >= MIN_ROUT_MARGIN,
  };
}
