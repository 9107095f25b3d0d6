import { sql } from "kysely";

import type { Follow } from "@chalkline/core/schemas/follows";

import { selectVerified } from "../../catalog/players/verification";
import { groupRows } from "../../platform/database/groupRows";
import type { Database } from "../../platform/database/schema";

/** Maps each of `userIds` that has follows to them, oldest first. */
export async function listFollowsByUser(
  database: Database,
  userIds: string[],
): Promise<Map<string, Follow[]>> {
  const rows = await database
    .selectFrom("follows")
    .leftJoin("players", (join) =>
      join.on("targetType", "=", "player").onRef("players.id", "=", "follows.targetId"),
    )
    .leftJoinLateral(
      (builder) =>
        builder
          .selectFrom("rosterEntries")
          .select(["teamId", "number", "position"])
          .whereRef("rosterEntries.playerId", "=", "players.id")
          .orderBy("season", "desc")
          .orderBy("teamId")
          .limit(1)
          .as("roster"),
      (join) => join.onTrue(),
    )
    .select(["follows.userId", "targetType", "targetId", "follows.createdAt", "players.name"])
    .select("follows.revision")
    .select(["roster.teamId", "roster.number", "roster.position", selectVerified("players.id")])
    .where("follows.userId", "=", sql<string>`any(${userIds})`)
    .orderBy("follows.createdAt")
    .orderBy("targetId")
    .execute();
  return groupRows(
    rows,
    ({ userId, targetType, targetId, createdAt, revision, name, ...details }) => {
      const player = name === null ? null : { name, ...details };
      return [userId, { targetType, targetId, createdAt, revision, player }];
    },
  );
}

export async function listFollows(database: Database, userId: string): Promise<Follow[]> {
  return (await listFollowsByUser(database, [userId])).get(userId) ?? [];
}

export function listTeamIds(follows: Follow[]): string[] {
  return follows.filter((follow) => follow.targetType === "team").map((follow) => follow.targetId);
}
