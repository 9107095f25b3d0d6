import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table puller_lease (
      is_singleton boolean primary key default true check (is_singleton),
      holder_id text not null,
      expires_at timestamptz not null
    );

    create table pulled_games (
      source_id text primary key,
      game_id text collate "C" not null references games on delete cascade,
      scoreboard_update jsonb not null,
      is_applied boolean not null,
      changed_at timestamptz not null,
      details_due_at timestamptz,
      details_read_at timestamptz,
      failure_count integer not null default 0,
      watched_until timestamptz
    );
    create index on pulled_games (game_id);
    create index on pulled_games (details_due_at) where details_due_at is not null;

    create table pulled_teams (
      team_id text not null references teams on delete cascade,
      source_slug text not null,
      primary key (team_id, source_slug)
    );

    create table logos (
      source_slug text primary key,
      png bytea not null,
      small_png bytea not null
    );
  `.execute(database);
}
