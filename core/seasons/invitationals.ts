import { groupGames, groupGamesByTeam } from "./gameGroups";
import { getPeriod, type ScheduleGame } from "./scheduleGame";

export interface Invitationals {
  games: Set<ScheduleGame>;
  /** Those of `games` in which neither team is the host. */
  neutralGames: Set<ScheduleGame>;
}

/** Removes the teams with a single opponent until every team that remains has two or more. */
function keepMixingTeams(games: ScheduleGame[]): ScheduleGame[] {
  const gamesByTeam = groupGamesByTeam(games);
  const hasOtherOpponent = (teamId: string, { pairKey }: ScheduleGame) =>
    gamesByTeam.get(teamId)?.some((other) => other.pairKey !== pairKey);
  const keptGames = games.filter(
    (game) => hasOtherOpponent(game.homeId, game) && hasOtherOpponent(game.awayId, game),
  );
  return keptGames.length === games.length ? games : keepMixingTeams(keptGames);
}

/**
 * Finds the weekends, and the midweeks, on which three or more teams mix at one site. A team that
 * is listed as a visitor there is not the host, so the games that list it at home are neutral.
 */
export function findInvitationals(regularGames: ScheduleGame[]): Invitationals {
  const invitationals: Invitationals = { games: new Set(), neutralGames: new Set() };
  for (const periodGames of groupGames(regularGames, getPeriod)) {
    const visits = groupGames(periodGames, (game) => game.awayId);
    const visitsByTeam = new Map(visits.map((games) => [games[0].awayId, games]));
    for (const game of keepMixingTeams(periodGames)) {
      invitationals.games.add(game);
      const isVisitor = visitsByTeam
        .get(game.homeId)
        ?.some((visit) => visit.pairKey !== game.pairKey);
      if (isVisitor) invitationals.neutralGames.add(game);
    }
  }
  return invitationals;
}
