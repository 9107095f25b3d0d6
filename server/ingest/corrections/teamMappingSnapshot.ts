import type { PlayerMerge } from "@chalkline/core/schemas/playerAdmin";

import type { TeamMapping } from "../../catalog/teams/events";
import type { TeamRow } from "../../catalog/teams/tables";
import type { Database } from "../../platform/database/schema";
import type { GameArchive } from "../games/gameArchives";

/** Two records of one game, as they were before they were merged. */
export interface ArchivedMerge {
  kept: GameArchive;
  removed: GameArchive;
}

/** What undoing a team mapping needs. */
export interface TeamMappingSnapshot {
  team: TeamRow;
  isConfirmed: boolean;
  feedKeyIds: number[];
  playerIds: string[];
  targetAliases: string[];
  targetPlayerIds: string[];
  gameIds: string[];
  gameMerges: ArchivedMerge[];
  playerMerges: PlayerMerge[];
}

/** Loads the part of a snapshot that is known before the mapping. */
export async function loadTeamSnapshot(database: Database, { fromId, toId }: TeamMapping) {
  const loadTeam = (teamId: string) =>
    database.selectFrom("teams").selectAll().where("id", "=", teamId).executeTakeFirstOrThrow();
  async function listPlayerIds(teamId: string) {
    const entries = await database
      .selectFrom("rosterEntries")
      .select("playerId")
      .distinct()
      .where("teamId", "=", teamId)
      .execute();
    return entries.map((entry) => entry.playerId);
  }
  const confirmation = await database
    .selectFrom("confirmedOpponents")
    .selectAll()
    .where("teamId", "=", fromId)
    .executeTakeFirst();
  const feedKeys = await database
    .selectFrom("feedKeys")
    .select("id")
    .where("teamId", "=", fromId)
    .execute();
  return {
    team: await loadTeam(fromId),
    isConfirmed: confirmation !== undefined,
    feedKeyIds: feedKeys.map((feedKey) => feedKey.id),
    playerIds: await listPlayerIds(fromId),
    targetAliases: (await loadTeam(toId)).aliases,
    targetPlayerIds: await listPlayerIds(toId),
  };
}
