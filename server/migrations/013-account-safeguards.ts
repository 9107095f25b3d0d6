import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table one_time_codes add backup_code_hash text, add mailbox_hash text;
    create index on one_time_codes (mailbox_hash, created_at);

    create table wrong_guesses (
      address_hash text not null,
      client_hash text not null,
      created_at timestamptz not null
    );
    create index on wrong_guesses (address_hash);

    create table session_tombstones (digest text primary key, created_at timestamptz not null);

    -- The app's state migration gives the same revision to the follows that a device has stored.
    alter table follows add revision text not null default 'initial';
    alter table follows alter revision set default gen_random_uuid()::text;

    alter table feedback add idempotency_key text unique;
    alter table articles add idempotency_key text unique, drop summary;

    alter table announced_events add created_at timestamptz not null default now();
    create index on announced_events (created_at);
  `.execute(database);
}
