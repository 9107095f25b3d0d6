import { range } from "es-toolkit";
import { sql } from "kysely";

import { addDays } from "@chalkline/core/format/dates";
import { comparePlayingOrder } from "@chalkline/core/games/playingOrder";
import { getSeriesWeekStart } from "@chalkline/core/rankings/weeks";
import type { ConferenceWeek, ConferenceWeekQuery } from "@chalkline/core/schemas/standings";

import { listSeasonTopics, type SportSeason } from "../../catalog/seasons/seasons";
import { selectSeasonTeams } from "../../catalog/teams/seasonTeams";
import { GAME_COLUMNS } from "../../ingest/games/gameColumns";
import type { Database } from "../../platform/database/schema";
import type { Topic } from "../../platform/database/topics";

/** A series that starts on the week's last day ends after it. */
const SERIES_WEEK_DAY_COUNT = 10;

const START_DATE = sql<string>`coalesce((series ->> 'startDate')::date, date)`;

export function listConferenceWeekTopics({ sport, date }: ConferenceWeekQuery): Topic[] {
  const weekStart = getSeriesWeekStart(date);
  const scoreboardTopics = range(SERIES_WEEK_DAY_COUNT).map(
    (dayIndex): Topic => `scoreboard:${sport}:${addDays(weekStart, dayIndex)}`,
  );
  return [...listSeasonTopics(sport), ...scoreboardTopics];
}

function selectSeriesGames(database: Database, season: number, memberIds: string[]) {
  return database
    .selectFrom("games")
    .where((builder) => builder.and({ season, stage: "regular" }))
    .where("status", "not in", ["postponed", "cancelled"])
    .where(sql<boolean>`(home_id = any(${memberIds}) or away_id = any(${memberIds}))`)
    .where((builder) => builder("series", "is not", null).or("conferenceGame", "=", true));
}

type SeriesGamesQuery = ReturnType<typeof selectSeriesGames>;

async function loadWeek(seriesGames: SeriesGamesQuery, date: string): Promise<ConferenceWeek> {
  const weekStart = getSeriesWeekStart(date);
  const games = await seriesGames
    .select(GAME_COLUMNS)
    .where(sql<boolean>`${START_DATE} between ${weekStart} and ${addDays(weekStart, 6)}`)
    .execute();
  return { weekStart, games: games.sort(comparePlayingOrder) };
}

/** The first start of a series from `date` on, else the last start. Null without any series. */
async function findNearestStartDate(seriesGames: SeriesGamesQuery, date: string) {
  const { startDate } = await seriesGames
    .select(
      sql<string | null>`coalesce(
        min(${START_DATE}) filter (where ${START_DATE} >= ${date}),
        max(${START_DATE})
      )`.as("startDate"),
    )
    .executeTakeFirstOrThrow();
  return startDate;
}

export async function loadConferenceWeek(
  database: Database,
  scope: SportSeason,
  { conferenceId, date }: ConferenceWeekQuery,
): Promise<ConferenceWeek> {
  const members = await selectSeasonTeams(database, scope)
    .where("membership.conferenceId", "=", conferenceId)
    .execute();
  const memberIds = members.map(({ id }) => id);
  const seriesGames = selectSeriesGames(database, scope.season, memberIds);

  const requestedWeek = await loadWeek(seriesGames, date);
  if (requestedWeek.games.length > 0) return requestedWeek;
  const startDate = await findNearestStartDate(seriesGames, requestedWeek.weekStart);
  return startDate ? loadWeek(seriesGames, startDate) : requestedWeek;
}
