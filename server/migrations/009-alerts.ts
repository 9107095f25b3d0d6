import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table push_devices (
      session_token_hash text primary key references sessions (token_hash) on delete cascade,
      token text not null,
      platform text not null check (platform in ('ios', 'android', 'web')),
      created_at timestamptz not null
    );

    create table alert_subscriptions (
      user_id text not null references users on delete cascade,
      kind text not null,
      primary key (user_id, kind)
    );

    create table announced_events (
      game_id text collate "C" not null references games on delete cascade,
      event_key text not null,
      primary key (game_id, event_key)
    );

    create table alert_messages (
      id bigint generated always as identity primary key,
      user_id text not null references users on delete cascade,
      kind text not null,
      title text not null,
      body text not null,
      game_id text,
      player_id text,
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on alert_messages (user_id, id);
    create index on alert_messages (expires_at);

    create index on games (id) where status = 'live';
    create index on games (finalized_at);

    create table live_activities (
      token text primary key,
      game_id text collate "C" not null references games on delete cascade,
      appearance jsonb not null,
      sent_updated_at timestamptz,
      sent_run_count integer not null,
      created_at timestamptz not null
    );
    create index on live_activities (game_id);
    create index on live_activities (created_at);
  `.execute(database);
}
