import { sql } from "kysely";

import { ROSTER_CHECK_TOPIC } from "../../catalog/players/rosterChecks";
import type { DataContext } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import type { StopFunction } from "../../platform/feature";
import { startPeriodicTask } from "../../platform/jobs/periodicTask";
import { mergeRosterFragments } from "./mergeFragments";

const RETRY_INTERVAL_MS = 60_000;

/** Runs the queued checks, one transaction a team. A check that two processes run is harmless. */
export async function runRosterChecks(context: DataContext, signal?: AbortSignal): Promise<void> {
  const checks = await context.database
    .selectFrom("rosterChecks")
    .select(["teamId", sql<number[]>`json_agg(id)`.as("ids")])
    .groupBy("teamId")
    .execute();
  for (const { teamId, ids } of checks) {
    if (signal?.aborted) return;
    await runTransaction(context, async (transaction) => {
      await mergeRosterFragments(transaction, teamId);
      await transaction.database
        .deleteFrom("rosterChecks")
        .where("id", "=", sql<number>`any(${ids})`)
        .execute();
    });
  }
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
