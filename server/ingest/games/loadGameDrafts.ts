import { sql } from "kysely";

import { buildSourceKey } from "@chalkline/core/games/updates/sourceLinks";
import type {
  ResolvedUpdate,
  SourceLink,
  TrackedGame,
} from "@chalkline/core/games/updates/trackedGame";

import type { Database } from "../../platform/database/schema";
import { readGameFields } from "./gameRows";
import type { GameRow } from "./tables";

/** A game that a batch changes in memory before it writes the differences. */
export interface GameDraft extends TrackedGame {
  id: string;
  /** What the database holds, or `null` for a new game. */
  stored: ({ row: GameRow } & Omit<TrackedGame, "heldFields">) | null;
  /** The `updatedAt` of the last update that the batch applied. */
  sourceUpdatedAt?: string;
  /** Another source's record of this game on its new date. This record is deleted in its favor. */
  replacement?: GameDraft;
}

/** Selects every source's ids for a row of `games`. */
export const SOURCE_LINKS = sql<SourceLink[]>`to_json(array(
  select json_build_object(
    'sourceKey', source, 'sourceId', source_id, 'season', season, 'isDuplicate', is_duplicate
  )
  from game_source_ids where game_id = games.id
))`;

/**
 * Loads and locks every game that `updates` may describe or renumber: the games that they address
 * by id, and all games between the same teams on the old and the new dates.
 */
export async function loadGameDrafts(
  database: Database,
  updates: ResolvedUpdate[],
): Promise<GameDraft[]> {
  const { rows } = await sql<GameRow & Omit<TrackedGame, "fields">>`
    with reported (date, home_id, away_id) as (
      select * from unnest(
        ${updates.map((update) => update.date)}::date[],
        ${updates.map((update) => update.homeId)}::text[],
        ${updates.map((update) => update.awayId)}::text[]
      )
    ),
    addressed (id) as (
      select unnest(${updates.flatMap((update) => update.gameId ?? [])}::text[])
      union all
      select game_id from game_source_ids
      where (source, source_id) in (
        select * from unnest(
          ${updates.map((update) => buildSourceKey(update.source))}::text[],
          ${updates.map((update) => update.sourceId ?? null)}::text[]
        )
      )
      union all
      select game_id from game_feed_states
      where state -> 'movedFrom' ->> 'date' = any(${updates.map((update) => update.date)})
    ),
    matchups as (
      select * from reported
      union
      select date, home_id, away_id from games where id = any(array(select id from addressed))
    )
    select
      games.*,
      coalesce((select state from game_feed_states where game_id = games.id), '{}') as state,
      (select fields from game_corrections where game_id = games.id) as held_fields,
      ${SOURCE_LINKS} as source_links
    from games
    where id = any(array(
      select unnest(array(
        select id from games
        where date = matchups.date
          and least(home_id, away_id) = least(matchups.home_id, matchups.away_id)
          and greatest(home_id, away_id) = greatest(matchups.home_id, matchups.away_id)
      ))
      from matchups
    ))
    order by id
    for no key update of games
  `.execute(database);

  return rows.map(({ state, heldFields, sourceLinks, ...row }) => {
    const fields = readGameFields(row);
    return {
      id: row.id,
      fields,
      state,
      heldFields,
      sourceLinks,
      stored: { row, fields, state, sourceLinks },
    };
  });
}
