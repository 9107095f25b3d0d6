import { groupBy } from "es-toolkit";
import { sql } from "kysely";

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
