import { z } from "zod";

import type { Claim } from "@chalkline/core/schemas/claims";

import { queueUserMessage } from "../alerts/messages";
import type { ServerContext } from "../../platform/context";
import type { QueueDefinition } from "../../platform/jobs/jobQueue";
import type { WriteTransaction } from "../../platform/database/transaction";
import { buildMail } from "../../platform/mail/mailLayout";
import { selectClaims } from "./queries";

const CLAIM_AGAIN_HINT = "You can claim again from your player page in Chalkline.";

const decisionMailSchema = z.object({
  claimId: z.string(),
  decision: z.enum(["approve", "reject", "revoke"]),
});
type DecisionMail = z.infer<typeof decisionMailSchema>;
export type ClaimDecision = DecisionMail["decision"];

export const decisionMailQueue: QueueDefinition<DecisionMail> = {
  name: "mail-claim-decision",
  dataSchema: decisionMailSchema,
  // With exponential back-off, this outlasts a mail server that is down for a day.
  options: { retryLimit: 16 },
};

function describeDecision(decision: ClaimDecision, { playerName, reason }: Claim) {
  switch (decision) {
    case "approve":
      return {
        title: "You're verified",
        body: `The profile of ${playerName} now shows the green check.`,
      };
    case "reject":
      return {
        title: "Your claim wasn't approved",
        body: `We couldn't approve your claim to the profile of ${playerName}. Reason: ${reason}`,
      };
    case "revoke":
      return {
        title: "Your verification was removed",
        body: `The profile of ${playerName} no longer shows the green check. Reason: ${reason}`,
      };
  }
}

/** Queues the alert and the mail that tell a claim's owner of `decision`. */
export async function queueDecisionNotices(
  transaction: WriteTransaction,
  claim: Claim & { userId: string },
  decision: ClaimDecision,
): Promise<void> {
  const content = describeDecision(decision, claim);
  await queueUserMessage(transaction, claim.userId, {
    kind: "claimDecision",
    playerId: claim.playerId,
    ...content,
  });
  await transaction.enqueueJobs(decisionMailQueue, [{ data: { claimId: claim.id, decision } }]);
}

export async function sendDecisionMail(
  { database, mailer }: ServerContext,
  { claimId, decision }: DecisionMail,
): Promise<void> {
  const claim = await selectClaims(database)
    .innerJoin("users", "users.id", "claims.userId")
    .select("users.email")
    .where("claims.id", "=", claimId)
    .executeTakeFirst();
  // The account may have been deleted since the decision.
  if (!claim) return;
  const { title, body } = describeDecision(decision, claim);
  await mailer.sendMail(
    buildMail(claim.email, {
      subject: `${title} on Chalkline`,
      heading: title,
      paragraphs: decision === "approve" ? [body] : [body, CLAIM_AGAIN_HINT],
    }),
  );
}
