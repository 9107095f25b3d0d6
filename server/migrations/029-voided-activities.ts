import { sql, type Kysely } from "kysely";

/** A live activity outlasts its voided game, until the push that ends it has been sent. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table live_activities drop constraint live_activities_game_id_fkey
  `.execute(database);
}
