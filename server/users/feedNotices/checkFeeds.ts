import { listReadHealth, listSourceHealth } from "../../ingest/corrections/sourceStates";
import type { ServerContext } from "../../platform/context";
import { insertMissingRows } from "../../platform/database/bulkWrites";
import { acquireLocks } from "../../platform/database/locks";
import { runTransaction } from "../../platform/database/transaction";
import { queueNoticeMails } from "./noticeMails";
import { planNotices } from "./planNotices";
import { buildSenderKey, listGameProblems, listReadProblems, listSenderProblems } from "./problems";

/**
 * Mails the admins about the problems that have begun or ended. The incidents commit with the mail
 * jobs, under a lock, so any number of processes queue each mail once.
 */
export function checkFeeds(context: ServerContext): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    await acquireLocks(database, ["feed incidents"]);
    const reads = context.settings.NCAA_API_URL ? await listReadHealth(database) : null;
    const sources = await listSourceHealth(database, reads, now);
    const problems = [
      ...listReadProblems(reads ?? [], now),
      ...listSenderProblems(sources, now),
      ...(await listGameProblems(database, now)),
    ];

    // A revoked key has not recovered, so its incident ends without a mail.
    const revokedKeys = sources.filter(({ state }) => state === "off").map(buildSenderKey);
    const storedIncidents = await database.deleteFrom("feedIncidents").returningAll().execute();
    const incidents = storedIncidents.filter(({ key }) => !revokedKeys.includes(key));
    const notices = await database.selectFrom("feedNotices").selectAll().execute();
    const lastSentAt = Object.fromEntries(notices.map(({ kind, sentAt }) => [kind, sentAt]));

    const plan = planNotices(incidents, problems, lastSentAt, now);
    await insertMissingRows(database, "feedIncidents", plan.incidents);
    await queueNoticeMails(transaction, "problem", plan.problem);
    await queueNoticeMails(transaction, "recovery", plan.recovery);
  });
}
