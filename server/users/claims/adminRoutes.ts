import {
  claimQueueQuerySchema,
  claimQueueSchema,
  claimReasonSchema,
  claimResponseSchema,
} from "@chalkline/core/schemas/claims";
import { idParamsSchema } from "@chalkline/core/schemas/common";

import type { ServerContext } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import type { Routes } from "../../platform/http/routes";
import { decideClaim } from "./decideClaim";
import type { ClaimDecision } from "./decisionNotices";
import { listClaimQueue } from "./queries";

const tags = ["Claims"];
const decisionRouteSchema = {
  tags,
  params: idParamsSchema,
  response: { 200: claimResponseSchema },
};

export function registerClaimAdminRoutes(routes: Routes, context: ServerContext): void {
  const applyDecision = async (
    claimId: string,
    decision: ClaimDecision,
    reason: string | null,
  ) => ({
    claim: await runTransaction(context, (transaction) =>
      decideClaim(transaction, claimId, decision, reason),
    ),
  });

  routes.get(
    "/claims",
    {
      schema: {
        summary: "List claims by status",
        tags,
        querystring: claimQueueQuerySchema,
        response: { 200: claimQueueSchema },
      },
    },
    ({ query }) => listClaimQueue(context.database, query),
  );

  routes.post(
    "/claims/:id/approve",
    { schema: { ...decisionRouteSchema, summary: "Approve a pending claim" } },
    ({ params }) => applyDecision(params.id, "approve", null),
  );

  routes.post(
    "/claims/:id/reject",
    {
      schema: {
        ...decisionRouteSchema,
        summary: "Reject a pending claim",
        body: claimReasonSchema,
      },
    },
    ({ params, body }) => applyDecision(params.id, "reject", body.reason),
  );

  routes.post(
    "/claims/:id/revoke",
    {
      schema: {
        ...decisionRouteSchema,
        summary: "Revoke an approved claim",
        body: claimReasonSchema,
      },
    },
    ({ params, body }) => applyDecision(params.id, "revoke", body.reason),
  );
}
