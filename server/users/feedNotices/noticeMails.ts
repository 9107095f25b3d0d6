import { z } from "zod";

import type { ServerContext } from "../../platform/context";
import { upsertRows } from "../../platform/database/bulkWrites";
import type { WriteTransaction } from "../../platform/database/transaction";
import type { QueueDefinition } from "../../platform/jobs/jobQueue";
import { buildMail } from "../../platform/mail/mailLayout";
import type { Incident, NoticeKind } from "./tables";

const MAX_LISTED_INCIDENT_COUNT = 10;
const FOOTER = "You get this mail because you are a Chalkline admin.";
const NEXT_STEP =
  "Other games from the same source may be affected too. Feed health, under More and Admin, lists them all. You will get one more mail when this is over.";

const noticeMailSchema = z.object({
  userId: z.string(),
  heading: z.string(),
  paragraphs: z.array(z.string()),
});
type NoticeMail = z.infer<typeof noticeMailSchema>;

export const noticeMailQueue: QueueDefinition<NoticeMail> = {
  name: "mail-feed-notice",
  dataSchema: noticeMailSchema,
  // With exponential back-off, this outlasts a mail server that is down for a day.
  options: { retryLimit: 16 },
};

function truncateLines(lines: string[]): string[] {
  const omittedCount = lines.length - MAX_LISTED_INCIDENT_COUNT;
  return omittedCount > 0
    ? [...lines.slice(0, MAX_LISTED_INCIDENT_COUNT), `And ${omittedCount} more.`]
    : lines;
}

function writeNotice(kind: NoticeKind, incidents: Incident[]): Omit<NoticeMail, "userId"> {
  const onlyIncident = incidents.length === 1 ? incidents[0] : undefined;
  if (kind === "recovery") {
    const lines = incidents.map(({ recoveryTitle }) => `${recoveryTitle}.`);
    return onlyIncident
      ? { heading: onlyIncident.recoveryTitle, paragraphs: ["There is nothing more to do."] }
      : { heading: `${incidents.length} feed problems are over`, paragraphs: truncateLines(lines) };
  }
  const lines = incidents.map(({ title, detail }) => `${title}.\n${detail}`);
  return {
    heading: onlyIncident?.title ?? `${incidents.length} feed problems need a look`,
    paragraphs: [...(onlyIncident ? [onlyIncident.detail] : truncateLines(lines)), NEXT_STEP],
  };
}

/** Queues one mail about all `incidents` to each admin. */
export async function queueNoticeMails(
  transaction: WriteTransaction,
  kind: NoticeKind,
  incidents: Incident[],
): Promise<void> {
  if (incidents.length === 0) return;
  const { database, now } = transaction;
  const admins = await database
    .selectFrom("users")
    .select("id")
    .where("role", "=", "admin")
    .execute();
  const notice = writeNotice(kind, incidents);
  const jobs = admins.map(({ id }) => ({ data: { userId: id, ...notice } }));
  await transaction.enqueueJobs(noticeMailQueue, jobs);
  await upsertRows(database, "feedNotices", ["kind"], [{ kind, sentAt: now.toISOString() }]);
}

export async function sendNoticeMail(
  { database, mailer }: ServerContext,
  { userId, heading, paragraphs }: NoticeMail,
): Promise<void> {
  const admin = await database
    .selectFrom("users")
    .select("email")
    .where("id", "=", userId)
    .where("role", "=", "admin")
    .executeTakeFirst();
  // The account or its role may have been removed since the mail was queued.
  if (!admin) return;
  const subject = `Chalkline: ${heading}`;
  await mailer.sendMail(buildMail(admin.email, { subject, heading, paragraphs, footer: FOOTER }));
}
