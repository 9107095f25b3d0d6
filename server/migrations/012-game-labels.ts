import { sql, type Kysely } from "kysely";

/** Before this migration an unreported `neutral` or `postseason` was stored as false. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create domain game_stage as text check (value in (
      'regular', 'exhibition', 'conference_tournament', 'regional', 'super_regional', 'world_series'
    ));

    alter table games
      add column network text,
      add column source_order integer,
      add column stage game_stage not null default 'regular',
      add column reported_stage game_stage,
      add column reported_neutral boolean,
      add column reported_conference_game boolean,
      add column reported_postseason boolean;

    update games set
      reported_neutral = nullif(neutral, false),
      reported_conference_game = conference_game,
      reported_postseason = nullif(postseason, false)
    where neutral or postseason or conference_game is not null;

    update games set reported_neutral = (fields ->> 'neutral')::boolean
    from game_corrections
    where game_id = games.id and fields ->> 'neutral' is not null;
  `.execute(database);
}
