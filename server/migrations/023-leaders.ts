import { sql, type Kysely } from "kysely";

/** The jobs fill the new tables, and the strikeout rate of each stored season line. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table leader_values (
      sport text collate "C" not null,
      season integer not null,
      team_id text collate "C" not null references teams on delete cascade,
      player_id text collate "C" not null references players on delete cascade,
      stat text collate "C" not null,
      sort_value double precision not null,
      primary key (player_id, season, team_id, stat)
    );
    create index on leader_values (team_id, season);
    create index on leader_values (sport, season, stat, sort_value);

    create table stat_distributions (
      sport text collate "C" not null,
      season integer not null,
      stat text collate "C" not null,
      team_id text collate "C" not null references teams on delete cascade,
      ranked_values double precision[] not null,
      qualified_values double precision[] not null,
      primary key (sport, season, stat, team_id)
    );
    create index on stat_distributions (team_id, season);

    create table team_stats (
      sport text not null,
      season integer not null,
      team_id text not null references teams on delete cascade,
      batting jsonb not null,
      pitching jsonb not null,
      fielding jsonb not null,
      coverage jsonb not null,
      primary key (sport, season, team_id)
    );

    -- The scorebook jobs that migration 016 queued fill it.
    create table partial_boxes (
      game_id text collate "C" primary key references games on delete cascade
    );

    update season_stats set pitching = pitching || '{"SORate": null}';

    insert into recalculation_jobs (sport, season, team_ids, due_at)
    select sport, season, array_agg(distinct team_id), now()
    from games, unnest(array[home_id, away_id]) team_id
    where status = 'final'
    group by sport, season;
  `.execute(database);
}
