import { sql, type Kysely } from "kysely";

/** Gives each team's feed key its own namespace of game ids, which keys of one name used to share. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    insert into game_source_ids (source, sport, season, source_id, game_id, is_duplicate)
    select distinct
      'team:' || team_id || ':' || name, link.sport, link.season, source_id, game_id, is_duplicate
    from game_source_ids link
    join games on games.id = game_id
    join feed_keys on source = 'pushed:' || name and team_id in (home_id, away_id);

    delete from game_source_ids
    where source in (
      select 'pushed:' || name from feed_keys group by name having every(team_id is not null)
    );
  `.execute(database);
}
