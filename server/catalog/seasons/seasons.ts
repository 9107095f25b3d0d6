import { sql } from "kysely";

import type { SeasonQuery } from "@chalkline/core/schemas/common";
import { getSeasonOfDate, type Sport } from "@chalkline/core/games/sports";

import type { DataContext } from "../../platform/context";
import type { Database } from "../../platform/database/schema";
import type { Topic } from "../../platform/database/topics";

export interface SportSeason {
  sport: Sport;
  season: number;
}

/** Every season in which `sport` has games, newest first. */
export async function listSeasons(database: Database, sport: Sport): Promise<number[]> {
  // One index lookup per season, where `select distinct` would read every game.
  const { rows } = await sql<{ season: number }>`
    with recursive seasons as (
      select max(season) as season from games where sport = ${sport}
      union all
      select (select max(season) from games where sport = ${sport} and season < seasons.season)
      from seasons where season is not null
    )
    select season from seasons where season is not null order by season desc
  `.execute(database);
  return rows.map(({ season }) => season);
}

/** The latest season with a final other than an exhibition. */
export async function findLatestSeasonWithResult(
  database: Database,
  sport: Sport,
): Promise<number | undefined> {
  const latestFinal = await database
    .selectFrom("games")
    .select("season")
    .where((builder) => builder.and({ sport, status: "final" }))
    .where("stage", "<>", "exhibition")
    .orderBy("season", "desc")
    .limit(1)
    .executeTakeFirst();
  return latestFinal?.season;
}

/** The latest season with games. Without any, the latest with a roster or a bracket. */
async function findLatestStoredSeason(database: Database, sport: Sport): Promise<number | null> {
  const { rows } = await sql<{ season: number | null }>`
    select coalesce(
      (select max(season) from games where sport = ${sport}),
      greatest(
        (select max(season) from roster_entries join teams on id = team_id where sport = ${sport}),
        (select max(season) from bracket_openers where sport = ${sport})
      )
    ) as season
  `.execute(database);
  return rows[0]?.season ?? null;
}

/** The query's season, else the latest with a result, else the latest stored, else this year's. */
export async function resolveSeason(
  { database, clock }: DataContext,
  { sport, season }: SeasonQuery,
): Promise<SportSeason> {
  const resolvedSeason =
    season ??
    (await findLatestSeasonWithResult(database, sport)) ??
    (await findLatestStoredSeason(database, sport)) ??
    getSeasonOfDate(clock.now().toISOString());
  return { sport, season: resolvedSeason };
}

/** The topics of a response that holds a season's teams, records or ranks. */
export function listSeasonTopics(sport: Sport): Topic[] {
  return [`directory:${sport}`, `schedule:${sport}`, `results:${sport}`, `polls:${sport}`];
}
