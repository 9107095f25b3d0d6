import { sql } from "kysely";

import type { DataContext } from "../../../platform/context";
import { buildErrorColumns } from "./sourceHealth";
import type { ReadGroup } from "./tables";

/** Writes at most every 15 seconds, or after a failure. */
export async function recordReadSuccess(
  { database, clock }: DataContext,
  { kind, sport }: ReadGroup,
): Promise<void> {
  const now = clock.now().toISOString();
  await sql`
    insert into read_health (kind, sport, last_success_at)
    select ${kind}, ${sport}, ${now}::timestamptz
    where not exists (
      select from read_health
      where kind = ${kind} and sport = ${sport} and failure_count = 0
        and last_success_at > ${now}::timestamptz - interval '15 seconds'
    )
    on conflict (kind, sport) do update
    set last_success_at = excluded.last_success_at, failing_since = null, failure_count = 0
  `.execute(database);
}

export async function recordReadFailure(
  { database, clock }: DataContext,
  { kind, sport }: ReadGroup,
  message: string,
): Promise<void> {
  const error = buildErrorColumns(clock.now(), message);
  await database
    .insertInto("readHealth")
    .values({ kind, sport, ...error, failingSince: error.lastErrorAt, failureCount: 1 })
    .onConflict((conflict) =>
      conflict.columns(["kind", "sport"]).doUpdateSet({
        ...error,
        failingSince: sql`coalesce(read_health.failing_since, excluded.failing_since)`,
        failureCount: sql`read_health.failure_count + 1`,
      }),
    )
    .execute();
}
