import type { Game } from "../schemas/games";
import type { TeamRecord } from "../schemas/teams";

type GameOrderFields = Pick<Game, "date" | "startTime" | "gameNumber" | "homeId" | "awayId">;

export type FinalGame = GameOrderFields &
  Pick<Game, "neutral" | "conferenceGame" | "postseason"> & { homeRuns: number; awayRuns: number };

export type Outcome = "W" | "L" | "T";

/** A final from one team's point of view. */
export interface TeamResult {
  teamId: string;
  opponentId: string;
  outcome: Outcome;
}

export const EMPTY_RECORD: TeamRecord = { wins: 0, losses: 0, ties: 0 };

const RECORD_FIELDS = { W: "wins", L: "losses", T: "ties" } as const;

/** Orders by code point, which unlike `localeCompare` is the same everywhere. Null sorts last. */
export function compareText(first: string | null, second: string | null): number {
  if (first === second) return 0;
  if (first === null) return 1;
  return second === null || first < second ? -1 : 1;
}

/** Orders by date, start time and game number. Team ids break ties, so arrival order never does. */
export function comparePlayingOrder(first: GameOrderFields, second: GameOrderFields): number {
  return (
    compareText(first.date, second.date) ||
    compareText(first.startTime, second.startTime) ||
    first.gameNumber - second.gameNumber ||
    compareText(first.homeId, second.homeId) ||
    compareText(first.awayId, second.awayId)
  );
}

export function getOutcome(teamRuns: number, opponentRuns: number): Outcome {
  if (teamRuns === opponentRuns) return "T";
  return teamRuns > opponentRuns ? "W" : "L";
}

export function listTeamResults({ homeId, awayId, homeRuns, awayRuns }: FinalGame): TeamResult[] {
  return [
    { teamId: homeId, opponentId: awayId, outcome: getOutcome(homeRuns, awayRuns) },
    { teamId: awayId, opponentId: homeId, outcome: getOutcome(awayRuns, homeRuns) },
  ];
}

export function addOutcome(record: TeamRecord, outcome: Outcome): TeamRecord {
  const field = RECORD_FIELDS[outcome];
  return { ...record, [field]: record[field] + 1 };
}

/** Ties stay out of the percentage. It is 0 without a win or a loss. */
export function calculateWinPercentage({ wins, losses }: Omit<TeamRecord, "ties">): number {
  return wins === 0 ? 0 : wins / (wins + losses);
}
