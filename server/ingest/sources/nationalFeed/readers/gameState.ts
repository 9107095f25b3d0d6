import { REGULATION_INNINGS, type Sport } from "@chalkline/core/games/sports";
import type { GameUpdate } from "@chalkline/core/schemas/feed";
import type { Side } from "@chalkline/core/schemas/games";

import { isForfeit, parseCalledOffStatus, parseLivePeriod, parseStatusNote } from "../assumptions";

export type Score = Record<Side, number>;

export type GameState = Pick<
  GameUpdate,
  "status" | "statusNote" | "homeRuns" | "awayRuns" | "inning" | "half"
>;
type Runs = { homeRuns?: number; awayRuns?: number };

interface ReportedState {
  /** A scoreboard sends "pre", "live" or "final", and a contest "P", "I", "F" or another letter. */
  gameState: string;
  currentPeriod: string;
  finalMessage: string;
  /** Only a contest has it. A scoreboard lists a rainout as "pre". */
  statusCodeDisplay?: string;
}

type ReportedTeams = Record<Side, { score?: number; isWinner?: boolean } | undefined>;

export function isMarkedFinal({ gameState }: ReportedState): boolean {
  return ["final", "F"].includes(gameState);
}

function hasAnyRun({ homeRuns, awayRuns }: Runs): boolean {
  return Boolean(homeRuns || awayRuns);
}

/** A forfeit is scored as one run an inning to none, unless its winner was already ahead. */
function getForfeitRuns(runs: Runs, { home, away }: ReportedTeams, sport: Sport): Runs {
  const homeLead = (runs.homeRuns ?? 0) - (runs.awayRuns ?? 0);
  if (home?.isWinner && homeLead <= 0) return { homeRuns: REGULATION_INNINGS[sport], awayRuns: 0 };
  if (away?.isWinner && homeLead >= 0) return { homeRuns: 0, awayRuns: REGULATION_INNINGS[sport] };
  return runs;
}

/** Reads status, score and inning. A final with no score, or 0-0, has no result yet. */
export function readGameState(
  reported: ReportedState,
  teams: ReportedTeams,
  sport: Sport,
): GameState {
  const { gameState, currentPeriod, finalMessage, statusCodeDisplay = "" } = reported;
  const message = `${currentPeriod} ${finalMessage} ${statusCodeDisplay}`;
  const [homeRuns, awayRuns] = [teams.home?.score, teams.away?.score];
  const hasScore = homeRuns !== undefined && awayRuns !== undefined;
  const runs = hasScore ? { homeRuns, awayRuns } : {};

  if (isForfeit(message)) {
    const forfeitRuns = getForfeitRuns(runs, teams, sport);
    if (!hasAnyRun(forfeitRuns)) return { status: "scheduled", statusNote: "Forfeit" };
    return { status: "final", statusNote: "Forfeit", ...forfeitRuns };
  }
  const calledOffStatus = parseCalledOffStatus(message);
  if (calledOffStatus) return { status: calledOffStatus };

  if (isMarkedFinal(reported) && hasAnyRun(runs)) {
    // Some finals name their length, as in "FINAL (8)".
    const inning = Number(/\d+/.exec(message)?.[0]) || undefined;
    return { status: "final", statusNote: null, ...runs, inning };
  }
  const statusNote = parseStatusNote(message);
  const period = parseLivePeriod(currentPeriod);
  const progress = { statusNote, ...runs, ...(period.inning !== null && period) };
  if (statusNote === "Suspended") return { status: "postponed", ...progress };
  const isDelayedInPlay = statusNote === "Delayed" && hasAnyRun(runs);
  if (["live", "I"].includes(gameState) || isDelayedInPlay) return { status: "live", ...progress };
  return { status: "scheduled", statusNote };
}
