import { findLoserId } from "../games/results";
import type { Series } from "../schemas/games";
import { groupGames, listTeamIds } from "./gameGroups";
import type { GetStage } from "./inferStages";
import { groupMeetings, type Meeting } from "./meetings";
import { isCalledOff, type ScheduleGame } from "./scheduleGame";

const BEST_OF_GAME_COUNT = 3;
const WORLD_SERIES_ELIMINATION_COUNT = 6;

/** The World Series games that follow the pools, which end when six teams have lost twice. */
function listChampionshipGames(worldSeriesGames: ScheduleGame[]): ScheduleGame[] {
  const decidedGames = worldSeriesGames.filter((game) => findLoserId(game) !== null);
  const eliminationDays = groupGames(decidedGames, findLoserId)
    .flatMap((losses) => losses[1]?.day ?? [])
    .sort((first, second) => first - second);
  const lastPoolDay = eliminationDays[WORLD_SERIES_ELIMINATION_COUNT - 1] ?? Infinity;
  const games = worldSeriesGames.filter((game) => game.day > lastPoolDay);
  return listTeamIds(games).length === 2 ? games : [];
}

function describeSeries(meeting: Meeting, gameCount: number): [ScheduleGame, Series][] {
  const loserIds = meeting.map(findLoserId);
  return meeting.map((game, index) => {
    const earlierLoserIds = loserIds.slice(0, index);
    const series = {
      startDate: meeting[0].date,
      gameNumber: index + 1,
      gameCount,
      homeWins: earlierLoserIds.filter((loserId) => loserId === game.awayId).length,
      awayWins: earlierLoserIds.filter((loserId) => loserId === game.homeId).length,
    };
    return [game, series];
  });
}

/**
 * Maps each game of a series to the series as it stood before the game. `schedule` is in playing
 * order. Two teams that meet twice at an invitational or in a bracket play no series.
 */
export function findSeries(
  schedule: ScheduleGame[],
  getStage: GetStage,
  isAtInvitational: (game: ScheduleGame) => boolean,
): Map<ScheduleGame, Series> {
  const listGames = (stage: ReturnType<GetStage>) =>
    schedule.filter((game) => getStage(game) === stage && !isCalledOff(game));
  const regularSeries = groupMeetings(listGames("regular")).filter(
    (meeting) => meeting.length > (isAtInvitational(meeting[0]) ? 2 : 1),
  );
  const bestOfSeries = [
    ...groupMeetings(listGames("super_regional")),
    ...groupGames(listChampionshipGames(listGames("world_series")), (game) => game.pairKey),
  ];
  return new Map([
    ...regularSeries.flatMap((meeting) => describeSeries(meeting, meeting.length)),
    ...bestOfSeries.flatMap((meeting) => describeSeries(meeting, BEST_OF_GAME_COUNT)),
  ]);
}
