import { uniqBy } from "es-toolkit";

import { matchPlayer } from "@chalkline/core/players/matchPlayer";
import type { TeamMappingResult } from "@chalkline/core/schemas/corrections";

import { lockRecalculation } from "../../catalog/seasons/recalculationLock";
import type { TeamMapping } from "../../catalog/teams/events";
import { transferTeamIdentity } from "../../catalog/teams/transferTeamIdentity";
import { insertMissingRows } from "../../platform/database/bulkWrites";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { lockAllTeams } from "../../catalog/teams/teamLocks";
import { HttpError } from "../../platform/http/errors";
import { findMergeConflict, mergePlayers } from "./mergePlayers";
import { moveTeamGames } from "./moveTeamGames";
import { requireUnknownTeam } from "./unknownTeams";

function listRosterEntries(database: Database, teamId: string) {
  return database
    .selectFrom("rosterEntries")
    .innerJoin("players", "players.id", "playerId")
    .select(["playerId as player", "nameKey", "number", "season"])
    .where("teamId", "=", teamId)
    .execute();
}

/** Moves the players, and merges those whom a feed would have recognized under the right team name. */
async function moveRoster(transaction: WriteTransaction, { fromId, toId }: TeamMapping) {
  const { database } = transaction;
  const knownEntries = await listRosterEntries(database, toId);
  const movedEntries = await listRosterEntries(database, fromId);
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

  for (const entry of uniqBy(movedEntries, ({ player }) => player)) {
    const keptId = matchPlayer(knownEntries, entry);
    if (!keptId) continue;
    const merge = { keptId, duplicateId: entry.player };
    if (!(await findMergeConflict(database, merge))) await mergePlayers(transaction, merge);
  }
}

/** Makes the unknown team `fromId` a name of team `toId`, which receives everything that it had. */
export async function mapTeamName(
  transaction: WriteTransaction,
  mapping: TeamMapping,
): Promise<TeamMappingResult> {
  const { database } = transaction;
  const { fromId, toId } = mapping;
  await lockRecalculation(transaction);
  await lockAllTeams(transaction);
  const { sport } = await requireUnknownTeam(database, fromId);
  const target = await database
    .selectFrom("teams")
    .select("sport")
    .where("id", "=", toId)
    .executeTakeFirst();
  if (target?.sport !== sport || fromId === toId) {
    throw new HttpError(409, "mapping_refused", `Choose another ${sport} team.`);
  }

  await transferTeamIdentity(transaction, mapping);
  await moveRoster(transaction, mapping);
  const { gameIds, mergedGameCount } = await moveTeamGames(transaction, mapping);
  await transaction.emit("teamMerged", mapping);
  await database.deleteFrom("teams").where("id", "=", fromId).execute();

  await transaction.emit("participantsChanged", { gameIds });
  transaction.publish("all");
  return { movedGameCount: gameIds.length, mergedGameCount };
}
