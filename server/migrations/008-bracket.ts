import { sql, type Kysely } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table bracket_openers (
      sport text not null,
      season integer not null,
      slot integer not null check (slot between 1 and 4),
      date date not null,
      home_id text not null references teams,
      away_id text not null references teams,
      primary key (sport, season, slot)
    );
  `.execute(database);
}
