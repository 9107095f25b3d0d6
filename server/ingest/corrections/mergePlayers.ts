import { uniq } from "es-toolkit";
import { sql } from "kysely";

import type { PlayerMerge } from "@chalkline/core/schemas/corrections";
import { getTeamSport } from "@chalkline/core/games/sports";

import { decideClaim } from "../../users/claims/decideClaim";
import { lockPlayerClaims } from "../../catalog/players/playerLock";
import { selectVerified } from "../../catalog/players/verification";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { transferPlayerIdentity } from "../games/identityTransfer";
import { lockAllTeams } from "../../catalog/teams/teamLocks";
import { createNotFoundError, HttpError } from "../../platform/http/errors";
import { queueRecapRewrites } from "../../derived/recaps/queues";
import { scheduleRecalculation } from "../../derived/recalculation/recalculationJobs";
import { lockRecalculation } from "../../derived/recalculation/recalculationWorker";
import { moveFollows } from "../../users/follows/moveFollows";

const MERGED_CLAIM_REASON = "This profile was merged with one that is already verified.";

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

async function moveClaims(transaction: WriteTransaction, { keptId, duplicateId }: PlayerMerge) {
  const claims = await transaction.database
    .updateTable("claims")
    .set({ playerId: keptId })
    .where("playerId", "in", [keptId, duplicateId])
    .returning(["id", "status"])
    .execute();
  if (!claims.some((claim) => claim.status === "approved")) return;
  for (const claim of claims.filter(({ status }) => status === "pending")) {
    await decideClaim(transaction, claim.id, "reject", MERGED_CLAIM_REASON);
  }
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
  await moveFollows(database, "player", duplicateId, keptId);
  await moveClaims(transaction, merge);
  await redirectIds(database, merge);
  const movedLines = await database
    .updateTable("boxLines")
    .set({ playerId: keptId })
    .where("playerId", "=", duplicateId)
    .returning("gameId")
    .execute();
  await database.deleteFrom("players").where("id", "=", duplicateId).execute();

  await queueRecapRewrites(transaction, uniq(movedLines.map((line) => line.gameId)));
  const { teamIds } = await loadPlayerPage(database, keptId);
  for (const sport of uniq(teamIds.map(getTeamSport))) {
    await scheduleRecalculation(transaction, { sport, teamIds: uniq(teamIds) });
  }
  transaction.publish("all");
}
