import { sortBy } from "es-toolkit";

import { findLoserId } from "../games/results";
import { groupGames, hasTeam } from "./gameGroups";
import type { ScheduleGame } from "./scheduleGame";

/**
 * Orders the games of one bracket, which are given in their reported order. Within a day, a team's
 * eliminating loss is its last game, and teams with equal numbers of losses meet first.
 */
export function sortBracketGames(games: ScheduleGame[]): ScheduleGame[] {
  const sortedGames: ScheduleGame[] = [];
  const countGames = (teamId: string) => sortedGames.filter((game) => hasTeam(game, teamId)).length;
  const countLosses = (teamId: string) =>
    sortedGames.filter((game) => findLoserId(game) === teamId).length;

  function isEliminated(loserId: string, { day }: ScheduleGame): boolean {
    const laterFinals = games.filter((game) => game.day > day && game.status === "final");
    if (games.some((game) => game.day > day && hasTeam(game, loserId))) return false;
    return countLosses(loserId) > 0 || laterFinals.length > 0;
  }

  function eliminatesTooEarly(game: ScheduleGame, pendingGames: ScheduleGame[]): boolean {
    const loserId = findLoserId(game);
    return (
      loserId !== null &&
      pendingGames.some((other) => other !== game && hasTeam(other, loserId)) &&
      isEliminated(loserId, game)
    );
  }

  function appendGames(pendingGames: ScheduleGame[]): void {
    const [nextGame] = sortBy(pendingGames, [
      (game) => Number(game.status !== "final"),
      (game) => Number(eliminatesTooEarly(game, pendingGames)),
      (game) => Number(countLosses(game.homeId) !== countLosses(game.awayId)),
      (game) => countGames(game.homeId) + countGames(game.awayId),
    ]);
    if (!nextGame) return;
    sortedGames.push(nextGame);
    appendGames(pendingGames.filter((game) => game !== nextGame));
  }

  for (const dayGames of groupGames(games, (game) => game.day)) appendGames(dayGames);
  return sortedGames;
}
