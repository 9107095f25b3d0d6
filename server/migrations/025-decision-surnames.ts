import { sql, type Kysely } from "kysely";

/**
 * Stored, so that a scoreboard query runs no regular expression. The surname is the last word before
 * any suffix, with the particles that precede it.
 */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table game_decisions add column surname text not null generated always as (
      coalesce(
        substring(
          regexp_replace(name, '(,.*| +(jr|sr|ii|iii|iv)[.]?)$', '', 'i')
          from '(?i)(?:^| )((?:(?:da|de|del|della|der|di|du|la|le|los|mc|st[.]?|van|von) )*[^ ]+)$'
        ),
        name
      )
    ) stored
  `.execute(database);
}
