import { setTimeout as sleep } from "node:timers/promises";

import { uniq } from "es-toolkit";
import { sql } from "kysely";

import { lockRecalculation } from "../../catalog/seasons/recalculationLock";
import type { DataContext } from "../../platform/context";
import type { WriteTransaction } from "../../platform/database/transaction";
import type { StopFunction } from "../../platform/feature";
import { attemptJobs, runEachJob, selectSuspendedKeys } from "../../platform/jobs/jobAttempts";
import { startPeriodicTask } from "../../platform/jobs/periodicTask";
import type { SportSeason } from "../../catalog/seasons/seasons";
import { createSeasonInputs } from "../seasonInputs/seasonInputs";
import { storeSeasonStructure } from "../structure/storeSeasonStructure";
import { RECALCULATION_TOPIC, scheduleRetry } from "./recalculationJobs";
import { RECALCULATION_STEPS } from "./steps";

const QUEUE_NAME = "recalculation";
/** How soon a server retries jobs that failed or that a crashed process left. */
const RETRY_INTERVAL_MS = 2000;
const LOCKED_GAME_RETRY_MS = 200;

const NOW = sql<string>`statement_timestamp()`;
const ANY_TIME = sql<string>`'infinity'`;

/**
 * Runs a season's jobs as one. Deleting them in the transaction that writes their results means
 * that a crash leaves them ready to run at once, which is why they are not pg-boss jobs. Resolves to
 * `false` if it left a job for the games that a writer had locked.
 */
async function runSeasonJobs(
  transaction: WriteTransaction,
  scope: SportSeason,
  dueBy: typeof NOW,
): Promise<boolean> {
  const jobs = await transaction.database
    .deleteFrom("recalculationJobs")
    .where((builder) => builder.and(scope))
    .where("dueAt", "<=", dueBy)
    .returning("teamIds")
    .execute();
  if (jobs.length === 0) return true;

  const teamIds = uniq(jobs.flatMap((job) => job.teamIds));
  const inputs = createSeasonInputs(transaction.database, scope, teamIds);
  for (const runStep of RECALCULATION_STEPS) await runStep(transaction, inputs);
  const isComplete = await storeSeasonStructure(transaction, inputs);
  if (!isComplete) await scheduleRetry(transaction, scope);
  return isComplete;
}

/** A season that keeps failing is suspended. Its jobs stay stored, and it counts as complete. */
async function attemptSeasonJobs(
  context: DataContext,
  scope: SportSeason,
  dueBy: typeof NOW,
): Promise<boolean> {
  const isComplete = await attemptJobs(context, {
    queue: QUEUE_NAME,
    async lockJobs(transaction) {
      await lockRecalculation(transaction, [scope.sport]);
      return [`${scope.sport} ${scope.season}`];
    },
    runJobs: (transaction) => runSeasonJobs(transaction, scope, dueBy),
  });
  return isComplete ?? true;
}

function listDueSeasons({ database }: DataContext, dueBy: typeof NOW): Promise<SportSeason[]> {
  return database
    .selectFrom("recalculationJobs")
    .select(["sport", "season"])
    .distinct()
    .where("dueAt", "<=", dueBy)
    .where(sql`sport || ' ' || season`, "not in", selectSuspendedKeys(database, QUEUE_NAME))
    .orderBy("season", "desc")
    .execute();
}

/**
 * Brings every derived table up to date with the writes that committed before the call. It runs
 * until no job is left, because a season's job can schedule the next season's.
 */
export async function runPendingRecalculations(context: DataContext): Promise<void> {
  for (;;) {
    const oldestScope = (await listDueSeasons(context, ANY_TIME)).at(-1);
    if (!oldestScope) return;
    if (!(await attemptSeasonJobs(context, oldestScope, ANY_TIME)))
      await sleep(LOCKED_GAME_RETRY_MS);
  }
}

export function startRecalculationWorker(context: DataContext): StopFunction {
  return startPeriodicTask(context, {
    name: QUEUE_NAME,
    intervalMs: RETRY_INTERVAL_MS,
    topics: [RECALCULATION_TOPIC],
    async run() {
      const scopes = await listDueSeasons(context, NOW);
      await runEachJob(scopes, (scope) => attemptSeasonJobs(context, scope, NOW));
    },
  });
}
