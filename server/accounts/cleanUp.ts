import dayjs from "dayjs";

import type { DataContext } from "../context";
import type { StopFunction } from "../feature";
import { getSessionCutoff } from "./sessions";

const CLEAN_UP_INTERVAL_MS = 10 * 60_000;

/** Deletes expired sessions, and the codes that the hourly limit no longer counts. */
export async function deleteExpiredCredentials({ database, clock }: DataContext): Promise<void> {
  const now = clock.now();
  const codeCutoff = dayjs(now).subtract(1, "hour").toISOString();
  await database.deleteFrom("oneTimeCodes").where("createdAt", "<=", codeCutoff).execute();
  await database.deleteFrom("sessions").where("lastUsedAt", "<=", getSessionCutoff(now)).execute();
}

export function startCleanUp(context: DataContext): StopFunction {
  let currentRun = Promise.resolve();
  const timer = setInterval(() => {
    currentRun = deleteExpiredCredentials(context).catch((error: unknown) => {
      context.logger.warn({ err: error }, "Deleting expired codes and sessions failed");
    });
  }, CLEAN_UP_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return currentRun;
  };
}
