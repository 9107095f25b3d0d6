import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table recaps (
      game_id text collate "C" primary key references games on delete cascade,
      title text not null,
      body text not null,
      game_data_hash text not null,
      version integer not null default 1,
      published_at timestamptz not null,
      edited_at timestamptz,
      edited_by text references users on delete set null,
      needs_review boolean not null default false
    );
    create index on recaps (edited_by) where edited_by is not null;
  `.execute(database);
}
