import { MINUTE_MS } from "@chalkline/core/format/durations";

import type { DataContext } from "../../platform/context";
import type { StopFunction } from "../../platform/feature";
import { startPeriodicTask } from "../../platform/jobs/periodicTask";
import { getBackupCodeCutoff } from "./backupCodes";
import { getGuessCutoff } from "./guessLimits";
import { getSessionCutoff } from "./sessions";
import { getTombstoneCutoff } from "./sessionTombstones";

const CLEAN_UP_INTERVAL_MS = 10 * MINUTE_MS;

/** Deletes expired sessions, tombstones and codes, and the guesses that no limit counts. */
export async function deleteExpiredCredentials({ database, clock }: DataContext): Promise<void> {
  const now = clock.now();
  const cutoffs = [
    ["oneTimeCodes", getBackupCodeCutoff(now)],
    ["wrongGuesses", getGuessCutoff(now)],
    ["sessionTombstones", getTombstoneCutoff(now)],
  ] as const;
  for (const [table, cutoff] of cutoffs) {
    await database.deleteFrom(table).where("createdAt", "<=", cutoff).execute();
  }
  await database.deleteFrom("sessions").where("lastUsedAt", "<=", getSessionCutoff(now)).execute();
}

export function startCleanUp(context: DataContext): StopFunction {
  return startPeriodicTask(context, {
    name: "credential clean-up",
    intervalMs: CLEAN_UP_INTERVAL_MS,
    run: () => deleteExpiredCredentials(context),
  });
}
