import { comparePlayingOrder, type PlayingOrderFields } from "../games/playingOrder";
import { addDays } from "../format/dates";
import { findLoserId } from "../games/results";
import type { Game } from "../schemas/games";
import { hasTeam } from "../seasons/gameGroups";
import type { ReportedGame } from "../seasons/scheduleGame";

/** What filling a bracket's slots reads of a game. */
export type SlotGame = Pick<
  Game,
  "id" | "date" | "homeId" | "awayId" | "status" | "homeRuns" | "awayRuns"
>;

/** What finding a tournament's sites reads of a game. Its labels and `dayOrder` are the settled ones. */
export type BracketGame = SlotGame &
  PlayingOrderFields &
  Pick<Game, "stage" | "neutral" | "hostBatsFirst"> &
  Pick<ReportedGame, "venue" | "sourceOrder" | "reportedStage" | "reportedPostseason">;

export function findWinnerId(game: SlotGame): string | null {
  const loserId = findLoserId(game);
  if (loserId === null) return null;
  return loserId === game.homeId ? game.awayId : game.homeId;
}

export function haveSameTeams(first: SlotGame, second: SlotGame): boolean {
  return hasTeam(first, second.homeId) && hasTeam(first, second.awayId);
}

function getRuns(game: SlotGame, teamId: string): number | null {
  return game.homeId === teamId ? game.homeRuns : game.awayRuns;
}

/** Whether two finals at most a day apart have the same teams and score. */
export function isRepeatedResult(first: SlotGame, second: SlotGame): boolean {
  return (
    first !== second &&
    first.status === "final" &&
    second.status === "final" &&
    haveSameTeams(first, second) &&
    first.homeRuns === getRuns(second, first.homeId) &&
    first.awayRuns === getRuns(second, first.awayId) &&
    first.date <= addDays(second.date, 1) &&
    second.date <= addDays(first.date, 1)
  );
}

function isMarked({ reportedStage, reportedPostseason }: BracketGame): boolean {
  return reportedStage !== null || reportedPostseason === true;
}

/**
 * Sorts `games` into playing order, without those that cannot fill a node: a cancelled game, a tie,
 * and the unmarked copy of a result that another row marks as postseason.
 */
export function listUsableGames(games: BracketGame[]): BracketGame[] {
  const isTie = (game: BracketGame) => game.status === "final" && findLoserId(game) === null;
  const isUnmarkedCopy = (game: BracketGame) =>
    !isMarked(game) && games.some((other) => isMarked(other) && isRepeatedResult(game, other));
  return games
    .filter((game) => game.status !== "cancelled" && !isTie(game) && !isUnmarkedCopy(game))
    .sort(comparePlayingOrder);
}

/** Those of `games`, which are in playing order, that are the first of both their teams. */
export function listOpeners(games: BracketGame[]): BracketGame[] {
  return games.filter(
    ({ homeId, awayId }, index) =>
      games.findIndex((game) => hasTeam(game, homeId) || hasTeam(game, awayId)) === index,
  );
}
