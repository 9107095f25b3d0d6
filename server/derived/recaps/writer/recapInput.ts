import type { PlayEvent } from "@chalkline/core/plays/types";
import type { LineScore, Side } from "@chalkline/core/schemas/games";
import type { SettledGame } from "@chalkline/core/stats/settleGame";

import type { RecapLine, Score } from "./standouts";

export interface NextGame {
  gameId: string;
  date: string;
  opponentName: string;
  site: Side | "neutral";
}

export interface RecapTeam {
  name: string;
  nickname: string | null;
  /** The rank in the poll that was current on the game's date. */
  pollRank: number | null;
  nextGame: NextGame | null;
}

/** Everything that a recap may state about one final. */
export interface RecapInput {
  date: string;
  gameNumber: number;
  score: Score;
  inning: number | null;
  scheduledInnings: number;
  lineScore: LineScore | null;
  teams: Record<Side, RecapTeam>;
  lines: RecapLine[];
  /** In playing order. */
  plays: PlayEvent[];
  isBoxPartial: boolean;
}

export function buildRecapInput(
  { game, lines, events, isBoxPartial }: SettledGame,
  teams: RecapInput["teams"],
): RecapInput {
  const { date, gameNumber, inning, scheduledInnings, lineScore } = game;
  return {
    date,
    gameNumber,
    score: { home: game.homeRuns ?? 0, away: game.awayRuns ?? 0 },
    inning,
    scheduledInnings,
    lineScore,
    teams,
    lines: lines.filter((line) => line.type !== "field"),
    plays: events,
    isBoxPartial,
  };
}

export const OPPOSING_SIDES: Record<Side, Side> = { home: "away", away: "home" };
