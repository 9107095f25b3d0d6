import type { Database } from "../../platform/database/schema";

/** Serializes changes to one player's claims until the transaction ends. */
export async function lockPlayerClaims(transaction: Database, playerId: string): Promise<void> {
  await transaction
    .selectFrom("players")
    .select("id")
    .where("id", "=", playerId)
    .forNoKeyUpdate()
    .execute();
}
