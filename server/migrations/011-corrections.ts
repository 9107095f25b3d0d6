import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table game_corrections add foreign key (corrected_by) references users on delete set null;

    create table correction_history (
      id integer primary key generated always as identity,
      game_id text collate "C" not null references games on delete cascade,
      fields jsonb,
      user_id text references users on delete set null,
      created_at timestamptz not null
    );
    create index on correction_history (game_id);

    create table merged_players (
      duplicate_id text collate "C" primary key,
      kept_id text collate "C" not null references players on delete cascade
    );

    create table confirmed_opponents (
      team_id text primary key references teams on delete cascade
    );
  `.execute(database);
}
