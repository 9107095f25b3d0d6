import { isTournamentStage } from "../games/stages";
import { sortBracketGames } from "./bracketOrder";
import { groupConnectedGames, groupGames } from "./gameGroups";
import type { GetStage } from "./inferStages";
import { isCalledOff, type ScheduleGame } from "./scheduleGame";

/**
 * Numbers each game by the longest chain of games that leads to it on its date, through either
 * team. Unlike a position in the date's list, the number stays when an unrelated game is added.
 */
export function calculateDayOrders(
  schedule: ScheduleGame[],
  getStage: GetStage,
): Map<ScheduleGame, number> {
  const isInBracket = (game: ScheduleGame) =>
    isTournamentStage(getStage(game)) && !isCalledOff(game);
  const bracketGames = groupGames(schedule.filter(isInBracket), getStage)
    .flatMap(groupConnectedGames)
    .flatMap(sortBracketGames);
  const sortedGames = [...bracketGames, ...schedule.filter((game) => !isInBracket(game))];

  const dayOrders = new Map<ScheduleGame, number>();
  for (const dayGames of groupGames(sortedGames, (game) => game.day)) {
    const latestOrders = new Map<string, number>();
    for (const game of dayGames) {
      const { homeId, awayId } = game;
      const order = 1 + Math.max(latestOrders.get(homeId) ?? 0, latestOrders.get(awayId) ?? 0);
      latestOrders.set(homeId, order).set(awayId, order);
      dayOrders.set(game, order);
    }
  }
  return dayOrders;
}
