import { sql } from "kysely";

import type { Sport } from "@chalkline/core/games/sports";
import { LEADER_STATS, type LeaderStat } from "@chalkline/core/leaders/leaderStats";
import type { SeasonLine } from "@chalkline/core/schemas/players";
import type { PlayerRank } from "@chalkline/core/schemas/playerStats";
import { calculateCoverage, calculateTeamTotals } from "@chalkline/core/stats/teamSeason";

import { listSeasonTopics, type SportSeason } from "../../catalog/seasons/seasons";
import type { Database } from "../../platform/database/schema";
import type { Topic } from "../../platform/database/topics";

/** The topics of a response that holds season stats. */
export function listStatsTopics(sport: Sport): Topic[] {
  return [`stats:${sport}`, ...listSeasonTopics(sport)];
}

/** A team's totals and coverage, which are empty before its first final. */
export async function loadTeamTotals(database: Database, scope: SportSeason, teamId: string) {
  const row = await database
    .selectFrom("teamStats")
    .select(["batting", "pitching", "fielding", "coverage"])
    .where((builder) => builder.and({ ...scope, teamId }))
    .executeTakeFirst();
  return row ?? { ...calculateTeamTotals([], scope.sport), coverage: calculateCoverage([]) };
}

interface TopPlayer {
  stat: LeaderStat;
  playerId: string;
  name: string;
  teamId: string;
  line: SeasonLine;
}

interface TopPlayersQuery {
  stats: LeaderStat[];
  teamIds: string[];
  limit: number;
}

/** Up to this many teams, sorting their rows is faster than searching the national index for them. */
const MAX_TEAM_COUNT_FOR_SORT = 40;

function selectTopValues(
  { sport, season }: SportSeason,
  { stats, teamIds, limit }: TopPlayersQuery,
) {
  if (teamIds.length <= MAX_TEAM_COUNT_FOR_SORT) {
    return sql`
      select stat, player_id, team_id from (
        select stat, player_id, team_id, rank() over (partition by stat order by sort_value desc)
        from leader_values
        where season = ${season} and team_id = any(${teamIds}) and stat = any(${stats})
      ) ranked
      where rank <= ${limit}
    `;
  }
  return sql`
    select top.* from unnest(${stats}::text[]) requested, lateral (
      select stat, player_id, team_id from leader_values
      where (sport, season, stat) = (${sport}, ${season}, requested)
        and team_id = any(${teamIds})
      order by sort_value desc
      fetch first ${sql.lit(limit)} rows with ties
    ) top
  `;
}

/** In each of `stats`, the first `limit` players of `teamIds` and those who tie the last of them. */
export async function listTopPlayers(
  database: Database,
  scope: SportSeason,
  query: TopPlayersQuery,
): Promise<TopPlayer[]> {
  const { rows } = await sql<TopPlayer>`
    select top.*,
      (select name from players where id = top.player_id),
      (
        select case when top.stat like 'batting.%' then batting else pitching end as line
        from season_stats
        where (player_id, season, team_id) = (top.player_id, ${scope.season}, top.team_id)
      )
    from (${selectTopValues(scope, query)}) top
    order by player_id
  `.execute(database);
  return rows;
}

interface RankedPlayer {
  playerId: string;
  teamId: string;
  nationalTeamIds: string[];
  conferenceTeamIds: string[];
}

/** Empty unless `nationalTeamIds` has `teamId`. Without `conferenceTeamIds`, conference ranks are null. */
export async function listPlayerRanks(
  database: Database,
  { sport, season }: SportSeason,
  { playerId, teamId, nationalTeamIds, conferenceTeamIds }: RankedPlayer,
): Promise<PlayerRank[]> {
  if (!nationalTeamIds.includes(teamId)) return [];
  // `width_bucket` counts the elements of a sorted array that are not greater than a value.
  const { rows } = await sql<PlayerRank>`
    select own.stat, ranks.*
    from leader_values own, lateral (
      select
        1 + sum(ahead_count)::integer as national_rank,
        1 + sum(ahead_count) filter (where team_id = any(${conferenceTeamIds}))::integer
          as conference_rank,
        100 * sum(width_bucket(sort_value, qualified_values))::integer
          / nullif(sum(cardinality(qualified_values))::integer, 0) as percentile
      from stat_distributions, lateral (
        select cardinality(ranked_values) - width_bucket(sort_value, ranked_values) as ahead_count
      ) team
      where (sport, season, stat) = (${sport}, ${season}, own.stat)
        and team_id in (select unnest(${nationalTeamIds}::text[]))
    ) ranks
    where (player_id, season, team_id) = (${playerId}, ${season}, ${teamId})
    order by array_position(${LEADER_STATS}::text[], stat)
  `.execute(database);
  return rows;
}
