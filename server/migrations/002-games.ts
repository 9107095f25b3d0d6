import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create sequence player_ids;
    create table players (
      id text collate "C" primary key default nextval('player_ids')::text,
      name text not null,
      name_key text not null
    );

    create table roster_entries (
      player_id text collate "C" not null references players on delete cascade,
      season integer not null,
      team_id text not null references teams,
      number text,
      position text,
      class_year text,
      primary key (player_id, season, team_id)
    );
    create index on roster_entries (team_id, season);

    create sequence game_ids;
    create table games (
      id text collate "C" primary key default nextval('game_ids')::text,
      sport text not null check (sport in ('baseball', 'softball')),
      season integer not null,
      date date not null,
      start_time timestamptz,
      game_number integer not null,
      home_id text not null references teams,
      away_id text not null references teams check (away_id <> home_id),
      status text not null check (status in ('scheduled', 'live', 'final', 'postponed', 'cancelled')),
      status_note text,
      home_runs integer,
      away_runs integer,
      inning integer,
      half text check (half in ('top', 'bottom')),
      balls integer check (balls between 0 and 3),
      strikes integer check (strikes between 0 and 2),
      outs integer check (outs between 0 and 2),
      bases boolean[],
      scheduled_innings integer not null,
      neutral boolean not null,
      conference_game boolean,
      postseason boolean not null,
      bracket_node_id text,
      venue text,
      batter text,
      pitcher text,
      line_score jsonb,
      updated_at timestamptz not null,
      finalized_at timestamptz,
      check (status <> 'final' or (home_runs is not null and away_runs is not null))
    );
    create index on games (sport, date);
    create index on games (sport, season);
    create index on games (home_id, season);
    create index on games (away_id, season);
    create index on games (least(home_id, away_id), greatest(home_id, away_id), date);

    create table game_plays (
      game_id text collate "C" primary key references games on delete cascade,
      plays json not null
    );

    create table box_lines (
      game_id text collate "C" not null references games on delete cascade,
      player_id text collate "C" not null references players,
      type text not null check (type in ('bat', 'pitch', 'field')),
      side text not null check (side in ('home', 'away')),
      line_index integer not null,
      number text,
      position text,
      starter boolean,
      decision text check (decision in ('W', 'L', 'S')),
      -- Read only whole. As json, a line is half the size of jsonb and faster to write and read.
      stats json not null,
      primary key (game_id, player_id, type)
    );
    create index on box_lines (player_id);

    create table player_source_ids (
      source text collate "C" not null,
      sport text collate "C" not null,
      source_id text collate "C" not null,
      player_id text collate "C" not null references players on delete cascade,
      primary key (source_id, source, sport)
    );
    create index on player_source_ids (player_id);

    create table player_aliases (
      player_id text collate "C" not null references players on delete cascade,
      season integer not null,
      team_id text not null references teams on delete cascade,
      name_key text not null,
      number text
    );
    create index on player_aliases (team_id, season);

    create table game_source_ids (
      source text collate "C" not null,
      sport text collate "C" not null,
      season integer not null,
      source_id text collate "C" not null,
      game_id text collate "C" not null references games on delete cascade,
      is_duplicate boolean not null,
      primary key (source_id, source, sport, season)
    );
    create index on game_source_ids (game_id);

    create table game_feed_states (
      game_id text collate "C" primary key references games on delete cascade,
      state jsonb not null
    );
    create index on game_feed_states ((state -> 'movedFrom' ->> 'date'));

    create table game_corrections (
      game_id text collate "C" primary key references games on delete cascade,
      fields jsonb not null,
      corrected_by text,
      corrected_at timestamptz not null
    );

    create table feed_keys (
      id integer primary key generated always as identity,
      name text not null,
      key_hash text not null unique,
      team_id text references teams on delete cascade,
      created_at timestamptz not null,
      revoked_at timestamptz
    );

    create table source_health (
      kind text not null,
      name text not null,
      last_success_at timestamptz,
      last_error_at timestamptz,
      last_error text,
      error_count integer not null default 0,
      primary key (kind, name)
    );
  `.execute(database);
}
