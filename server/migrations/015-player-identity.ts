import { sql, type Kysely } from "kysely";

async function createTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table players add column name_origin text not null default 'source'
      check (name_origin in ('opponent', 'source', 'admin'));

    -- team_id is not unique, so that a game writer's insert never waits for a running check.
    create table roster_checks (
      id bigint primary key generated always as identity,
      team_id text not null references teams on delete cascade
    );
    insert into roster_checks (team_id) select distinct team_id from roster_entries;

    -- Without foreign keys: an id that a merge deletes is resolved through merged_players.
    create table distinct_players (
      first_id text collate "C" not null,
      second_id text collate "C" not null,
      primary key (first_id, second_id)
    );

    create table player_merges (
      id integer generated always as identity,
      duplicate_id text collate "C" primary key,
      kept_id text collate "C" not null,
      sport text not null,
      is_automatic boolean not null,
      merged_at timestamptz not null,
      snapshot jsonb not null
    );

    create table merged_roster_entries (
      duplicate_id text collate "C" not null references player_merges on delete cascade,
      player_id text collate "C" not null,
      season integer not null,
      team_id text not null references teams on delete cascade,
      number text,
      position text,
      class_year text
    );
    create index on merged_roster_entries (duplicate_id);

    create table merged_box_lines (
      duplicate_id text collate "C" not null references player_merges on delete cascade,
      game_id text collate "C" not null,
      type text not null
    );
    create index on merged_box_lines (duplicate_id);
    create index on merged_box_lines (game_id);

    create table moved_follows (
      target_type text not null,
      from_id text not null,
      user_id text not null references users on delete cascade,
      followed_both boolean not null,
      primary key (target_type, from_id, user_id)
    );
    create index on moved_follows (user_id);

    create table moved_claims (
      from_player_id text collate "C" not null,
      claim_id text not null references claims on delete cascade,
      primary key (from_player_id, claim_id)
    );

    create table poll_origins (
      sport text not null,
      date date not null,
      origin text not null check (origin in ('feed', 'import', 'admin')),
      primary key (sport, date)
    );
    -- An admin may have entered any stored poll, so none is left for the feed to replace.
    insert into poll_origins
    select distinct sport, date, 'import' from rankings where system = 'poll';
  `.execute(database);
}

/**
 * Copies the player ids of team keys, which were shared by all keys of one name, into a namespace
 * for each pair of key team and player team. Where a shared id put one player on two teams in a
 * season, it stays with the team whose box score was stored first.
 */
async function scopePlayerSourceIds(database: Kysely<unknown>): Promise<void> {
  await sql`
    with team_keys as (
      select distinct name, team_id, 'pushed:' || name as source
      from feed_keys where team_id is not null
    ),
    links as (
      select distinct on (source, sport, source_id, season)
        source, sport, source_id, player_id, team_id
      from player_source_ids
      join roster_entries entry using (player_id)
      where source in (select source from team_keys)
      order by source, sport, source_id, season, (
        select min(lpad(games.id, 20, '0'))
        from box_lines line join games on games.id = line.game_id
        where line.player_id = entry.player_id and games.season = entry.season
          and entry.team_id = case side when 'home' then home_id else away_id end
      ), team_id
    )
    insert into player_source_ids (source, sport, source_id, player_id)
    select concat_ws(':', 'team', team_keys.team_id, links.team_id, name), sport, source_id, player_id
    from links join team_keys using (source)
    where team_keys.team_id = links.team_id or not exists (
      select from team_keys own where own.source = links.source and own.team_id = links.team_id
    )
    on conflict do nothing
  `.execute(database);
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTables(database);
  await scopePlayerSourceIds(database);
}
