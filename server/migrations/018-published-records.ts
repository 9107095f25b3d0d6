import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table published_records (
      sport text not null,
      season integer not null,
      team_id text not null references teams on delete cascade,
      through_date date not null,
      rpi_rank integer not null,
      division_one jsonb not null,
      non_division_one jsonb not null,
      road jsonb,
      neutral jsonb,
      home jsonb,
      primary key (sport, season, team_id)
    );

    create table incomplete_rows (
      source_id text primary key,
      sport text not null,
      season integer not null,
      date date not null,
      missing text not null check (missing in ('opponent', 'score')),
      home_id text references teams on delete cascade,
      away_id text references teams on delete cascade,
      game_id text collate "C" references games on delete cascade
    );
    create index on incomplete_rows (sport, date);
    create index on incomplete_rows (game_id);

    create table read_health (
      kind text not null,
      sport text not null,
      last_success_at timestamptz,
      last_error_at timestamptz,
      last_error text,
      failing_since timestamptz,
      failure_count integer not null default 0,
      primary key (kind, sport)
    );
  `.execute(database);
}
