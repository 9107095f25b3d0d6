import { systemClock } from "../platform/clock";
import type { DataContext } from "../platform/context";
import { createLogger } from "../platform/logger";
import { openDataContext } from "../openDataContext";
import { databaseSettingsSchema, parseSettings } from "../platform/settings/settings";

/** Migrates the database at DATABASE_URL, runs `action` on it and disconnects. */
export async function runWithDatabase(
  action: (context: DataContext) => Promise<void>,
): Promise<void> {
  const { DATABASE_URL } = parseSettings(databaseSettingsSchema, process.env);
  const { context, close } = await openDataContext(DATABASE_URL, systemClock, createLogger("warn"));
  // While it listens, a long command keeps the team index cached between its writes.
  const shutdown = new AbortController();
  const listening = context.changes.listen(DATABASE_URL, context.logger, shutdown.signal);
  try {
    await action(context);
  } finally {
    shutdown.abort();
    await listening;
    await close();
  }
}
