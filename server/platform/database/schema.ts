import type { Kysely } from "kysely";

/**
 * Each feature adds its tables in its `tables.ts`, by declaration merging. Table and column names
 * are camelCase here and snake_case in PostgreSQL.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Features add the members.
export interface Schema {}

/** A connection pool or a transaction. */
export type Database = Kysely<Schema>;
