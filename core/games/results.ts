import type { Game } from "../schemas/games";
import type { TeamRecord } from "../schemas/teams";
import type { PlayingOrderFields } from "./playingOrder";

interface FinalScore {
  homeRuns: number;
  awayRuns: number;
}

export type GameResult = Pick<Game, "date" | "homeId" | "awayId"> & FinalScore;

export type FinalGame = GameResult & PlayingOrderFields & Pick<Game, "neutral" | "conferenceGame">;

export type Outcome = "W" | "L" | "T";

/** A final from one team's point of view. */
export interface TeamResult {
  teamId: string;
  opponentId: string;
  outcome: Outcome;
}

export const EMPTY_RECORD: TeamRecord = { wins: 0, losses: 0, ties: 0 };

export function getOutcome(teamRuns: number, opponentRuns: number): Outcome {
  if (teamRuns === opponentRuns) return "T";
  return teamRuns > opponentRuns ? "W" : "L";
}

export function listTeamResults({ homeId, awayId, homeRuns, awayRuns }: GameResult): TeamResult[] {
  return [
    { teamId: homeId, opponentId: awayId, outcome: getOutcome(homeRuns, awayRuns) },
    { teamId: awayId, opponentId: homeId, outcome: getOutcome(awayRuns, homeRuns) },
  ];
}

/** Whether `game` counts in records and ratings. */
export function isCountedFinal<Item extends Pick<Game, "status" | "stage">>(
  game: Item,
): game is Item & FinalScore {
  return game.status === "final" && game.stage !== "exhibition";
}

/** Returns `null` for a tie, and for a game that is not final. */
export function findLoserId({
  status,
  homeId,
  awayId,
  homeRuns,
  awayRuns,
}: Pick<Game, "status" | "homeId" | "awayId" | "homeRuns" | "awayRuns">): string | null {
  if (status !== "final" || homeRuns === null || awayRuns === null) return null;
  if (homeRuns === awayRuns) return null;
  return homeRuns > awayRuns ? awayId : homeId;
}

export function addOutcome({ wins, losses, ties }: TeamRecord, outcome: Outcome): TeamRecord {
  return {
    wins: wins + Number(outcome === "W"),
    losses: losses + Number(outcome === "L"),
    ties: ties + Number(outcome === "T"),
  };
}

/** Ties stay out of the percentage. It is 0 without a win or a loss. */
export function calculateWinPercentage({ wins, losses }: Omit<TeamRecord, "ties">): number {
  return wins === 0 ? 0 : wins / (wins + losses);
}
