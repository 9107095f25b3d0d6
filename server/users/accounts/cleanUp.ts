import dayjs from "dayjs";

import { MINUTE_MS } from "@chalkline/core/format/durations";

import type { DataContext } from "../../platform/context";
import type { StopFunction } from "../../platform/feature";
import { startPeriodicTask } from "../../platform/jobs/periodicTask";
import { getSessionCutoff } from "./sessions";

const CLEAN_UP_INTERVAL_MS = 10 * MINUTE_MS;

/** Deletes expired sessions, and the codes that the hourly limit no longer counts. */
export async function deleteExpiredCredentials({ database, clock }: DataContext): Promise<void> {
  const now = clock.now();
  const codeCutoff = dayjs(now).subtract(1, "hour").toISOString();
  await database.deleteFrom("oneTimeCodes").where("createdAt", "<=", codeCutoff).execute();
  await database.deleteFrom("sessions").where("lastUsedAt", "<=", getSessionCutoff(now)).execute();
}

export function startCleanUp(context: DataContext): StopFunction {
  return startPeriodicTask(context, {
    name: "credential clean-up",
    intervalMs: CLEAN_UP_INTERVAL_MS,
    run: () => deleteExpiredCredentials(context),
  });
}
