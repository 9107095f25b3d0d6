import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table job_attempts (
      queue text not null,
      key text collate "C" not null,
      attempt_count integer not null,
      retry_at timestamptz not null,
      last_error text,
      primary key (queue, key)
    );
  `.execute(database);
}
