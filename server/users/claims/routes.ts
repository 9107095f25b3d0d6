import {
  claimCodeSchema,
  claimRequestSchema,
  claimResponseSchema,
} from "@chalkline/core/schemas/claims";
import { idParamsSchema } from "@chalkline/core/schemas/common";

import { requireUser } from "../accounts/authenticate";
import type { ServerContext } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import { readBearerToken } from "../../platform/http/bearerTokens";
import type { Routes } from "../../platform/http/routes";
import { findUserClaim } from "./queries";
import { confirmClaim, startClaim, withdrawClaim } from "./submitClaim";

const tags = ["Claims"];
const response = { 200: claimResponseSchema };
const params = idParamsSchema;

/** Bounds how many school addresses one session can have mailed. */
const rateLimit = { max: 20, timeWindow: "1 hour", keyGenerator: readBearerToken };

export function registerClaimRoutes(routes: Routes, context: ServerContext): void {
  const loadResponse = async (userId: string) => ({
    claim: await findUserClaim(context.database, userId),
  });

  routes.get(
    "/me/claim",
    { schema: { summary: "Get the user's claim", tags, response } },
    async (request) => {
      const user = await requireUser(context, request);
      return loadResponse(user.id);
    },
  );

  routes.post(
    "/claims",
    {
      config: { rateLimit },
      schema: {
        summary: "Claim a player and mail a code",
        tags,
        body: claimRequestSchema,
        response,
      },
    },
    async (request) => {
      const user = await requireUser(context, request);
      await startClaim(context, user.id, request.body);
      return loadResponse(user.id);
    },
  );

  routes.post(
    "/claims/:id/code",
    {
      schema: {
        summary: "Confirm a claim with its code",
        tags,
        params,
        body: claimCodeSchema,
        response,
      },
    },
    async (request) => {
      const user = await requireUser(context, request);
      await confirmClaim(context, user.id, request.params.id, request.body.code);
      return loadResponse(user.id);
    },
  );

  routes.delete(
    "/claims/:id",
    { schema: { summary: "Withdraw an undecided claim", tags, params, response } },
    async (request) => {
      const user = await requireUser(context, request);
      await runTransaction(context, (transaction) =>
        withdrawClaim(transaction, user.id, request.params.id),
      );
      return loadResponse(user.id);
    },
  );
}
