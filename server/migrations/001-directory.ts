import { sql } from "kysely";

import { seedDirectory } from "../catalog/teams/seedDirectory";
import type { Database } from "../platform/database/schema";

export async function up(database: Database): Promise<void> {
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
