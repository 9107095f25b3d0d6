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
  `.execute(database);
}
