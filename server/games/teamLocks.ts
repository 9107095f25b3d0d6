import { sql } from "kysely";

import type { WriteTransaction } from "../database/transaction";

const LOCK_NAMESPACE = 2001;
/** Teams share a fixed number of locks, which bounds a batch's use of PostgreSQL's lock table. */
const LOCK_COUNT = 256;

/**
 * Serializes writes to the games and players of `teamIds` until the transaction ends. Every writer
 * takes its locks in one statement and in ascending order, so writers cannot deadlock.
 */
export async function lockTeams({ database }: WriteTransaction, teamIds: string[]): Promise<void> {
  await sql`
    select pg_advisory_xact_lock(${LOCK_NAMESPACE}, lock_id)
    from (
      select distinct hashtext(team_id) & ${LOCK_COUNT - 1} as lock_id
      from unnest(${teamIds}::text[]) as team_id
      order by lock_id
    ) as locks
  `.execute(database);
}

export async function lockAllTeams({ database }: WriteTransaction): Promise<void> {
  await sql`
    select pg_advisory_xact_lock(${LOCK_NAMESPACE}, lock_id)
    from generate_series(0, ${LOCK_COUNT - 1}) as lock_id
  `.execute(database);
}
