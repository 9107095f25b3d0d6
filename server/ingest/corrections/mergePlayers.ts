import { uniq } from "es-toolkit";
import { sql } from "kysely";

import type { PlayerMerge } from "@chalkline/core/schemas/corrections";
import { getTeamSport } from "@chalkline/core/games/sports";

import { lockPlayerClaims } from "../../catalog/players/playerLock";
import { transferPlayerIdentity } from "../../catalog/players/transferPlayerIdentity";
import { selectVerified } from "../../catalog/players/verification";
import { lockRecalculation } from "../../catalog/seasons/recalculationLock";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { lockAllTeams } from "../../catalog/teams/teamLocks";
import { createNotFoundError, HttpError } from "../../platform/http/errors";

function loadPlayerPage(database: Database, playerId: string) {
  return database
    .selectFrom("players")
    .select([
      selectVerified("players.id"),
      sql<string[]>`array(select team_id from roster_entries where player_id = players.id)`.as(
        "teamIds",
      ),
    ])
    .where("id", "=", playerId)
    .executeTakeFirstOrThrow(() => createNotFoundError("player"));
}

/** Returns why the two pages cannot be one player, or null if they can. */
export async function findMergeConflict(
  database: Database,
  { keptId, duplicateId }: PlayerMerge,
): Promise<string | null> {
  if (keptId === duplicateId) return "Choose two different pages.";
  const kept = await loadPlayerPage(database, keptId);
  const duplicate = await loadPlayerPage(database, duplicateId);
  if (uniq([...kept.teamIds, ...duplicate.teamIds].map(getTeamSport)).length > 1) {
    return "These pages belong to different sports.";
  }
  if (kept.verified && duplicate.verified) {
    return "Both pages are verified, by different accounts. Revoke one claim first.";
  }
  const selectLines = (playerId: string) =>
    database.selectFrom("boxLines").select(["gameId", "type"]).where("playerId", "=", playerId);
  const sharedLine = await selectLines(keptId)
    .intersect(selectLines(duplicateId))
    .executeTakeFirst();
  return sharedLine ? "Both have a line in the same box score, so they are two players." : null;
}

/** Where both pages are on one roster, the duplicate's entry only fills the gaps. */
async function moveRosterEntries(database: Database, { keptId, duplicateId }: PlayerMerge) {
  await sql`
    insert into roster_entries as kept (player_id, season, team_id, number, position, class_year)
    select ${keptId}, season, team_id, number, position, class_year
    from roster_entries where player_id = ${duplicateId}
    on conflict (player_id, season, team_id) do update set
      number = coalesce(kept.number, excluded.number),
      position = coalesce(kept.position, excluded.position),
      class_year = coalesce(kept.class_year, excluded.class_year)
  `.execute(database);
}

/** Redirects the duplicate's id, and the ids that were merged into it before, to the kept player. */
async function redirectIds(database: Database, { keptId, duplicateId }: PlayerMerge) {
  await database
    .updateTable("mergedPlayers")
    .set({ keptId })
    .where("keptId", "=", duplicateId)
    .execute();
  await database.insertInto("mergedPlayers").values({ keptId, duplicateId }).execute();
}

/** Moves everything of player `duplicateId` to `keptId`, and deletes the duplicate. */
export async function mergePlayers(
  transaction: WriteTransaction,
  merge: PlayerMerge,
): Promise<void> {
  const { database } = transaction;
  const { keptId, duplicateId } = merge;
  await lockRecalculation(transaction);
  await lockAllTeams(transaction);
  await lockPlayerClaims(database, keptId);
  await lockPlayerClaims(database, duplicateId);
  const conflict = await findMergeConflict(database, merge);
  if (conflict) throw new HttpError(409, "merge_refused", conflict);

  await transferPlayerIdentity(transaction, duplicateId, keptId);
  await moveRosterEntries(database, merge);
  await redirectIds(database, merge);
  await transaction.emit("playerMerged", merge);
  await database.deleteFrom("players").where("id", "=", duplicateId).execute();

  const { teamIds } = await loadPlayerPage(database, keptId);
  for (const sport of uniq(teamIds.map(getTeamSport))) {
    await transaction.emit("seasonChanged", { sport, teamIds: uniq(teamIds) });
  }
  transaction.publish("all");
}
