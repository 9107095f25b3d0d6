import { sql } from "kysely";

import type { Database } from "../../../platform/database/schema";

/**
 * Takes or renews the right to pull for 15 s, and returns whether `holderId` has it. Expiry goes
 * by PostgreSQL's clock, on which all servers agree.
 */
export async function acquireLease(database: Database, holderId: string): Promise<boolean> {
  const lease = { holderId, expiresAt: sql<string>`now() + interval '15 seconds'` };
  const isAvailable = sql<boolean>`puller_lease.holder_id = ${holderId} or puller_lease.expires_at < now()`;
  const row = await database
    .insertInto("pullerLease")
    .values(lease)
    .onConflict((conflict) => conflict.column("isSingleton").doUpdateSet(lease).where(isAvailable))
    .returning("holderId")
    .executeTakeFirst();
  return row !== undefined;
}

export async function releaseLease(database: Database, holderId: string): Promise<void> {
  await database.deleteFrom("pullerLease").where("holderId", "=", holderId).execute();
}
