import { sql } from "kysely";

import type { FollowTargetType } from "@chalkline/core/schemas/follows";

import type { Database } from "../../platform/database/schema";

/** A user who follows both targets ends with one follow. `restoreFollows` undoes the move. */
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
    ),
    added as (
      insert into follows (user_id, target_type, target_id, created_at)
      select user_id, target_type, ${toId}, created_at from removed
      on conflict do nothing
      returning user_id
    )
    insert into moved_follows (target_type, from_id, user_id, followed_both)
    select target_type, ${fromId}, user_id, user_id not in (select user_id from added) from removed
    on conflict do nothing
  `.execute(database);
}

/** Undoes `moveFollows`. A user who has unfollowed `toId` since then follows neither target. */
export async function restoreFollows(
  database: Database,
  targetType: FollowTargetType,
  fromId: string,
  toId: string,
): Promise<void> {
  await sql`
    with moved as (
      delete from moved_follows where target_type = ${targetType} and from_id = ${fromId}
      returning user_id, followed_both
    ),
    restored as (
      insert into follows (user_id, target_type, target_id, created_at)
      select user_id, target_type, ${fromId}, created_at
      from follows join moved using (user_id)
      where target_type = ${targetType} and target_id = ${toId}
      on conflict do nothing
    )
    delete from follows
    where target_type = ${targetType} and target_id = ${toId}
      and user_id in (select user_id from moved where not followed_both)
  `.execute(database);
}
