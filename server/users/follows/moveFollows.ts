import { sql } from "kysely";

import type { FollowTargetType } from "@chalkline/core/schemas/follows";

import type { Database } from "../../platform/database/schema";

/** A user who follows both targets ends with one follow. */
export async function moveFollows(
  database: Database,
  targetType: FollowTargetType,
  fromId: string,
  toId: string,
): Promise<void> {
  await sql`
    with removed as (
      delete from follows where target_type = ${targetType} and target_id = ${fromId}
      returning user_id, target_type, created_at
    )
    insert into follows (user_id, target_type, target_id, created_at)
    select user_id, target_type, ${toId}, created_at from removed
    on conflict do nothing
  `.execute(database);
}
