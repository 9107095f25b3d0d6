import { chunk, countBy, uniqBy } from "es-toolkit";
import { sql } from "kysely";

import type { DataContext } from "../../platform/context";
import { serializeRows } from "../../platform/database/bulkWrites";
import { runTransaction, type WriteTransaction } from "../../platform/database/transaction";
import { buildActivityPush, countRuns } from "./activityPush";
import { listPendingPushes, type PendingPush } from "./pendingPushes";
import { activityPushQueue, buildRetryJobs, type PushJob } from "./pushQueue";
import type { PushOutcome, PushSender } from "./pushSender";
import { deleteActivities } from "./registrations";

const MAX_CONCURRENT_PUSHES = 1000;

interface PushResult extends PendingPush {
  /** Only a "failed" push is retried. */
  outcome: PushOutcome | "failed";
  error?: unknown;
}

async function sendPush(sender: PushSender, push: PendingPush, now: Date): Promise<PushResult> {
  try {
    const outcome = await sender.sendActivityPush(buildActivityPush(push.activity, push.game, now));
    return { ...push, outcome };
  } catch (error) {
    return { ...push, outcome: "failed", error };
  }
}

async function storeResults(transaction: WriteTransaction, results: PushResult[]): Promise<void> {
  const completedResults = results.filter(({ outcome }) => outcome !== "failed");
  const obsoleteTokens = completedResults
    .filter(({ outcome, game }) => outcome === "invalidToken" || game.status !== "live")
    .map(({ activity }) => activity.token);
  if (obsoleteTokens.length > 0) await deleteActivities(transaction, obsoleteTokens);

  const rows = completedResults.map(({ activity, game }) => ({
    token: activity.token,
    sentUpdatedAt: game.updatedAt,
    sentRunCount: countRuns(game),
  }));
  await sql`
    update live_activities
    set sent_updated_at = sent.sent_updated_at, sent_run_count = sent.sent_run_count
    from json_populate_recordset(null::live_activities, ${serializeRows(rows)}) as sent
    where live_activities.token = sent.token
  `.execute(transaction.database);
}

function logFailures({ logger }: DataContext, results: PushResult[]): void {
  const failures = results.filter(
    ({ outcome }) => outcome !== "accepted" && outcome !== "invalidToken",
  );
  if (failures.length === 0) return;
  const counts = countBy(failures, ({ outcome }) => outcome);
  const firstError = failures.find(({ error }) => error)?.error;
  logger.error({ err: firstError, counts }, "APNs did not accept some live activity pushes");
}

/**
 * Sends the pending pushes of all `jobs` concurrently. It queues the retries itself, because the
 * job queue would retry a failed batch one game at a time, and delay newer runs.
 */
export async function sendPushes(
  context: DataContext,
  sender: PushSender,
  jobs: PushJob[],
): Promise<void> {
  const uniqueJobs = uniqBy(jobs, (job) => job.gameId);
  const gameIds = uniqueJobs.map((job) => job.gameId);
  const pushes = await listPendingPushes(context.database, gameIds);
  for (const batch of chunk(pushes, MAX_CONCURRENT_PUSHES)) {
    const now = context.clock.now();
    const results = await Promise.all(batch.map((push) => sendPush(sender, push, now)));
    logFailures(context, results);
    const failedGameIds = new Set(
      results.filter(({ outcome }) => outcome === "failed").map(({ game }) => game.id),
    );
    const failedJobs = uniqueJobs.filter((job) => failedGameIds.has(job.gameId));
    await runTransaction(context, async (transaction) => {
      await storeResults(transaction, results);
      await transaction.enqueueJobs(activityPushQueue, buildRetryJobs(failedJobs));
    });
  }
}
