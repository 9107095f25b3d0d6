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

    create table one_time_codes (
      id bigint primary key generated always as identity,
      address_hash text not null,
      purpose text not null check (purpose in ('sign_in', 'claim')),
      user_id text references users on delete cascade,
      code_hash text not null,
      status text not null check (status in ('sending', 'sent', 'used')),
      wrong_attempts integer not null default 0,
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on one_time_codes (address_hash);
    create index on one_time_codes (user_id);

    create table follows (
      user_id text not null references users on delete cascade,
      target_type text not null check (target_type in ('team', 'player')),
      target_id text not null,
      created_at timestamptz not null default now(),
      primary key (user_id, target_type, target_id)
    );
    create index on follows (target_type, target_id);

    create table feedback (
      id bigint primary key generated always as identity,
      user_id text references users on delete cascade,
      text text not null,
      status text not null default 'open' check (status in ('open', 'archived')),
      created_at timestamptz not null
    );
    create index on feedback (user_id);
    create index on feedback (status, id);
  `.execute(database);
}
