import { sql, type Kysely } from "kysely";

/** Skips the merge of `stats` where the plays add no figure, which is half the cost of most lines. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Each "limit" makes the planner look rows up by key instead of reading a whole table.
    create or replace view settled_lines as
    select line.*, (
      select decision from game_decisions
      where line.type = 'pitch' and game_id = line.game_id and player_id = line.player_id
      limit 1
    )
    from (
      select game_id, player_id, type, reported.side,
        coalesce(reported.starter, counted.starter) as starter,
        case
          when counted.stats::text <> '{}' then (counted.stats::jsonb || reported.stats::jsonb)::json
          else reported.stats
        end as stats,
        risp_stats
      from box_lines reported
      left join lateral (
        select starter, stats, risp_stats from counted_lines
        where (game_id, player_id, type) = (reported.game_id, reported.player_id, reported.type)
        limit 1
      ) counted on true
      union all
      select game_id, player_id, type, side, starter, stats, risp_stats
      from counted_lines counted
      where (
        select true from box_lines
        where (game_id, player_id, type) = (counted.game_id, counted.player_id, counted.type)
        limit 1
      ) is null
    ) line;
  `.execute(database);
}
