import { sql, type RawBuilder } from "kysely";

import type { RankingSystem } from "@chalkline/core/schemas/rankings";
import type { RankingWeek } from "@chalkline/core/schemas/teams";
import type { Sport } from "@chalkline/core/games/sports";
import { getWeekEnd } from "@chalkline/core/rankings/weeks";

import type { Database } from "../../platform/database/schema";
import { findLatestSeasonWithResult, type SportSeason } from "../../catalog/seasons/seasons";
import type { RankingRow } from "./tables";

/** An older poll no longer says where a team stood on the day of a game. */
const MAX_POLL_AGE_DAYS = 14;

function selectRankings(database: Database, sport: Sport, system: RankingSystem) {
  return database.selectFrom("rankings").where("sport", "=", sport).where("system", "=", system);
}

/** Selects the season and date of the system's last ranking. */
function selectLatestWeek(database: Database, sport: Sport, system: RankingSystem) {
  return selectRankings(database, sport, system)
    .select(["season", "date"])
    .orderBy("season", "desc")
    .orderBy("date", "desc")
    .limit(1);
}

function findWeekRankings(
  database: Database,
  sport: Sport,
  system: RankingSystem,
  week: ReturnType<typeof selectLatestWeek>,
): Promise<RankingRow[]> {
  return selectRankings(database, sport, system)
    .selectAll()
    .where((builder) =>
      builder(builder.refTuple("season", "date"), "=", week.$asTuple("season", "date")),
    )
    .orderBy("rank")
    .orderBy("teamId")
    .execute();
}

/** The last ranking of the season, by rank. */
export function findLatestRankings(
  database: Database,
  { sport, season }: SportSeason,
  system: RankingSystem,
): Promise<RankingRow[]> {
  const week = selectLatestWeek(database, sport, system).where("season", "=", season);
  return findWeekRankings(database, sport, system, week);
}

/**
 * The sport's latest poll, even if its season has no games yet. Once a season after `season` has
 * a result, it is the latest poll up to the end of `season`.
 */
export async function findLatestPoll(
  database: Database,
  { sport, season }: SportSeason,
): Promise<RankingRow[]> {
  const isPastSeason = season < ((await findLatestSeasonWithResult(database, sport)) ?? season);
  let week = selectLatestWeek(database, sport, "poll");
  if (isPastSeason) week = week.where("season", "<=", season);
  return findWeekRankings(database, sport, "poll", week);
}

/** Selects a team's rank in the poll that was current on a date, or null if it was unranked. */
export function selectPollRank(
  teamIdColumn: string,
  dateColumn: string,
): RawBuilder<number | null> {
  const date = sql.ref(dateColumn);
  return sql`(
    select ranked.rank from rankings ranked
    where ranked.team_id = ${sql.ref(teamIdColumn)} and ranked.system = 'poll'
      and ranked.date between ${date} - ${sql.lit(MAX_POLL_AGE_DAYS)} and ${date}
      and not exists (
        select from rankings later
        where (later.sport, later.system, later.season) = (ranked.sport, 'poll', ranked.season)
          and later.date > ranked.date and later.date <= ${date}
      )
    limit 1
  )`;
}

/** A team's ranks in each week of the season for which either system has a ranking. */
export async function findRankingHistory(
  database: Database,
  scope: SportSeason,
  teamId: string,
): Promise<RankingWeek[]> {
  const rows = await database
    .selectFrom("rankings")
    .select(({ fn }) => [
      "system",
      "date",
      fn.max<number | null>("rank").filterWhere("teamId", "=", teamId).as("rank"),
      fn.max("rating").filterWhere("teamId", "=", teamId).as("rating"),
    ])
    .where((builder) => builder.and(scope))
    // Other teams' poll rows supply the weeks in which this team was unranked.
    .where((builder) => builder.or({ system: "poll", teamId }))
    .groupBy(["system", "date"])
    .orderBy("date")
    .execute();

  const weeksByDate = new Map<string, RankingWeek>();
  for (const { system, rank, rating, ...row } of rows) {
    const date = getWeekEnd(row.date);
    const week = weeksByDate.get(date) ?? { date, pollRank: null, powerRank: null, rating: null };
    const ranks = system === "poll" ? { pollRank: rank } : { powerRank: rank, rating };
    weeksByDate.set(date, { ...week, ...ranks });
  }
  return [...weeksByDate.values()];
}
