import { median } from "es-toolkit";

import { groupConnectedGames, groupGames, haveCommonTeam, listTeamIds } from "./gameGroups";
import type { ScheduleGame } from "./scheduleGame";

export const MAX_TOURNAMENT_WEEK_COUNT = 3;
const SEMIFINALIST_COUNT = 4;
const MIN_OPENING_ROUND_GAME_COUNT = 3;
/** A series lists its second game within this many days of its first. */
const MAX_SERIES_GAP_DAYS = 2;

/** The weekend games of each pair of teams that meet no other conference mate that weekend. */
function listExclusiveMeetings(weekGames: ScheduleGame[]) {
  const weekendGames = weekGames.filter((game) => !game.isMidweek);
  return groupConnectedGames(weekendGames).filter((games) => listTeamIds(games).length === 2);
}

function listSeriesGames(weekGames: ScheduleGame[]): ScheduleGame[] {
  return listExclusiveMeetings(weekGames).flatMap((games) => (games.length > 1 ? games : []));
}

/** Whether four or more teams change opponents within a day, mostly after a single game. */
function hasBracket(weekGames: ScheduleGame[]): boolean {
  return groupConnectedGames(weekGames).some((games) => {
    const pairCount = new Set(games.map((game) => game.pairKey)).size;
    const mixedGames = games.filter((game) =>
      games.some(
        (other) =>
          Math.abs(other.day - game.day) <= 1 &&
          other.pairKey !== game.pairKey &&
          haveCommonTeam(game, other),
      ),
    );
    return games.length < 2 * pairCount && listTeamIds(mixedGames).length >= SEMIFINALIST_COUNT;
  });
}

/** A feed can miss every round but the first, which leaves weekend games that start no series. */
function hasOpeningRound(weekGames: ScheduleGame[], lastListedDay: number): boolean {
  const singleGames = listExclusiveMeetings(weekGames).filter(
    (games) => games.length === 1 && games[0].day + MAX_SERIES_GAP_DAYS < lastListedDay,
  );
  return singleGames.length >= MIN_OPENING_ROUND_GAME_COUNT;
}

/** The keys of the pairs that met before `week` at least as often as the median pair. */
function findCompletedPairKeys(games: ScheduleGame[], week: number): Set<string> {
  const earlierGames = games.filter((game) => game.week < week);
  const pairs = groupGames(earlierGames, (game) => game.pairKey);
  const fullGameCount = median(pairs.map((pair) => pair.length));
  return new Set(pairs.flatMap((pair) => (pair.length >= fullGameCount ? pair[0].pairKey : [])));
}

/** Whether only four teams play from `week` on, all in rematches: semifinal and final series. */
function startsSeriesPlayoff(games: ScheduleGame[], week: number): boolean {
  const remainingGames = games.filter((game) => game.week >= week);
  const remainingTeamCount = listTeamIds(remainingGames.filter((game) => !game.isMidweek)).length;
  // In a conference of five, four teams play on every weekend.
  const isFieldReduced = listTeamIds(games).length > SEMIFINALIST_COUNT + 1;
  if (remainingTeamCount !== SEMIFINALIST_COUNT || !isFieldReduced) return false;
  const completedPairKeys = findCompletedPairKeys(games, week);
  return remainingGames.every((game) => completedPairKeys.has(game.pairKey));
}

/** Searches back from `regionalWeek` to the last week in which most members play a series. */
function findFirstWeek(games: ScheduleGame[], regionalWeek: number): number {
  const memberCount = listTeamIds(games).length;
  const lastListedDay = Math.max(...games.map((game) => game.day));
  const lateGames = games.filter((game) => game.week >= regionalWeek - MAX_TOURNAMENT_WEEK_COUNT);

  let firstWeek = Infinity;
  for (const weekGames of groupGames(lateGames, (game) => game.week).reverse()) {
    const { week } = weekGames[0];
    const isSeriesPlayoff = startsSeriesPlayoff(games, week);
    if (!isSeriesPlayoff && listTeamIds(listSeriesGames(weekGames)).length > memberCount / 2) break;
    const isTournamentWeek =
      isSeriesPlayoff ||
      week === regionalWeek - 1 ||
      hasBracket(weekGames) ||
      hasOpeningRound(weekGames, lastListedDay);
    if (isTournamentWeek) firstWeek = week;
  }
  return firstWeek;
}

/** Finds the tournament among the `games` between one conference's members before `regionalWeek`. */
export function findConferenceTournament(
  games: ScheduleGame[],
  regionalWeek: number,
): ScheduleGame[] {
  const firstWeek = findFirstWeek(games, regionalWeek);
  if (firstWeek === Infinity) return [];

  // Two teams outside the field may still be playing their regular series.
  const completedPairKeys = findCompletedPairKeys(games, firstWeek);
  const regularGames = listSeriesGames(games.filter((game) => game.week === firstWeek)).filter(
    (game) => !completedPairKeys.has(game.pairKey),
  );
  return games.filter((game) => game.week >= firstWeek && !regularGames.includes(game));
}
