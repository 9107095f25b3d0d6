import { uniq } from "es-toolkit";
import { sql } from "kysely";

import { getTeamSport } from "@chalkline/core/games/sports";
import { chooseName } from "@chalkline/core/players/chooseName";
import { findTwoTeamSeason } from "@chalkline/core/players/twoTeamSeason";
import type { MergeRequest, PlayerMerge } from "@chalkline/core/schemas/playerAdmin";

import { storeAliases } from "../../catalog/players/playerAliases";
import { lockPlayerClaims } from "../../catalog/players/playerLock";
import { setPlayerName } from "../../catalog/players/playerRenames";
import { replaceId } from "../../platform/database/replaceId";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { recordMerge } from "./mergeHistory";
import { loadPlayerPage, publishMovedLines, type PlayerPage } from "./playerPages";

/** Returns why the two pages cannot be one player, or null if they can. */
async function findMergeConflict(
  database: Database,
  kept: PlayerPage,
  duplicate: PlayerPage,
): Promise<string | null> {
  if (kept.id === duplicate.id) return "Choose two different pages.";
  const entries = [...kept.entries, ...duplicate.entries];
  if (uniq(entries.map(({ teamId }) => getTeamSport(teamId))).length > 1) {
    return "These pages belong to different sports.";
  }
  if (kept.verified && duplicate.verified) {
    return "Both pages are verified, by different accounts. Revoke one claim first.";
  }
  const selectLines = (playerId: string) =>
    database.selectFrom("boxLines").select(["gameId", "type"]).where("playerId", "=", playerId);
  const sharedLine = await selectLines(kept.id)
    .intersect(selectLines(duplicate.id))
    .executeTakeFirst();
  return sharedLine ? "Both have a line in the same box score, so they are two players." : null;
}

/** Makes the duplicate's id, source ids and spellings lead to the kept player. */
async function moveIdentity(database: Database, { keptId, duplicateId }: PlayerMerge) {
  const ids = { fromId: duplicateId, toId: keptId };
  await replaceId(database, "playerSourceIds", "playerId", ids);
  await replaceId(database, "playerAliases", "playerId", ids);
  await storeAliases(database, duplicateId, keptId);
  await replaceId(database, "mergedPlayers", "keptId", ids);
  await database.insertInto("mergedPlayers").values({ keptId, duplicateId }).execute();
}

/** Where both pages are on one roster, the duplicate's entry only fills the gaps. */
async function moveRosterEntries(database: Database, { keptId, duplicateId }: PlayerMerge) {
  await sql`
    insert into roster_entries as kept
      (player_id, season, team_id, number, position, class_year, only_key_id)
    select ${keptId}, season, team_id, number, position, class_year, only_key_id
    from roster_entries where player_id = ${duplicateId}
    on conflict (player_id, season, team_id) do update set
      number = coalesce(kept.number, excluded.number),
      position = coalesce(kept.position, excluded.position),
      class_year = coalesce(kept.class_year, excluded.class_year),
      only_game_id = null,
      only_key_id = case when kept.only_key_id = excluded.only_key_id then kept.only_key_id end
  `.execute(database);
}

/**
 * Moves everything of player `duplicateId` to `keptId`, and deletes the duplicate. An automatic
 * merge also combines their names. Returns null, or the reason why nothing was merged. The caller
 * holds `lockGameWrites`.
 */
export async function mergePlayers(
  transaction: WriteTransaction,
  { allowTwoTeams, ...merge }: MergeRequest,
  { isAutomatic }: { isAutomatic: boolean },
): Promise<string | null> {
  const { database } = transaction;
  await lockPlayerClaims(database, merge.keptId);
  await lockPlayerClaims(database, merge.duplicateId);
  const kept = await loadPlayerPage(database, merge.keptId);
  const duplicate = await loadPlayerPage(database, merge.duplicateId);
  const conflict = await findMergeConflict(database, kept, duplicate);
  if (conflict) return conflict;
  const twoTeamSeason = findTwoTeamSeason(kept.entries, duplicate.entries);
  if (twoTeamSeason && !allowTwoTeams) {
    return `These players were on different teams in ${twoTeamSeason}, so they are probably two people.`;
  }

  const mergedName = isAutomatic ? chooseName(kept, duplicate) : kept;
  await recordMerge(transaction, { kept, duplicate, mergedName: mergedName.name, isAutomatic });
  await moveIdentity(database, merge);
  await moveRosterEntries(database, merge);
  await transaction.emit("playerMerged", merge);
  await database.deleteFrom("players").where("id", "=", duplicate.id).execute();
  await setPlayerName(transaction, kept, mergedName);
  await publishMovedLines(transaction, [kept, duplicate]);
  return null;
}
