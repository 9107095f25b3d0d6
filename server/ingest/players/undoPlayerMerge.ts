import { uniq } from "es-toolkit";
import { sql } from "kysely";

import type { PlayerMerge } from "@chalkline/core/schemas/playerAdmin";
import { buildSearchKey } from "@chalkline/core/search/searchKey";

import { lockPlayerClaims } from "../../catalog/players/playerLock";
import { setPlayerName } from "../../catalog/players/playerRenames";
import { serializeRows, upsertRows } from "../../platform/database/bulkWrites";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import { createNotFoundError, HttpError } from "../../platform/http/errors";
import { lockGameWrites } from "../games/gameWriteLock";
import { loadPlayerPage, publishMovedLines } from "./playerPages";
import type { MergeSnapshot } from "./tables";

type RecordedMerge = PlayerMerge & { snapshot: MergeSnapshot };

async function loadRecordedMerge(database: Database, duplicateId: string): Promise<RecordedMerge> {
  const { keptName, ...merge } = await database
    .selectFrom("playerMerges")
    .leftJoin("players", "players.id", "keptId")
    .select(["keptId", "duplicateId", "snapshot", "players.name as keptName"])
    .where("duplicateId", "=", duplicateId)
    .executeTakeFirstOrThrow(() => createNotFoundError("merge"));
  if (keptName !== null) return merge;
  const message = `${merge.snapshot.mergedName} has since been merged into another page. Undo that merge first.`;
  throw new HttpError(409, "undo_rejected", message);
}

/** Selects the roster entries that `playerId` had before the merge. */
function selectFormerEntries({ duplicateId }: PlayerMerge, playerId: string) {
  return sql`(
    select * from merged_roster_entries
    where duplicate_id = ${duplicateId} and player_id = ${playerId}
  )`;
}

async function restoreIdentity(database: Database, merge: RecordedMerge): Promise<void> {
  const { keptId, duplicateId, snapshot } = merge;
  const nameKey = buildSearchKey(snapshot.duplicate.name);
  await database
    .insertInto("players")
    .values({ id: duplicateId, nameKey, ...snapshot.duplicate })
    .execute();

  const links = snapshot.links.map((link) => ({ ...link, playerId: duplicateId }));
  await upsertRows(database, "playerSourceIds", ["sourceId", "source", "sport"], links);
  await database.deleteFrom("mergedPlayers").where("duplicateId", "=", duplicateId).execute();
  const redirects = snapshot.redirectedIds.map((id) => ({ duplicateId: id, keptId: duplicateId }));
  await upsertRows(database, "mergedPlayers", ["duplicateId"], redirects);

  await sql`
    delete from player_aliases alias using ${selectFormerEntries(merge, duplicateId)} entry
    where alias.player_id = ${keptId} and alias.name_key = ${nameKey}
      and (alias.season, alias.number) is not distinct from (entry.season, entry.number)
  `.execute(database);
  await sql`
    update player_aliases alias set player_id = ${duplicateId}
    from json_populate_recordset(null::player_aliases, ${serializeRows(snapshot.aliases)}) former
    where alias.player_id = ${keptId} and alias.name_key = former.name_key
      and (alias.season, alias.number) is not distinct from (former.season, former.number)
  `.execute(database);
}

/**
 * Gives the duplicate its former lines, and the later ones whose team, season or number only it
 * had. Returns the ids of their games.
 */
async function restoreBoxLines(database: Database, merge: PlayerMerge): Promise<string[]> {
  const { keptId, duplicateId } = merge;
  const { rows } = await sql<{ gameId: string }>`
    update box_lines line set player_id = ${duplicateId}
    from games
    where games.id = line.game_id and line.player_id = ${keptId} and (
      (line.game_id, line.type) in (
        select game_id, type from merged_box_lines where duplicate_id = ${duplicateId}
      )
      or exists (
        select from ${selectFormerEntries(merge, duplicateId)} duplicate
        left join ${selectFormerEntries(merge, keptId)} kept using (team_id, season)
        where season = games.season
          and team_id = case line.side when 'home' then home_id else away_id end
          and (kept.player_id is null or (line.number = duplicate.number and line.number <> kept.number))
      )
    )
    returning line.game_id
  `.execute(database);
  return uniq(rows.map((row) => row.gameId));
}

/** Gives the duplicate its former lines in the games that are voided now. */
async function restoreVoidedBoxLines(database: Database, { keptId, duplicateId }: PlayerMerge) {
  const games = await database
    .selectFrom("voidedGames")
    .innerJoin("mergedBoxLines", "gameId", "voidedGames.id")
    .select(["id", "rows", sql<string[]>`array_agg(type)`.as("lineTypes")])
    .where("duplicateId", "=", duplicateId)
    .groupBy("id")
    .execute();
  for (const { id, rows, lineTypes } of games) {
    for (const line of rows.find(({ table }) => table === "boxLines")?.values ?? []) {
      const isFormerLine = line.playerId === keptId && lineTypes.some((type) => type === line.type);
      if (isFormerLine) line.playerId = duplicateId;
    }
    await database
      .updateTable("voidedGames")
      .set({ rows: JSON.stringify(rows) })
      .where("id", "=", id)
      .execute();
  }
}

async function restoreRosterEntries(database: Database, merge: PlayerMerge): Promise<void> {
  const { keptId, duplicateId } = merge;
  const duplicateEntries = selectFormerEntries(merge, duplicateId);
  const keptEntries = selectFormerEntries(merge, keptId);
  await sql`
    insert into roster_entries (player_id, season, team_id, number, position, class_year)
    select player_id, season, team_id, number, position, class_year from ${duplicateEntries} entry
    on conflict do nothing
  `.execute(database);
  await sql`
    delete from roster_entries where player_id = ${keptId} and (team_id, season) in (
      select team_id, season from ${duplicateEntries} entry
      except
      select team_id, season from ${keptEntries} entry
    )
  `.execute(database);

  const assignments = ["number", "position", "class_year"].map((name) => {
    const column = sql.id(name);
    return sql`${column} = case
      when kept.${column} is null then nullif(entry.${column}, duplicate.${column})
      else entry.${column}
    end`;
  });
  // Empties the gaps that the merge filled.
  await sql`
    update roster_entries entry set ${sql.join(assignments)}
    from ${keptEntries} kept join ${duplicateEntries} duplicate using (team_id, season)
    where (entry.player_id, entry.team_id, entry.season) = (${keptId}, kept.team_id, kept.season)
  `.execute(database);
}

/** Recreates player `duplicateId` with what its merge moved. Returns the merge that was undone. */
export async function undoPlayerMerge(
  transaction: WriteTransaction,
  duplicateId: string,
): Promise<PlayerMerge> {
  const { database } = transaction;
  await lockGameWrites(transaction);
  const merge = await loadRecordedMerge(database, duplicateId);
  const { keptId, snapshot } = merge;
  await lockPlayerClaims(database, keptId);
  const kept = await loadPlayerPage(database, keptId);

  await restoreIdentity(database, merge);
  const gameIds = await restoreBoxLines(database, merge);
  await restoreVoidedBoxLines(database, merge);
  await restoreRosterEntries(database, merge);
  if (kept.name === snapshot.mergedName && kept.nameOrigin !== "admin") {
    await setPlayerName(transaction, kept, snapshot.kept);
  }
  await database.deleteFrom("playerMerges").where("duplicateId", "=", duplicateId).execute();

  await transaction.emit("playerUnmerged", { keptId, duplicateId });
  await transaction.emit("participantsChanged", { gameIds });
  await publishMovedLines(transaction, [kept]);
  return { keptId, duplicateId };
}
