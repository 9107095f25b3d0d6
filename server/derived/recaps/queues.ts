import { chunk } from "es-toolkit";
import { z } from "zod";

import type { QueueDefinition } from "../../platform/jobs/jobQueue";
import type { WriteTransaction } from "../../platform/database/transaction";

const GAMES_PER_JOB = 50;

const dataSchema = z.object({ gameIds: z.array(z.string()) });
type RecapQueue = QueueDefinition<z.infer<typeof dataSchema>>;

export const LIVE_RECAP_QUEUE: RecapQueue = { name: "live-recaps", dataSchema };

/** Bulk work has its own queue and worker, so that it never delays a game that just ended. */
export const BULK_RECAP_QUEUE: RecapQueue = { name: "bulk-recaps", dataSchema };

/** Has the recaps of `gameIds` written, rewritten or flagged once `transaction` commits. */
export function queueRecapRewrites(
  transaction: WriteTransaction,
  gameIds: string[],
  queue = BULK_RECAP_QUEUE,
): Promise<void> {
  const jobs = chunk(gameIds, GAMES_PER_JOB).map((ids) => ({ data: { gameIds: ids } }));
  return transaction.enqueueJobs(queue, jobs);
}
