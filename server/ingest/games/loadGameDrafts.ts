import { compact } from "es-toolkit";
import { sql, type RawBuilder } from "kysely";

import { buildGameSourceKey } from "@chalkline/core/games/updates/sourceLinks";
import type {
  ResolvedUpdate,
  SourceLink,
  TrackedGame,
} from "@chalkline/core/games/updates/trackedGame";

import { serializeRows } from "../../platform/database/bulkWrites";
import type { Database } from "../../platform/database/schema";
import { readGameFields } from "./gameRows";
import type { GameRow } from "./tables";

/** A game that a batch changes in memory before it writes the differences. */
export interface GameDraft extends TrackedGame {
  id: string;
  /** What the database holds, or `null` for a new game. */
  stored: ({ row: GameRow } & TrackedGame) | null;
  /** The `updatedAt` of the last update that the batch applied. */
  sourceUpdatedAt?: string;
  /** Another source's record of this game on its new date. This record is deleted in its favor. */
  replacement?: GameDraft;
}

/** Selects every source's ids for a row of `games`. */
const SOURCE_LINKS = sql<SourceLink[]>`to_json(array(
  select json_build_object(
    'sourceKey', source, 'sourceId', source_id, 'season', season, 'isDuplicate', is_duplicate
  )
  from game_source_ids where game_id = games.id
))`;

/** Loads and locks the rows of `games` that meet `condition`. */
export async function loadStoredGames(
  database: Database,
  condition: RawBuilder<unknown>,
): Promise<GameDraft[]> {
  const { rows } = await sql<GameRow & Omit<TrackedGame, "fields">>`
    select
      games.*,
      coalesce((select state from game_feed_states where game_id = games.id), '{}') as state,
      (select fields from game_corrections where game_id = games.id) as overrides,
      ${SOURCE_LINKS} as source_links
    from games
    where ${condition}
    order by id
    for no key update of games
  `.execute(database);

  return rows.map(({ state, overrides, sourceLinks, ...row }) => {
    const game = { fields: readGameFields(row), state, overrides, sourceLinks };
    return { id: row.id, ...game, stored: { row, ...game } };
  });
}

/** Selects the games, on any date, that a press-box file among `updates` may be a later version of. */
function selectResentGameIds(updates: ResolvedUpdate[]): RawBuilder<unknown> {
  const files = updates.flatMap(({ homeId, awayId, scoresheet }) =>
    scoresheet ? { homeId, awayId, keys: compact(Object.values(scoresheet)) } : [],
  );
  return sql`
    select unnest(array(
      select id from games
      where least(home_id, away_id) = least(file.home_id, file.away_id)
        and greatest(home_id, away_id) = greatest(file.home_id, file.away_id)
        and (status in ('live', 'postponed') or file.keys && array(
          select value from game_feed_states, jsonb_each_text(state -> 'scoresheet')
          where game_id = games.id
        ))
    ))
    from json_to_recordset(${serializeRows(files)}) as file (home_id text, away_id text, keys text[])
  `;
}

/**
 * Loads and locks every game that `updates` may describe or renumber: the games that they address
 * by id, and all games between the same teams on the old and the new dates.
 */
export function loadGameDrafts(
  database: Database,
  updates: ResolvedUpdate[],
): Promise<GameDraft[]> {
  const gameIds = sql`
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
          ${updates.map((update) => buildGameSourceKey(update.source))}::text[],
          ${updates.map((update) => update.sourceId ?? null)}::text[]
        )
      )
      union all
      select game_id from game_feed_states
      where state -> 'movedFrom' ->> 'date' = any(${updates.map((update) => update.date)})
      union all
      ${selectResentGameIds(updates)}
    ),
    matchups as (
      select * from reported
      union
      select date, home_id, away_id from games where id = any(array(select id from addressed))
    )
    select unnest(array(
      select id from games
      where date = matchups.date
        and least(home_id, away_id) = least(matchups.home_id, matchups.away_id)
        and greatest(home_id, away_id) = greatest(matchups.home_id, matchups.away_id)
    ))
    from matchups
  `;
  return loadStoredGames(database, sql`id = any(array(${gameIds}))`);
}
