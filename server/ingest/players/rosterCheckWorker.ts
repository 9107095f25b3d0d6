import { sql } from "kysely";

import { ROSTER_CHECK_TOPIC } from "../../catalog/players/rosterChecks";
import type { DataContext } from "../../platform/context";
import { acquireLocks } from "../../platform/database/locks";
import type { StopFunction } from "../../platform/feature";
import { attemptJobs, runEachJob } from "../../platform/jobs/jobAttempts";
import { startPeriodicTask } from "../../platform/jobs/periodicTask";
import { mergeRosterFragments } from "./mergeFragments";

const RETRY_INTERVAL_MS = 60_000;

function attemptRosterCheck(
  context: DataContext,
  teamId: string,
  checkIds: number[],
): Promise<void> {
  return attemptJobs(context, {
    queue: "roster-checks",
    async lockJobs({ database }) {
      await acquireLocks(database, [`roster-check:${teamId}`]);
      return [teamId];
    },
    async runJobs(transaction) {
      await mergeRosterFragments(transaction, teamId);
      await transaction.database
        .deleteFrom("rosterChecks")
        .where("id", "=", sql<number>`any(${checkIds})`)
        .execute();
    },
  });
}

/** Runs the queued checks, one transaction a team. A check that two processes run is harmless. */
export async function runRosterChecks(context: DataContext, signal?: AbortSignal): Promise<void> {
  const checks = await context.database
    .selectFrom("rosterChecks")
    .select(["teamId", sql<number[]>`json_agg(id)`.as("ids")])
    .groupBy("teamId")
    .execute();
  await runEachJob(checks, async ({ teamId, ids }) => {
    if (!signal?.aborted) await attemptRosterCheck(context, teamId, ids);
  });
}

export function startRosterCheckWorker(context: DataContext): StopFunction {
  const stopController = new AbortController();
  const stopTask = startPeriodicTask(context, {
    name: "roster-checks",
    intervalMs: RETRY_INTERVAL_MS,
    topics: [ROSTER_CHECK_TOPIC],
    run: () => runRosterChecks(context, stopController.signal),
  });
  return () => {
    stopController.abort();
    return stopTask();
  };
}
