import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table claims (
      id text primary key default gen_random_uuid()::text,
      user_id text not null references users on delete cascade,
      player_id text collate "C" not null references players,
      school_email text not null,
      status text not null check (status in ('code_sent', 'pending', 'approved', 'rejected')),
      reason text,
      updated_at timestamptz not null
    );
    create index on claims (user_id);
    create unique index claims_one_open_per_user on claims (user_id) where status <> 'rejected';
    create unique index claims_one_approved_per_player on claims (player_id) where status = 'approved';
  `.execute(database);
}
