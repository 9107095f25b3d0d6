import { keyBy } from "es-toolkit";
import { sql } from "kysely";

import type { FeedKey, NewFeedKey } from "@chalkline/core/schemas/feedKeys";

import type { Database } from "../../platform/database/schema";
import { createNotFoundError, HttpError } from "../../platform/http/errors";
import { listFeedKeys } from "../sources/feed/feedKeys";

export async function listKeysWithCounts(database: Database): Promise<FeedKey[]> {
  const { rows } = await sql<Pick<FeedKey, "id" | "gameCount" | "exclusiveGameCount">>`
    select
      key_id::integer as id,
      count(*)::integer as game_count,
      count(*) filter (
        where state -> 'hasOnlyKeys' is not null and jsonb_array_length(state -> 'keyIds') = 1
      )::integer as exclusive_game_count
    from game_feed_states, jsonb_array_elements(state -> 'keyIds') as key_id
    group by key_id
  `.execute(database);
  const countsByKeyId = keyBy(rows, (row) => row.id);
  const keys = await listFeedKeys(database);
  return keys.map((key) => ({
    ...key,
    ...(countsByKeyId[key.id] ?? { gameCount: 0, exclusiveGameCount: 0 }),
  }));
}

export async function requireKey(database: Database, keyId: number): Promise<void> {
  await database
    .selectFrom("feedKeys")
    .select("id")
    .where("id", "=", keyId)
    .executeTakeFirstOrThrow(() => createNotFoundError("feed key"));
}

/** Keys with one name share their health, so a name belongs to one team. */
export async function checkNewKey(database: Database, { name, teamId }: NewFeedKey): Promise<void> {
  if (teamId !== null) {
    await database
      .selectFrom("teams")
      .select("id")
      .where("id", "=", teamId)
      .executeTakeFirstOrThrow(() => createNotFoundError("team"));
  }
  const namesake = await database
    .selectFrom("feedKeys")
    .select("id")
    .where("name", "=", name)
    .where("teamId", "is distinct from", teamId)
    .executeTakeFirst();
  if (namesake) {
    const message = "A key for other games has this name. Choose another name.";
    throw new HttpError(409, "name_taken", message);
  }
}
