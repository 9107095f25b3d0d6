import { sortBy, uniqBy } from "es-toolkit";

import { buildSearchKey } from "@chalkline/core/search/searchKey";

import { insertMissingRows, upsertRows } from "../../platform/database/bulkWrites";
import { assignIds } from "../../platform/database/ids";
import type { WriteTransaction } from "../../platform/database/transaction";
import type { EntryDraft, PlayerDraft } from "./playerDrafts";
import { publishPlayerRenames } from "./playerRenames";
import type { RosterEntry } from "./tables";

async function storeNames(transaction: WriteTransaction, players: PlayerDraft[]): Promise<void> {
  const changedPlayers = players.filter(
    ({ name, nameOrigin, stored }) => name !== stored?.name || nameOrigin !== stored.nameOrigin,
  );
  const rows = changedPlayers.map(({ id, name, nameOrigin }) => ({
    id,
    name,
    nameKey: buildSearchKey(name),
    nameOrigin,
  }));
  await upsertRows(transaction.database, "players", ["id"], rows);
  const renamedIds = changedPlayers
    .filter(({ name, stored }) => stored && name !== stored.name)
    .map((player) => player.id);
  await publishPlayerRenames(transaction, renamedIds);
}

function storeLinks({ database }: WriteTransaction, players: PlayerDraft[]): Promise<void> {
  const rows = players.flatMap(({ id, newLinks }) =>
    newLinks.map((link) => ({ playerId: id, ...link })),
  );
  // No team lock covers a source id, so every writer inserts them in the same order.
  return insertMissingRows(
    database,
    "playerSourceIds",
    sortBy(rows, ["source", "sport", "sourceId"]),
  );
}

function hasVisibleChange({ stored, number, position, classYear }: EntryDraft): boolean {
  return (
    number !== stored?.number || position !== stored.position || classYear !== stored.classYear
  );
}

function storeEntries(transaction: WriteTransaction, players: PlayerDraft[]): Promise<void> {
  const rows: RosterEntry[] = [];
  for (const { id: playerId, entries } of players) {
    for (const entry of entries) {
      const { teamId, season, number, position, classYear, onlyGameId, onlyKeyId, stored } = entry;
      if (hasVisibleChange(entry)) transaction.publish(`team:${teamId}`, `player:${playerId}`);
      else if (onlyGameId === stored?.onlyGameId && onlyKeyId === stored.onlyKeyId) continue;
      rows.push({ playerId, teamId, season, number, position, classYear, onlyGameId, onlyKeyId });
    }
  }
  return upsertRows(transaction.database, "rosterEntries", ["playerId", "season", "teamId"], rows);
}

/** Writes the new and changed parts of `players`, and gives the new players their ids. */
export async function storePlayerDrafts(
  transaction: WriteTransaction,
  players: PlayerDraft[],
): Promise<void> {
  const newPlayers = players.filter((player) => player.stored === null);
  await assignIds(transaction.database, "player_ids", newPlayers);
  await storeNames(transaction, players);
  await storeLinks(transaction, players);
  await storeEntries(transaction, players);

  const newEntries = players.flatMap(({ entries }) => entries.filter(({ stored }) => !stored));
  const rosters = uniqBy(newEntries, ({ teamId, season }) => `${teamId} ${season}`);
  if (rosters.length > 0) await transaction.emit("rosterEntriesAdded", rosters);
}
