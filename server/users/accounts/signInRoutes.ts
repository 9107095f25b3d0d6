import { CODE_RESEND_WAIT_SECONDS } from "@chalkline/core/accounts/accountRules";
import {
  codeRequestSchema,
  codeSentSchema,
  sessionSchema,
  signInRequestSchema,
} from "@chalkline/core/schemas/accounts";

import type { ServerContext } from "../../platform/context";
import { readBearerToken } from "../../platform/http/bearerTokens";
import type { Routes } from "../../platform/http/routes";
import type { CodeMailContent } from "./codeMail";
import { hashAddress, hashClient, type CodeRecipient } from "./codeHashes";
import { redeemCode } from "./redeemCode";
import { sendCode } from "./sendCode";
import { createSession, deleteSession } from "./sessions";

const tags = ["Accounts"];

/** Per route and IP address. It leaves room for a stadium whose fans share one address. */
const config = { rateLimit: { max: 1200, timeWindow: "1 minute" } };

const SIGN_IN_MAIL: CodeMailContent = {
  subject: "Your Chalkline sign-in code",
  heading: "Your sign-in code",
  instruction: "Enter this code in Chalkline to sign in.",
  lifetimeMinutes: 10,
};

function buildRecipient(email: string): CodeRecipient {
  return { purpose: "sign_in", address: email, userId: null };
}

export function registerSignInRoutes(routes: Routes, context: ServerContext): void {
  routes.post(
    "/auth/code",
    {
      config,
      schema: {
        summary: "Mail a sign-in code",
        tags,
        body: codeRequestSchema,
        response: { 200: codeSentSchema },
      },
    },
    async ({ body }) => {
      await sendCode(context, buildRecipient(body.email), SIGN_IN_MAIL);
      return {
        expiresInSeconds: SIGN_IN_MAIL.lifetimeMinutes * 60,
        resendAfterSeconds: CODE_RESEND_WAIT_SECONDS,
      };
    },
  );

  routes.post(
    "/auth/verify",
    {
      config,
      schema: {
        summary: "Exchange a code for a session token, creating the account if it is new",
        tags,
        body: signInRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    ({ body: { email, code }, ip }) => {
      const guesser = {
        addressHash: hashAddress(context.settings, email),
        clientHash: hashClient(context.settings, email, ip),
      };
      const attempt = { recipient: buildRecipient(email), code, guesser };
      return redeemCode(context, attempt, async (transaction) => {
        const user = await transaction.database
          .insertInto("users")
          .values({ email, createdAt: transaction.now.toISOString() })
          .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
          .returningAll()
          .executeTakeFirstOrThrow();
        const token = await createSession(transaction, user.id);
        return { token, user: { ...user, pushToken: null } };
      });
    },
  );

  routes.post(
    "/auth/sign-out",
    { schema: { summary: "End this device's session", tags } },
    async (request, reply) => {
      await deleteSession(context, readBearerToken(request));
      return reply.status(204).send();
    },
  );
}
