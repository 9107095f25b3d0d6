import { sql, type Kysely } from "kysely";

/** The jobs fill the table. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table rpi_seasons (
      sport text not null,
      season integer not null,
      results json not null,
      primary key (sport, season)
    );

    insert into recalculation_jobs (sport, season, team_ids, due_at)
    select sport, season, '{}', now() from games group by sport, season;
  `.execute(database);
}
