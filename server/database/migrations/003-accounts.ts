import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id text primary key default gen_random_uuid()::text,
      email text not null unique,
      role text not null default 'fan' check (role in ('fan', 'admin')),
      theme text not null default 'system' check (theme in ('system', 'light', 'dark', 'cream')),
      created_at timestamptz not null default now()
    );

    create table sessions (
      token_hash text primary key,
      user_id text not null references users on delete cascade,
      last_used_at timestamptz not null
    );
    create index on sessions (user_id);

    create table follows (
      user_id text not null references users on delete cascade,
      target_type text not null check (target_type in ('team', 'player')),
      target_id text not null,
      created_at timestamptz not null default now(),
      primary key (user_id, target_type, target_id)
    );
    create index on follows (target_type, target_id);
  `.execute(database);
}
