import type { Claim } from "@chalkline/core/schemas/claims";

import type { Database } from "../database/schema";

/** Returns the user's most recent claim, which is the open one if there is one. */
export async function findUserClaim(database: Database, userId: string): Promise<Claim | null> {
  const claim = await database
    .selectFrom("claims")
    .innerJoin("players", "players.id", "claims.playerId")
    .select([
      "claims.id",
      "playerId",
      "players.name as playerName",
      "schoolEmail",
      "status",
      "reason",
      "claims.updatedAt",
    ])
    .where("userId", "=", userId)
    .orderBy((builder) => builder("status", "=", "rejected"))
    .orderBy("claims.updatedAt", "desc")
    .executeTakeFirst();
  return claim ?? null;
}
