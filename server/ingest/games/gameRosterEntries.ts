import { groupBy } from "es-toolkit";
import { sql } from "kysely";

import { serializeRows } from "../../platform/database/bulkWrites";
import type { EventHandler } from "../../platform/database/events";
import type { Database } from "../../platform/database/schema";
import type { GameArchive } from "./gameArchives";

/**
 * Moves into each archive the roster entries that only its game has listed, such as the players of
 * a file that was uploaded under the wrong sport.
 */
export async function archiveRosterEntries(
  database: Database,
  archives: GameArchive[],
): Promise<void> {
  const gameIds = archives.map(({ game }) => game.id);
  const { rows } = await sql<{ onlyGameId: string; playerId: string; teamId: string }>`
    delete from roster_entries entry
    where only_game_id = any(${gameIds}) and not exists (
      select from box_lines join games on games.id = game_id
      where player_id = entry.player_id and season = entry.season and game_id <> only_game_id
    )
    returning *
  `.execute(database);
  const entriesByGameId = groupBy(rows, (row) => row.onlyGameId);
  for (const archive of archives) {
    archive.rows.push({ table: "rosterEntries", values: entriesByGameId[archive.game.id] ?? [] });
  }
}

/** Puts the players in a restored game's box score back on the rosters that they have left since. */
export async function addMissingRosterEntries(database: Database, gameId: string): Promise<void> {
  await sql`
    insert into roster_entries (player_id, season, team_id, number, only_game_id)
    select player_id, season, case side when 'home' then home_id else away_id end, number, game_id
    from box_lines join games on games.id = game_id
    where game_id = ${gameId}
    on conflict do nothing
  `.execute(database);
}

/** Puts the players of a game that changed season on the rosters of its new season. */
export const moveRosterEntries: EventHandler<"gamesChanged"> = async ({ database }, changes) => {
  const moves = changes.flatMap(({ previous, current: { id, season, homeId, awayId } }) =>
    previous && previous.season !== season
      ? { gameId: id, oldSeason: previous.season, newSeason: season, teamIds: [homeId, awayId] }
      : [],
  );
  if (moves.length === 0) return;
  await sql`
    with moves as (
      select * from json_to_recordset(${serializeRows(moves)})
        as (game_id text, old_season integer, new_season integer, team_ids text[])
    ),
    copied as (
      insert into roster_entries
        (player_id, season, team_id, number, position, class_year, only_game_id, only_key_id)
      select player_id, new_season, team_id, number, position, class_year, game_id, only_key_id
      from moves join roster_entries on season = old_season and team_id = any(team_ids)
      where only_game_id = game_id
        or player_id in (select player_id from box_lines where game_id = moves.game_id)
      on conflict do nothing
    )
    delete from roster_entries using moves where only_game_id = game_id and season = old_season
  `.execute(database);
};
