import { listPlayWinProbabilities } from "@chalkline/core/forecast/playProbabilities";
import { getWinningSide } from "@chalkline/core/games/gameStatus";
import type { PlayEvent } from "@chalkline/core/plays/types";
import type { Game, LineScore, Side } from "@chalkline/core/schemas/games";
import type { Prize } from "@chalkline/core/schemas/stakes";
import type { TeamRecord } from "@chalkline/core/schemas/teams";
import type { SettledGame } from "@chalkline/core/stats/settleGame";
import { findClinchedPrize, findEliminatedId } from "@chalkline/core/tournaments/describeStakes";

import type { RecapLine, Score } from "./standouts";

export interface NextGame {
  gameId: string;
  date: string;
  opponentName: string;
  site: Side | "neutral";
  /** The tournament that the game belongs to. */
  event: string | null;
}

export interface RecapTeam {
  name: string;
  nickname: string | null;
  /** The rank in the poll that was current on the game's date. */
  pollRank: number | null;
  /** The record after the game. */
  record: TeamRecord | null;
  nextGame: NextGame | null;
}

/** What a final did to its tournament. */
export interface TournamentResult {
  event: string;
  /** What the winner clinched. */
  prize: Prize | null;
  isLoserEliminated: boolean;
  /** Whether a loss would have eliminated the winner. */
  hasWinnerSurvived: boolean;
  /** Whether the loser could have clinched a prize, for which the teams now meet again. */
  isDeciderForced: boolean;
}

export type RecapPlay = PlayEvent & { homeWinProbability: number | null };

/** Everything that a recap may state about one final. */
export interface RecapInput extends Pick<Game, "sport" | "season" | "stage" | "series"> {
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
  isBoxPartial: boolean;
  pregameProbability: number;
  tournament: TournamentResult | null;
}

function findTournamentResult(game: Game): TournamentResult | null {
  if (!game.stakes) return null;
  const { event, facingElimination } = game.stakes;
  const winner = getWinningSide(game);
  const prize = findClinchedPrize(game);
  const hasWinnerSurvived =
    winner !== null && (facingElimination === winner || facingElimination === "both");
  return {
    event,
    prize,
    isLoserEliminated: findEliminatedId(game) !== null,
    hasWinnerSurvived,
    isDeciderForced: hasWinnerSurvived && game.stakes.prize !== undefined && prize === null,
  };
}

export function buildRecapInput(
  { game, lines, events, isBoxPartial }: SettledGame,
  teams: RecapInput["teams"],
  pregameProbability: number,
): RecapInput {
  const { sport, season, stage, series, date, gameNumber, inning, scheduledInnings, lineScore } =
    game;
  const probabilities = listPlayWinProbabilities(game, pregameProbability, events);
  return {
    sport,
    season,
    stage,
    series,
    date,
    gameNumber,
    score: { home: game.homeRuns ?? 0, away: game.awayRuns ?? 0 },
    inning,
    scheduledInnings,
    lineScore,
    teams,
    lines: lines.filter((line) => line.type !== "field"),
    plays: events.map((event, index) => ({
      ...event,
      homeWinProbability: probabilities[index] ?? null,
    })),
    isBoxPartial,
    pregameProbability,
    tournament: findTournamentResult(game),
  };
}

export const OPPOSING_SIDES: Record<Side, Side> = { home: "away", away: "home" };
