import { sql, type Kysely } from "kysely";

/** The jobs fill the new columns, and infer the labels that stored games lack. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table games
      add column host_bats_first boolean not null default false,
      add column day_order integer not null default 1,
      add column series json,
      add column pregame json;

    insert into recalculation_jobs (sport, season, team_ids, due_at)
    select sport, season, '{}', now() from games group by sport, season;
  `.execute(database);
}
