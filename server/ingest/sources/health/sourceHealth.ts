import { sql } from "kysely";

import type { DataContext } from "../../../platform/context";
import type { GameSource } from "../../games/gameChange";

const MAX_ERROR_LENGTH = 500;

export function buildErrorColumns(now: Date, message: string) {
  return {
    lastErrorAt: now.toISOString(),
    // A message may quote the input, and PostgreSQL cannot store U+0000.
    lastError: message.slice(0, MAX_ERROR_LENGTH).replaceAll("\0", ""),
  };
}

/** Writes at most every 15 seconds, or after an error, so that a busy source costs few commits. */
export async function recordSourceSuccesses(
  { database, clock }: DataContext,
  sources: GameSource[],
): Promise<void> {
  if (sources.length === 0) return;
  const now = clock.now().toISOString();
  // Rows are locked in order, so that two processes cannot deadlock.
  await sql`
    insert into source_health (kind, name, last_success_at)
    select distinct kind, name, ${now}::timestamptz
    from unnest(
      ${sources.map((source) => source.kind)}::text[],
      ${sources.map((source) => source.name)}::text[]
    ) as source (kind, name)
    where not exists (
      select from source_health
      where kind = source.kind and name = source.name and failing_since is null
        and last_success_at > ${now}::timestamptz - interval '15 seconds'
    )
    order by kind, name
    on conflict (kind, name) do update
    set last_success_at = excluded.last_success_at, failing_since = null
  `.execute(database);
}

export async function recordSourceError(
  { database, clock }: DataContext,
  { kind, name }: GameSource,
  message: string,
): Promise<void> {
  const error = buildErrorColumns(clock.now(), message);
  await database
    .insertInto("sourceHealth")
    .values({ kind, name, ...error, failingSince: error.lastErrorAt, errorCount: 1 })
    .onConflict((conflict) =>
      conflict.columns(["kind", "name"]).doUpdateSet({
        ...error,
        failingSince: sql`coalesce(source_health.failing_since, excluded.failing_since)`,
        errorCount: sql`source_health.error_count + 1`,
      }),
    )
    .execute();
}
