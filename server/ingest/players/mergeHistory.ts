import { pick } from "es-toolkit";
import { sql } from "kysely";

import { getTeamSport, type Sport } from "@chalkline/core/games/sports";
import type { MergeHistoryPage } from "@chalkline/core/schemas/playerAdmin";

import { selectPage } from "../../platform/database/pagination";
import type { Database } from "../../platform/database/schema";
import type { WriteTransaction } from "../../platform/database/transaction";
import type { PlayerPage } from "./playerPages";
import type { MergeSnapshot } from "./tables";

interface PlannedMerge {
  kept: PlayerPage;
  duplicate: PlayerPage;
  mergedName: string;
  isAutomatic: boolean;
}

async function buildSnapshot(
  database: Database,
  { kept, duplicate, mergedName }: PlannedMerge,
): Promise<MergeSnapshot> {
  const links = await database
    .selectFrom("playerSourceIds")
    .select(["source", "sport", "sourceId"])
    .where("playerId", "=", duplicate.id)
    .execute();
  const aliases = await database
    .selectFrom("playerAliases")
    .select(["season", "nameKey", "number"])
    .where("playerId", "=", duplicate.id)
    .execute();
  const redirects = await database
    .selectFrom("mergedPlayers")
    .select("duplicateId")
    .where("keptId", "=", duplicate.id)
    .execute();
  return {
    duplicate: pick(duplicate, ["name", "nameOrigin"]),
    kept: pick(kept, ["name", "nameOrigin"]),
    mergedName,
    links,
    aliases,
    redirectedIds: redirects.map((row) => row.duplicateId),
  };
}

/** Stores what `undoPlayerMerge` needs. Call it before the merge changes anything. */
export async function recordMerge(
  { database, now }: WriteTransaction,
  merge: PlannedMerge,
): Promise<void> {
  const { kept, duplicate, isAutomatic } = merge;
  const [entry] = [...kept.entries, ...duplicate.entries];
  await database
    .insertInto("playerMerges")
    .values({
      duplicateId: duplicate.id,
      keptId: kept.id,
      sport: getTeamSport(entry?.teamId ?? ""),
      isAutomatic,
      mergedAt: now.toISOString(),
      snapshot: JSON.stringify(await buildSnapshot(database, merge)),
    })
    .execute();
  await sql`
    insert into merged_roster_entries
      (duplicate_id, player_id, season, team_id, number, position, class_year)
    select ${duplicate.id}, player_id, season, team_id, number, position, class_year
    from roster_entries where player_id in (${kept.id}, ${duplicate.id})
  `.execute(database);
  await sql`
    insert into merged_box_lines (duplicate_id, game_id, type)
    select player_id, game_id, type from box_lines where player_id = ${duplicate.id}
  `.execute(database);
}

/** Lists a sport's merges, newest first. */
export async function listMerges(
  database: Database,
  { sport, offset }: { sport: Sport; offset: number },
): Promise<MergeHistoryPage> {
  const newestFirst = database
    .selectFrom("playerMerges")
    .select(["keptId", "duplicateId", "isAutomatic", "mergedAt"])
    .select([
      sql<string>`snapshot ->> 'mergedName'`.as("keptName"),
      sql<string>`snapshot -> 'duplicate' ->> 'name'`.as("duplicateName"),
      sql<string | null>`(
        select team_id from merged_roster_entries entry
        where entry.duplicate_id = player_merges.duplicate_id and player_id = entry.duplicate_id
        order by season desc limit 1
      )`.as("teamId"),
    ])
    .where("sport", "=", sport)
    .orderBy("id", "desc");
  const { rows, nextOffset } = await selectPage(newestFirst, offset);
  return { merges: rows, nextOffset };
}
