import { systemClock } from "../clock";
import type { DataContext } from "../context";
import { createLogger } from "../logger";
import { openDataContext } from "../openDataContext";
import { databaseSettingsSchema, parseSettings } from "../settings";

/** Migrates the database at DATABASE_URL, runs `action` on it and disconnects. */
export async function runWithDatabase(
  action: (context: DataContext) => Promise<void>,
): Promise<void> {
  const { DATABASE_URL } = parseSettings(databaseSettingsSchema, process.env);
  const { context, close } = await openDataContext(DATABASE_URL, systemClock, createLogger("warn"));
  try {
    await action(context);
  } finally {
    await close();
  }
}
