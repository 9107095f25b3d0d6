import type { Follow } from "@chalkline/core/schemas/follows";

import { selectVerified } from "../claims/verification";
import type { Database } from "../database/schema";

/** Lists a user's follows, oldest first. */
export async function listFollows(database: Database, userId: string): Promise<Follow[]> {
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
    .select(["targetType", "targetId", "follows.createdAt", "players.name"])
    .select(["roster.teamId", "roster.number", "roster.position", selectVerified("players.id")])
    .where("follows.userId", "=", userId)
    .orderBy("follows.createdAt")
    .orderBy("targetId")
    .execute();
  return rows.map(({ targetType, targetId, createdAt, name, ...details }) => ({
    targetType,
    targetId,
    createdAt,
    player: name === null ? null : { name, ...details },
  }));
}
