import { getOpponentId } from "../../rankings/sites";
import { isExhibition } from "../gameSeason";
import { hasStarted } from "../gameStatus";
import type { GameFields } from "./trackedGame";

/** How much a team's feed key may add that no other source has reported. */
export const KEY_LIMITS = {
  gamesPerSeason: 100,
  gamesPerOpponent: 15,
  resultsPerOpponent: 9,
  /** One series, which is as much as a known schedule may lack. */
  resultsInKnownSchedule: 4,
  opponentsPerYear: 25,
  ownPlayersPerSeason: 100,
  opponentPlayersPerSeason: 75,
};

/** A team's schedule is known once sources other than teams' keys list this many of its games. */
export const KNOWN_SCHEDULE_GAME_COUNT = 40;

/** A game that only one team's key has reported. */
export interface KeyGame {
  season: number;
  date: string;
  opponentId: string;
  /** Whether the game has begun and counts in the opponent's record. */
  isResult: boolean;
}

type KeyGameFields = Pick<
  GameFields,
  "season" | "date" | "homeId" | "awayId" | "status" | "stage" | "postseason"
>;

export function buildKeyGame(game: KeyGameFields, teamId: string): KeyGame {
  const { season, date } = game;
  const opponentId = getOpponentId(game, teamId);
  return { season, date, opponentId, isResult: hasStarted(game) && !isExhibition(game) };
}

/** The reason for which an update is rejected. `subject` follows the number `limit`. */
export function describeKeyLimit(limit: number, subject: string): string {
  return `A team's feed key may add at most ${limit} ${subject}. Ask a Chalkline admin for help.`;
}

/**
 * Returns why a key that has added `otherGames` may not add `game`, or `null` if it may.
 * `scheduleEndDate` is the last date of the opponent's known schedule, if it has one.
 */
export function findGameLimitError(
  game: KeyGame,
  otherGames: KeyGame[],
  scheduleEndDate = "",
): string | null {
  const { season, opponentId } = game;
  const seasonGames = [game, ...otherGames.filter((other) => other.season === season)];
  const meetings = seasonGames.filter((other) => other.opponentId === opponentId);
  const results = meetings.filter((other) => other.isResult);
  const exceededLimit = [
    { games: seasonGames, limit: KEY_LIMITS.gamesPerSeason, subject: "games a season" },
    {
      games: meetings,
      limit: KEY_LIMITS.gamesPerOpponent,
      subject: `games a season against ${opponentId}`,
    },
    {
      games: results,
      limit: KEY_LIMITS.resultsPerOpponent,
      subject: `results a season against ${opponentId}`,
    },
    {
      games: results.filter(({ date }) => date <= scheduleEndDate),
      limit: KEY_LIMITS.resultsInKnownSchedule,
      subject: `results that the ${season} schedule of ${opponentId} does not list`,
    },
  ].find(({ games, limit }) => games.includes(game) && games.length > limit);
  return exceededLimit ? describeKeyLimit(exceededLimit.limit, exceededLimit.subject) : null;
}
