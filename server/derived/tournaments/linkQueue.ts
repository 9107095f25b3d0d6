import { bracketFieldSchema } from "@chalkline/core/schemas/bracket";

import type { WriteTransaction } from "../../platform/database/transaction";
import type { QueueDefinition } from "../../platform/jobs/jobQueue";
import type { SportSeason } from "../../catalog/seasons/seasons";

/** A job rewrites `bracketNodeId` on the games of one bracket. */
export const bracketLinkQueue: QueueDefinition<SportSeason> = {
  name: "link-bracket-games",
  dataSchema: bracketFieldSchema.pick({ sport: true, season: true }),
};

export function queueBracketLinking(
  transaction: WriteTransaction,
  { sport, season }: SportSeason,
): Promise<void> {
  transaction.publish(`bracket:${sport}`);
  return transaction.enqueueJobs(bracketLinkQueue, [{ data: { sport, season } }]);
}
