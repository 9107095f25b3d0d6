import assert from "node:assert";

import { groupBy, omitBy } from "es-toolkit";
import { sql, type Selectable } from "kysely";

import { insertMissingRows } from "../../platform/database/bulkWrites";
import type { EventHandler } from "../../platform/database/events";
import type { Database, Schema } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import type { GameTable } from "./deleteDuplicateGame";
import type { GameChange } from "./gameChange";
import { announceGameChanges } from "./publishGameChanges";

interface ArchivedRow {
  gameId?: string;
  playerId?: string | null;
  teamId?: string;
  type?: string;
}

/**
 * A game with every row about it that cannot be derived again. Archives are stored as JSON, so a
 * migration that renames or drops one of their columns must rewrite them too.
 */
export interface GameArchive {
  game: Selectable<Schema["games"]>;
  rows: { table: keyof Schema; values: ArchivedRow[] }[];
}

/**
 * Creates an `archivingGames` handler that archives the games' rows of `table`. List the columns
 * that hold a user id in `omittedColumns`, because account deletion cannot reach an archive.
 */
export function createGameRowArchiver<Table extends GameTable>(
  table: Table,
  omittedColumns: (keyof Schema[Table] & string)[] = [],
): EventHandler<"archivingGames"> {
  const omittedNames = new Set<string>(omittedColumns);
  return async ({ database }, archives) => {
    const { rows } = await sql<{ gameId: string }>`
      select * from ${sql.table(table)} where game_id = any(${archives.map(({ game }) => game.id)})
    `.execute(database);
    const rowsByGameId = groupBy(rows, (row) => row.gameId);
    for (const archive of archives) {
      const values = (rowsByGameId[archive.game.id] ?? []).map((row) =>
        omitBy(row, (_value, column) => omittedNames.has(column)),
      );
      archive.rows.push({ table, values });
    }
  };
}

/** Copies the games of `gameIds` that exist. It changes nothing. */
export async function archiveGames(
  transaction: WriteTransaction,
  gameIds: string[],
): Promise<GameArchive[]> {
  const games = await transaction.database
    .selectFrom("games")
    .selectAll()
    .where("id", "=", sql<string>`any(${gameIds})`)
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
  const archives = games.map((game): GameArchive => ({ game, rows: [] }));
  await transaction.emit("archivingGames", archives);
  return archives;
}

export async function archiveGame(
  transaction: WriteTransaction,
  gameId: string,
): Promise<GameArchive> {
  const [archive] = await archiveGames(transaction, [gameId]);
  assert(archive, `Game ${gameId} does not exist.`);
  return archive;
}

/** Inserts archived rows, giving those of a player who has since been merged to the kept player. */
export async function insertArchivedRows(
  database: Database,
  rows: GameArchive["rows"],
): Promise<void> {
  const playerIds = rows.flatMap(({ values }) => values.flatMap((row) => row.playerId ?? []));
  const merges = await database
    .selectFrom("mergedPlayers")
    .select(["duplicateId", "keptId"])
    .where("duplicateId", "=", sql<string>`any(${playerIds})`)
    .execute();
  const keptIds = new Map(merges.map(({ duplicateId, keptId }) => [duplicateId, keptId]));
  for (const { table, values } of rows) {
    const currentRows = values.map((row) =>
      row.playerId ? { ...row, playerId: keptIds.get(row.playerId) ?? row.playerId } : row,
    );
    await insertMissingRows(database, table, currentRows);
  }
}

/** Stores an archived game again under its id, and announces it as a new game. */
export async function insertArchivedGame(
  transaction: WriteTransaction,
  archive: GameArchive,
): Promise<void> {
  const updatedAt = new Date(Date.parse(archive.game.updatedAt) + 1).toISOString();
  const game = { ...archive.game, bracketNodeId: null, updatedAt };
  await insertMissingRows(transaction.database, "games", [game]);
  await insertArchivedRows(transaction.database, archive.rows);
  const change: GameChange = {
    previous: null,
    current: game,
    sourceKind: "correction",
    boxChanged: true,
    playsChanged: true,
  };
  await announceGameChanges(transaction, [change]);
}
