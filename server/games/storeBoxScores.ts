import { groupBy, isEqual } from "es-toolkit";
import { sql } from "kysely";

import { addStats, normalizeBoxLine, selectReplacedLines } from "@chalkline/core/feed/mergeDetails";
import { swapSide } from "@chalkline/core/feed/swapSides";
import type { Side } from "@chalkline/core/schemas/games";

import type { Database } from "../database/schema";
import type { WriteTransaction } from "../database/transaction";
import { upsertRows } from "./bulkWrites";
import type { AcceptedUpdate } from "./gameBatch";
import { PlayerRegistry, type Roster } from "./playerRegistry";
import type { BoxLineRow } from "./tables";

/** A box line whose player may not have an id yet. */
type LineDraft = Omit<BoxLineRow, "playerId"> & { player: { id: string } };

/** Pinch hitter and pinch runner are roles in one game, not positions on a roster. */
const SUBSTITUTE_ROLES = /^(P[HR](\/|$))+/i;

function getRoster({ game, update }: AcceptedUpdate, side: Side): Roster {
  return { teamId: side === "home" ? update.homeId : update.awayId, season: game.fields.season };
}

function buildLineKey({ gameId, playerId, type }: BoxLineRow): string {
  return `${gameId} ${playerId} ${type}`;
}

function mergeLines(
  stored: LineDraft[],
  accepted: AcceptedUpdate,
  registry: PlayerRegistry,
): LineDraft[] {
  const { game, update, precedence, swapsSides } = accepted;
  for (const reference of update.roster ?? []) {
    registry.registerPlayer(getRoster(accepted, reference.side), reference, "roster");
  }
  const lines = swapsSides ? stored.map(swapSide) : stored;
  if (!update.box) return lines;

  const incoming = update.box.map(normalizeBoxLine);
  const isReplaced = selectReplacedLines(lines, incoming, precedence);
  const lineCounts = new Map<string, number>();
  const newLines = incoming.filter(isReplaced).map((line): LineDraft => {
    const { type, side, stats } = line;
    const lineIndex = lineCounts.get(side + type) ?? 0;
    lineCounts.set(side + type, lineIndex + 1);
    const description = { ...line, position: line.position?.replace(SUBSTITUTE_ROLES, "") };
    return {
      gameId: game.id,
      player: registry.registerPlayer(getRoster(accepted, side), description, "box"),
      type,
      side,
      lineIndex,
      number: line.number || null,
      position: line.position || null,
      starter: line.starter ?? null,
      decision: line.type === "pitch" ? (line.decision ?? null) : null,
      stats,
    };
  });
  return [...lines.filter((line) => !isReplaced(line)), ...newLines];
}

/** A player has one line of each type: a repeated line counts once, and a second stint is added. */
function buildRows(lines: LineDraft[]): Map<string, BoxLineRow> {
  const rows = new Map<string, BoxLineRow>();
  for (const { player, ...line } of lines) {
    const row = { ...line, playerId: player.id };
    const firstRow = rows.get(buildLineKey(row));
    if (!firstRow) {
      rows.set(buildLineKey(row), row);
    } else if (!isEqual(firstRow.stats, row.stats)) {
      firstRow.stats = addStats(firstRow.stats, row.stats);
      firstRow.decision ??= row.decision;
    }
  }
  return rows;
}

async function deleteLines(database: Database, rows: BoxLineRow[]): Promise<void> {
  if (rows.length === 0) return;
  await sql`
    delete from box_lines
    where (game_id, player_id, type) in (
      select * from unnest(
        ${rows.map((row) => row.gameId)}::text[],
        ${rows.map((row) => row.playerId)}::text[],
        ${rows.map((row) => row.type)}::text[]
      )
    )
  `.execute(database);
}

/** Stores the rosters and box scores of `acceptedUpdates`. Returns the ids of games whose box changed. */
export async function storeBoxScores(
  transaction: WriteTransaction,
  acceptedUpdates: AcceptedUpdate[],
  sourceKey: string,
): Promise<Set<string>> {
  const { database } = transaction;
  const updates = acceptedUpdates.filter(
    ({ update, swapsSides }) => update.box ?? update.roster ?? swapsSides,
  );
  if (updates.length === 0) return new Set();

  const registry = new PlayerRegistry(sourceKey);
  await registry.loadPlayers(
    database,
    updates.flatMap((accepted) => [getRoster(accepted, "home"), getRoster(accepted, "away")]),
    updates
      .flatMap(({ update }) => [...(update.box ?? []), ...(update.roster ?? [])])
      .flatMap((reference) => reference.playerSourceId ?? []),
  );
  const storedRows = await database
    .selectFrom("boxLines")
    .selectAll()
    .where("gameId", "=", sql<string>`any(${updates.map(({ game }) => game.id)})`)
    .execute();

  const storedLines = storedRows.map(({ playerId, ...line }): LineDraft => ({
    ...line,
    player: { id: playerId },
  }));
  const linesByGameId = groupBy(storedLines, (line) => line.gameId);
  for (const accepted of updates) {
    const gameId = accepted.game.id;
    linesByGameId[gameId] = mergeLines(linesByGameId[gameId] ?? [], accepted, registry);
  }
  await registry.storePlayers(transaction);

  const rowsByKey = buildRows(Object.values(linesByGameId).flat());
  const storedRowsByKey = new Map(storedRows.map((row) => [buildLineKey(row), row]));
  const removedRows = storedRows.filter((row) => !rowsByKey.has(buildLineKey(row)));
  const changedRows = [...rowsByKey.values()].filter(
    (row) => !isEqual(row, storedRowsByKey.get(buildLineKey(row))),
  );
  await deleteLines(database, removedRows);
  await upsertRows(database, "boxLines", ["gameId", "playerId", "type"], changedRows);

  const affectedRows = [...removedRows, ...changedRows];
  for (const row of affectedRows) transaction.publish(`player:${row.playerId}`);
  return new Set(affectedRows.map((row) => row.gameId));
}
