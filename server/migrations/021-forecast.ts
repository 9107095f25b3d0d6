import { sql, type Kysely } from "kysely";

/** The jobs fill the table, and add the forecast to each game's `pregame`. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table team_strengths (
      sport text not null,
      season integer not null,
      team_id text not null references teams on delete cascade,
      mean double precision not null,
      variance double precision not null,
      primary key (sport, season, team_id)
    );

    insert into recalculation_jobs (sport, season, team_ids, due_at)
    select sport, season, '{}', now() from games group by sport, season;
  `.execute(database);
}
