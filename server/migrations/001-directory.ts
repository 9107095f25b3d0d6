import { sql, type Kysely } from "kysely";

import { listTeams } from "./001-schools/listTeams";

/**
 * The 2025 conferences also stand in for earlier seasons. 2025 has rows of its own, so that
 * importing an earlier season's conferences does not carry them forward over it.
 */
async function seedDirectory(database: Kysely<unknown>): Promise<void> {
  const teamsJson = JSON.stringify(listTeams());
  const teams = sql`json_to_recordset(${teamsJson})
    as team (id text, sport text, conference_id text, conference_name text)`;
  await sql`
    insert into teams select * from json_populate_recordset(null::teams, ${teamsJson})
  `.execute(database);
  await sql`
    insert into conferences (id, sport, name)
    select distinct conference_id, sport, conference_name from ${teams}
    where conference_id is not null
  `.execute(database);
  await sql`
    insert into conference_memberships (team_id, from_season, conference_id)
    select id, season, conference_id from ${teams}, unnest(array[1900, 2025]) as season
  `.execute(database);
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table conferences (
      id text primary key,
      sport text not null check (sport in ('baseball', 'softball')),
      name text not null
    );

    create table teams (
      id text primary key,
      sport text not null check (sport in ('baseball', 'softball')),
      slug text not null,
      name text not null,
      short text not null,
      abbreviation text not null,
      nickname text,
      primary_color text,
      secondary_color text,
      edu_domain text,
      logo_url text,
      aliases text[] not null default '{}',
      division_one boolean not null
    );

    create table conference_memberships (
      team_id text not null references teams on delete cascade,
      from_season integer not null,
      conference_id text references conferences,
      primary key (team_id, from_season)
    );
  `.execute(database);
  await seedDirectory(database);
}
