import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table rankings (
      sport text not null,
      system text not null check (system in ('poll', 'power')),
      season integer not null,
      week integer not null,
      date date not null,
      team_id text not null references teams on delete cascade,
      rank integer not null,
      prev_rank integer,
      rating double precision,
      poll_name text,
      primary key (sport, system, season, date, team_id)
    );
    create index on rankings (team_id, season);

    create table standings (
      sport text not null,
      season integer not null,
      team_id text not null references teams on delete cascade,
      wins integer not null,
      losses integer not null,
      ties integer not null,
      conf_wins integer not null,
      conf_losses integer not null,
      conf_ties integer not null,
      conf_pct double precision not null,
      streak text not null,
      primary key (sport, season, team_id)
    );

    create table head_to_head (
      sport text not null,
      season integer not null,
      team_id text not null references teams on delete cascade,
      opponent_id text not null references teams on delete cascade,
      wins integer not null,
      losses integer not null,
      ties integer not null,
      primary key (sport, season, team_id, opponent_id)
    );

    create table season_stats (
      player_id text collate "C" not null references players on delete cascade,
      season integer not null,
      team_id text not null references teams on delete cascade,
      batting jsonb not null,
      pitching jsonb not null,
      fielding jsonb not null,
      primary key (player_id, season, team_id)
    );
    create index on season_stats (team_id, season);

    create table recalculation_jobs (
      id bigint generated always as identity primary key,
      sport text not null,
      season integer not null,
      team_ids text[] not null,
      due_at timestamptz not null
    );

    create index players_name_words on players using gin (to_tsvector('simple', name_key));
  `.execute(database);
}
