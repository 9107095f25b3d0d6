import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table roster_entries add column only_key_id integer;

    create table feed_key_teams (
      team_id text primary key references teams on delete cascade,
      key_id integer not null references feed_keys on delete cascade,
      created_at timestamptz not null
    );

    create table game_baselines (
      game_id text collate "C" not null references games on delete cascade,
      key_id integer not null references feed_keys on delete cascade,
      baseline jsonb not null,
      primary key (game_id, key_id)
    );

    alter table source_health add column failing_since timestamptz;
    update source_health set failing_since = last_error_at
    where last_error_at > coalesce(last_success_at, '-infinity');

    create table feed_incidents (
      key text primary key,
      source_key text not null,
      title text not null,
      detail text not null,
      recovery_title text not null,
      last_seen_at timestamptz not null,
      notified_at timestamptz
    );

    create table feed_notices (
      kind text primary key,
      sent_at timestamptz not null
    );

    -- Earlier releases recorded a game's sender only in its source ids, and only by name.
    update game_feed_states
    set state = state || jsonb_strip_nulls(jsonb_build_object(
      'keyIds', reported.key_ids,
      'hasOnlyKeys', nullif(
        state -> 'pulledUpdatedAt' is null and state -> 'importedRuns' is null and not exists (
          select from game_source_ids link
          where link.game_id = reported.game_id and not starts_with(link.source, 'pushed:')
        ),
        false
      )
    ))
    from (
      select game_id, jsonb_agg(distinct feed_keys.id) as key_ids
      from game_source_ids
      join games on games.id = game_id
      join feed_keys on source = 'pushed:' || feed_keys.name
        and (team_id is null or team_id in (home_id, away_id))
      group by game_id
    ) reported
    where game_feed_states.game_id = reported.game_id;
  `.execute(database);
}
