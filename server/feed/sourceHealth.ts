import { sql } from "kysely";

import type { DataContext } from "../context";
import type { GameSource } from "../games/gameChange";

const MAX_ERROR_LENGTH = 500;

export async function recordSourceSuccess(
  { database, clock }: DataContext,
  { kind, name }: GameSource,
): Promise<void> {
  const lastSuccessAt = clock.now().toISOString();
  await database
    .insertInto("sourceHealth")
    .values({ kind, name, lastSuccessAt })
    .onConflict((conflict) => conflict.columns(["kind", "name"]).doUpdateSet({ lastSuccessAt }))
    .execute();
}

export async function recordSourceError(
  { database, clock }: DataContext,
  { kind, name }: GameSource,
  message: string,
): Promise<void> {
  const error = {
    lastErrorAt: clock.now().toISOString(),
    // A message may quote the input, and PostgreSQL cannot store U+0000.
    lastError: message.slice(0, MAX_ERROR_LENGTH).replaceAll("\0", ""),
  };
  await database
    .insertInto("sourceHealth")
    .values({ kind, name, ...error, errorCount: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(["kind", "name"])
        .doUpdateSet({ ...error, errorCount: sql`source_health.error_count + 1` }),
    )
    .execute();
}
