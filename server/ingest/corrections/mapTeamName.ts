import type { TeamMappingResult } from "@chalkline/core/schemas/corrections";

import type { TeamMapping } from "../../catalog/teams/events";
import { transferTeamIdentity } from "../../catalog/teams/transferTeamIdentity";
import { insertMissingRows, upsertRows } from "../../platform/database/bulkWrites";
import type { WriteTransaction } from "../../platform/database/transaction";
import { HttpError } from "../../platform/http/errors";
import { lockForGameDeletion } from "../games/gameDeletionLock";
import { lockGameWrites } from "../games/gameWriteLock";
import { mergeRosterFragments } from "../players/mergeFragments";
import { moveTeamGames } from "./moveTeamGames";
import { loadTeamSnapshot } from "./teamMappingSnapshot";
import { requireUnknownTeam } from "./unknownTeams";

/** Moves the players, and merges those whom a feed would have recognized under the right team name. */
async function moveRoster(transaction: WriteTransaction, { fromId, toId }: TeamMapping) {
  const { database } = transaction;
  const movedRows = await database
    .deleteFrom("rosterEntries")
    .where("teamId", "=", fromId)
    .returningAll()
    .execute();
  await insertMissingRows(
    database,
    "rosterEntries",
    movedRows.map((row) => ({ ...row, teamId: toId })),
  );
  return mergeRosterFragments(transaction, toId);
}

/** Makes the unknown team `fromId` a name of team `toId`, which receives everything that it had. */
export async function mapTeamName(
  transaction: WriteTransaction,
  mapping: TeamMapping,
): Promise<TeamMappingResult> {
  const { database } = transaction;
  const { fromId, toId } = mapping;
  await lockGameWrites(transaction);
  await lockForGameDeletion(database);
  const { sport } = await requireUnknownTeam(database, fromId);
  const target = await database
    .selectFrom("teams")
    .select("sport")
    .where("id", "=", toId)
    .executeTakeFirst();
  if (target?.sport !== sport || fromId === toId) {
    throw new HttpError(409, "mapping_refused", `Choose another ${sport} team.`);
  }

  const teamSnapshot = await loadTeamSnapshot(database, mapping);
  await transferTeamIdentity(transaction, mapping);
  // Games move first, so that the archives of merged games name their players as they were.
  const { formerIds, currentIds, merges } = await moveTeamGames(transaction, mapping);
  const playerMerges = await moveRoster(transaction, mapping);
  await transaction.emit("teamMerged", mapping);
  await database.deleteFrom("teams").where("id", "=", fromId).execute();

  const row = {
    ...mapping,
    sport,
    name: teamSnapshot.team.name,
    movedGameCount: formerIds.length,
    snapshot: { ...teamSnapshot, gameIds: formerIds, gameMerges: merges, playerMerges },
    mappedAt: transaction.now.toISOString(),
  };
  await upsertRows(database, "teamMappings", ["fromId"], [row]);
  await transaction.emit("participantsChanged", { gameIds: currentIds });
  transaction.publish("all");
  return { movedGameCount: formerIds.length, mergedGameCount: merges.length };
}
