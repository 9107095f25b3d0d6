import { isEqual } from "es-toolkit";
import { sql } from "kysely";

import { hasOppositeSides, swapTeams } from "@chalkline/core/games/updates/swapSides";
import type { GameFields } from "@chalkline/core/games/updates/trackedGame";

import type { TeamMapping } from "../../catalog/teams/events";
import { loadTeamIndex } from "../../catalog/teams/teamIndex";
import { serializeRows } from "../../platform/database/bulkWrites";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { buildAdminUpdate } from "../games/adminUpdates";
import { insertArchivedGame, insertArchivedRows, type GameArchive } from "../games/gameArchives";
import { readGameFields } from "../games/gameRows";
import type { GameDraft } from "../games/loadGameDrafts";
import { FILLED_FIELDS } from "./mergeGames";
import { applyMappingUpdates, listTeamGames, replaceTeam } from "./moveTeamGames";
import type { ArchivedMerge, TeamMappingSnapshot } from "./teamMappingSnapshot";

const DETAIL_TABLES = ["boxLines", "gamePlays"] as const;

/** Gives the kept record its own box score and plays back, unless a source has sent newer ones. */
async function restoreDetails(database: Database, game: GameDraft, archive: GameArchive) {
  if (game.state.lineupDigest ?? game.state.playsDigest) return;
  for (const table of DETAIL_TABLES) {
    await database.deleteFrom(table).where("gameId", "=", game.id).execute();
    await insertArchivedRows(
      database,
      archive.rows.filter((rows) => rows.table === table),
    );
  }
}

async function restoreRemovedGame(transaction: WriteTransaction, removed: GameArchive) {
  const { database } = transaction;
  const links = removed.rows.find(({ table }) => table === "gameSourceIds")?.values ?? [];
  await sql`
    delete from game_source_ids where (source_id, source, sport, season) in (
      select source_id, source, sport, season
      from json_populate_recordset(null::game_source_ids, ${serializeRows(links)})
    )
  `.execute(database);
  await database.deleteFrom("mergedGames").where("removedId", "=", removed.game.id).execute();
  await insertArchivedGame(transaction, removed);
}

/** Returns `null` for each of `fields` that still has the value that a merge filled it with. */
function clearFilledFields(fields: GameFields, { kept, removed }: ArchivedMerge) {
  const keptFields = readGameFields(kept.game);
  const removedFields = readGameFields(removed.game);
  const filledFields = hasOppositeSides(keptFields, removedFields)
    ? swapTeams(removedFields)
    : removedFields;
  const names = FILLED_FIELDS.filter(
    (name) => keptFields[name] === null && isEqual(fields[name], filledFields[name]),
  );
  return Object.fromEntries(names.map((name) => [name, null]));
}

/**
 * Gives team `fromId` the games that a mapping took from it, and those that a source has created
 * under its name since. Returns the ids of every game that changed.
 */
export async function returnTeamGames(
  transaction: WriteTransaction,
  { fromId, toId }: TeamMapping,
  { gameIds, gameMerges }: TeamMappingSnapshot,
): Promise<string[]> {
  const { database, now } = transaction;
  const teamIndex = await loadTeamIndex(database);
  const isReturned = ({ id, fields, state }: GameDraft) =>
    gameIds.includes(id) ||
    (state.teamNames ?? []).some(
      (name) => teamIndex.findTeams(fields.sport, name)[0]?.id === fromId,
    );

  const updates = [];
  for (const game of await listTeamGames(database, toId)) {
    const merge = gameMerges.find(({ kept }) => kept.game.id === game.id);
    if (!merge && !isReturned(game)) continue;
    if (merge) await restoreDetails(database, game, merge.kept);
    const { id, fields } = isReturned(game)
      ? replaceTeam(game, { fromId: toId, toId: fromId })
      : game;
    updates.push({
      ...buildAdminUpdate(fields, now),
      ...(merge && clearFilledFields(fields, merge)),
      gameId: id,
    });
  }
  await applyMappingUpdates(transaction, updates);
  for (const { removed } of gameMerges) await restoreRemovedGame(transaction, removed);
  return updates.map((update) => update.gameId);
}
