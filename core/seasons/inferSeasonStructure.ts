import { isTournamentStage } from "../games/stages";
import type { Game } from "../schemas/games";
import { findConferenceGames } from "./conferenceGames";
import { calculateDayOrders } from "./dayOrder";
import { inferStages } from "./inferStages";
import { findInvitationals } from "./invitationals";
import {
  buildSchedule,
  type League,
  type ReportedGame,
  type SCHEDULE_FIELDS,
  type ScheduleGame,
} from "./scheduleGame";
import { findSeries } from "./series";
import { createSiteFinder } from "./sites";
import { applyStatedStages } from "./statedStages";

/** The fields of a `Game` that `inferSeasonStructure` settles. */
export const STRUCTURE_FIELDS = [
  "stage",
  "postseason",
  "conferenceGame",
  "neutral",
  "hostBatsFirst",
  "dayOrder",
  "series",
] as const;

export type StructuredGame = Pick<
  Game,
  "id" | (typeof SCHEDULE_FIELDS)[number] | (typeof STRUCTURE_FIELDS)[number]
>;

/**
 * Settles the structure of one season's `games`, played or not, and returns them in playing order.
 * The result depends on neither the order of `games` nor their ids.
 */
export function inferSeasonStructure(games: ReportedGame[], league: League): StructuredGame[] {
  const schedule = applyStatedStages(buildSchedule(games, league.conferenceIds), league);
  const { getStage, nationalRounds } = inferStages(schedule, league);
  const dayOrders = calculateDayOrders(schedule, getStage);
  const getDayOrder = (game: ScheduleGame) => dayOrders.get(game) ?? 1;
  schedule.sort(
    (first, second) => first.day - second.day || getDayOrder(first) - getDayOrder(second),
  );

  const regularGames = schedule.filter((game) => getStage(game) === "regular");
  const invitationals = findInvitationals(regularGames);
  const conferenceGames = findConferenceGames(
    regularGames,
    invitationals.games,
    league.conferenceIds,
  );
  const statedSites = league.field?.sites ?? [];
  const findSite = createSiteFinder({ regularGames, nationalRounds, invitationals, statedSites });
  const seriesByGame = findSeries(
    schedule,
    getStage,
    (game) => invitationals.games.has(game) && !conferenceGames.has(game),
  );

  return schedule.map((game) => {
    const { id, date, startTime, gameNumber, homeId, awayId, status, homeRuns, awayRuns } = game;
    const stage = getStage(game);
    const conferenceGame = game.reportedConferenceGame ?? conferenceGames.has(game);
    const { neutral, hostBatsFirst } = findSite(game, stage, conferenceGame);
    return {
      id,
      date,
      startTime,
      gameNumber,
      homeId,
      awayId,
      status,
      homeRuns,
      awayRuns,
      stage,
      postseason: game.reportedPostseason ?? isTournamentStage(stage),
      conferenceGame,
      neutral,
      hostBatsFirst,
      dayOrder: getDayOrder(game),
      series: seriesByGame.get(game) ?? null,
    };
  });
}
