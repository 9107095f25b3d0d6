import { sql } from "kysely";

import type { Claim, ClaimQueue, ClaimQueueQuery } from "@chalkline/core/schemas/claims";

import { selectPage } from "../../platform/database/pagination";
import type { Database } from "../../platform/database/schema";

export function selectClaims(database: Database) {
  return database
    .selectFrom("claims")
    .innerJoin("players", "players.id", "claims.playerId")
    .select([
      "claims.id",
      "claims.playerId",
      "players.name as playerName",
      "schoolEmail",
      "status",
      "reason",
      "claims.updatedAt",
    ]);
}

/** Maps each of `userIds` to the user's open claim or, without one, the latest rejected claim. */
export async function findClaimsByUser(
  database: Database,
  userIds: string[],
): Promise<Map<string, Claim>> {
  const rows = await selectClaims(database)
    .select("userId")
    .distinctOn("userId")
    .where("userId", "=", sql<string>`any(${userIds})`)
    .orderBy("userId")
    .orderBy((builder) => builder("status", "=", "rejected"))
    .orderBy("claims.updatedAt", "desc")
    .execute();
  return new Map(rows.map(({ userId, ...claim }) => [userId, claim]));
}

export async function findUserClaim(database: Database, userId: string): Promise<Claim | null> {
  return (await findClaimsByUser(database, [userId])).get(userId) ?? null;
}

function isAddressInDomain(address: string, domain: string | null): boolean {
  return domain !== null && (address.endsWith(`@${domain}`) || address.endsWith(`.${domain}`));
}

/** Lists pending claims oldest first, and decided claims newest first. */
export async function listClaimQueue(
  database: Database,
  { status, offset }: ClaimQueueQuery,
): Promise<ClaimQueue> {
  const query = selectClaims(database)
    .innerJoin("users", "users.id", "claims.userId")
    .leftJoinLateral(
      (builder) =>
        builder
          .selectFrom("rosterEntries")
          .innerJoin("teams", "teams.id", "rosterEntries.teamId")
          .select(["teamId", "teams.name as teamName", "eduDomain as schoolDomain"])
          .whereRef("rosterEntries.playerId", "=", "claims.playerId")
          .orderBy("season", "desc")
          .limit(1)
          .as("latestTeam"),
      (join) => join.onTrue(),
    )
    .select(["users.email as accountEmail", "teamId", "teamName", "schoolDomain"])
    .where("status", "=", status)
    .orderBy("claims.updatedAt", status === "pending" ? "asc" : "desc");
  const { rows, nextOffset } = await selectPage(query, offset);
  const claims = rows.map((row) => ({
    ...row,
    matchesSchoolDomain: isAddressInDomain(row.schoolEmail, row.schoolDomain),
  }));
  return { claims, nextOffset };
}
