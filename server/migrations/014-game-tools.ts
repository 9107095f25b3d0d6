import { sql, type Kysely } from "kysely";

async function createTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table voided_games (
      id text collate "C" primary key,
      sport text not null,
      date date not null,
      home_id text not null references teams,
      away_id text not null references teams,
      source_ids text[] not null,
      game json not null,
      state json not null,
      source_links json not null,
      rows json not null,
      voided_at timestamptz not null
    );
    create index on voided_games (date);
    create index on voided_games using gin (source_ids);

    -- No foreign key, so that a redirect survives while the kept game is voided.
    create table merged_games (
      removed_id text collate "C" primary key,
      kept_id text collate "C" not null
    );
    create index on merged_games (kept_id);

    create table team_mappings (
      from_id text primary key,
      to_id text not null,
      sport text not null,
      name text not null,
      moved_game_count integer not null,
      snapshot json not null,
      mapped_at timestamptz not null
    );

    alter table roster_entries
      add column only_game_id text collate "C" references games on delete set null;
    create index on roster_entries (only_game_id) where only_game_id is not null;

    -- correction_history names the author of every correction.
    alter table game_corrections drop column corrected_by;

    -- A voided game keeps its history.
    alter table correction_history
      drop constraint correction_history_game_id_fkey,
      add column action text
        check (action in ('corrected', 'released', 'added', 'voided', 'restored'));
    update correction_history set action = case when fields is null then 'released' else 'corrected' end;
    alter table correction_history alter column action set not null;
  `.execute(database);
}

/** Moves fall exhibitions, and games dated outside their season, to the season of their date. */
async function correctSeasons(database: Kysely<unknown>): Promise<void> {
  await sql`
    with dated as (
      select id, season as previous_season, extract(year from date)::integer as year,
        extract(month from date) >= 7 as is_fall,
        extract(month from date) >= 7 and not postseason as is_exhibition
      from games
    ),
    moved as (
      update games set
        season = year + is_exhibition::integer,
        stage = case when is_exhibition then 'exhibition' else stage end,
        updated_at = updated_at + interval '1 millisecond'
      from dated
      where dated.id = games.id
        and (is_exhibition or previous_season not in (year, year + is_fall::integer))
      returning games.id, sport, season, previous_season, home_id, away_id
    ),
    copied_entries as (
      insert into roster_entries (player_id, season, team_id, number, position, class_year)
      select player_id, moved.season, team_id, entry.number, entry.position, class_year
      from moved
      join box_lines on game_id = moved.id
      join roster_entries entry using (player_id)
      where entry.season = previous_season and team_id in (home_id, away_id)
      on conflict do nothing
    )
    insert into recalculation_jobs (sport, season, team_ids, due_at)
    select sport, changed_season, array_agg(distinct team_id), now()
    from moved,
      unnest(array[season, previous_season]) as changed_season,
      unnest(array[home_id, away_id]) as team_id
    group by sport, changed_season
  `.execute(database);
}

async function reviseCorrectedGames(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A game that an admin made final kept the inning in which its feed had stopped.
    update games set inning = null, half = null, updated_at = updated_at + interval '1 millisecond'
    from game_feed_states
    where game_id = games.id and status = 'final' and inning < scheduled_innings
      and state ->> 'pushedStatus' is distinct from 'final'
      and games.id in (select game_id from correction_history where fields ->> 'status' = 'final');

    -- What the sources reported for an overridden label was not kept.
    update game_feed_states set state = state || jsonb_build_object('sourceLabels', (
      select coalesce(jsonb_object_agg(name, null::text), '{}')
      from jsonb_object_keys(fields) as name where name in ('neutral', 'conferenceGame')
    ))
    from game_corrections
    where game_corrections.game_id = game_feed_states.game_id;
  `.execute(database);
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await createTables(database);
  await correctSeasons(database);
  await reviseCorrectedGames(database);
}
