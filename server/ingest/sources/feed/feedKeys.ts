import { sql } from "kysely";

import type { DataContext } from "../../../platform/context";
import { prepareQuery } from "../../../platform/database/preparedQueries";
import type { Database } from "../../../platform/database/schema";
import type { GameSource } from "../../games/gameChange";
import { generateToken, hashToken } from "../../../platform/http/bearerTokens";

/** Returns a new key, of which only the hash is stored. Keys with one `name` are one source. */
export async function createFeedKey(
  { database, clock }: DataContext,
  name: string,
  teamId?: string,
): Promise<string> {
  const key = generateToken();
  await database
    .insertInto("feedKeys")
    .values({ name, keyHash: hashToken(key), teamId, createdAt: clock.now().toISOString() })
    .execute();
  return key;
}

export function listFeedKeys(database: Database) {
  return database
    .selectFrom("feedKeys")
    .select(["id", "name", "teamId", "createdAt", "revokedAt"])
    .orderBy("id")
    .execute();
}

/** Revokes the key with this id, or all keys with this name. Returns how many were active. */
export async function revokeFeedKeys(
  { database, clock }: DataContext,
  idOrName: string,
): Promise<number> {
  const { numUpdatedRows } = await database
    .updateTable("feedKeys")
    .set({ revokedAt: clock.now().toISOString() })
    .where(sql<boolean>`${idOrName} in (id::text, name)`)
    .where("revokedAt", "is", null)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

const queryActiveKey = prepareQuery("active-feed-key", (database) =>
  database
    .selectFrom("feedKeys")
    .select(["id as keyId", "name", "teamId"])
    .where(sql<boolean>`key_hash = $1 and revoked_at is null`),
);

/** Returns the source that `key` belongs to, or `null` if the key is unknown or revoked. */
export async function findFeedSource(database: Database, key: string): Promise<GameSource | null> {
  const [feedKey] = await queryActiveKey(database, [hashToken(key)]);
  return feedKey ? { ...feedKey, kind: "pushed" } : null;
}
