import type { LineScore, Side } from "@chalkline/core/schemas/games";
import type { Play } from "@chalkline/core/schemas/plays";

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

export type RecapPlay = Pick<Play, "inning" | "half" | "text" | "homeRuns" | "awayRuns">;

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
  plays: RecapPlay[];
}

export const OPPOSING_SIDES: Record<Side, Side> = { home: "away", away: "home" };
