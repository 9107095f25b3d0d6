import type { Game } from "../schemas/games";
import type { TeamRecord } from "../schemas/teams";
import type { PlayingOrderFields } from "./playingOrder";

export type FinalGame = PlayingOrderFields &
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
