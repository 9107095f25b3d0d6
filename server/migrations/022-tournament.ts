import { sql, type Kysely } from "kysely";

import { CAMPUS_CITIES } from "./022-tournament/campusCities";

/** The jobs fill `stakes`, and link the stored regional and super regional games to their nodes. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table games add column stakes json;

    create index games_tournament on games (sport, season, stage)
    where stage in ('conference_tournament', 'regional', 'super_regional', 'world_series');

    create table tournament_sites (
      sport text not null,
      season integer not null,
      stage game_stage not null check (stage in ('regional', 'super_regional')),
      team_ids text[] not null,
      seeds integer[] not null,
      has_openers boolean not null,
      national_seed integer,
      city text,
      host_id text references teams,
      winner_id text references teams,
      primary key (sport, season, stage, team_ids)
    );

    create table campus_cities (slug text primary key, city text not null);

    insert into recalculation_jobs (sport, season, team_ids, due_at)
    select sport, season, '{}', now() from games group by sport, season;
  `.execute(database);
  await sql`
    insert into campus_cities select * from json_each_text(${JSON.stringify(CAMPUS_CITIES)})
  `.execute(database);
}
