import { sql } from "kysely";

import type { Database } from "./schema";

/**
 * Holds an advisory lock on each of `names` until `transaction` ends. Every call takes its locks in
 * the same order, so two calls cannot deadlock.
 */
export async function acquireLocks(transaction: Database, names: string[]): Promise<void> {
  await sql`
    select pg_advisory_xact_lock(key)
    from (select distinct hashtextextended(unnest(${names}::text[]), 0) as key order by key) keys
  `.execute(transaction);
}

/** Holds the advisory lock `name` in shared mode, which conflicts only with `acquireLocks`. */
export async function acquireSharedLock(transaction: Database, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(hashtextextended(${name}, 0))`.execute(transaction);
}
