import {
  feedbackChangesSchema,
  feedbackPageSchema,
  feedbackParamsSchema,
  feedbackQuerySchema,
  feedbackReceiptSchema,
  feedbackRequestSchema,
} from "@chalkline/core/schemas/feedback";

import { requireUser } from "../accounts/authenticate";
import type { ServerContext } from "../../platform/context";
import { selectPage } from "../../platform/database/pagination";
import { readBearerToken } from "../../platform/http/bearerTokens";
import { createNotFoundError } from "../../platform/http/errors";
import type { Routes } from "../../platform/http/routes";

const tags = ["Feedback"];

export function registerFeedbackRoutes(routes: Routes, context: ServerContext): void {
  routes.post(
    "/feedback",
    {
      config: { rateLimit: { max: 300, timeWindow: "1 minute" } },
      schema: {
        summary: "Send feedback, as a user or a guest",
        tags,
        body: feedbackRequestSchema,
        response: { 201: feedbackReceiptSchema },
      },
    },
    async (request, reply) => {
      const user = readBearerToken(request) ? await requireUser(context, request) : null;
      const { text, idempotencyKey } = request.body;
      const createdAt = context.clock.now().toISOString();
      const feedback = await context.database
        .insertInto("feedback")
        .values({ userId: user?.id, text, idempotencyKey, createdAt })
        .onConflict((conflict) => conflict.column("idempotencyKey").doUpdateSet({ text }))
        .returning(["id", "text", "createdAt"])
        .executeTakeFirstOrThrow();
      return reply.status(201).send({ feedback });
    },
  );
}

export function registerFeedbackAdminRoutes(routes: Routes, { database }: ServerContext): void {
  routes.get(
    "/feedback",
    {
      schema: {
        summary: "List feedback, newest first",
        tags,
        querystring: feedbackQuerySchema,
        response: { 200: feedbackPageSchema },
      },
    },
    async ({ query }) => {
      const newestFirst = database
        .selectFrom("feedback")
        .leftJoin("users", "users.id", "feedback.userId")
        .select(["feedback.id", "text", "status", "feedback.createdAt", "email"])
        .where("status", "=", query.status)
        .orderBy("feedback.id", "desc");
      const { rows, nextOffset } = await selectPage(newestFirst, query.offset);
      return { feedback: rows, nextOffset };
    },
  );

  routes.patch(
    "/feedback/:id",
    {
      schema: {
        summary: "Archive or reopen feedback",
        tags,
        params: feedbackParamsSchema,
        body: feedbackChangesSchema,
      },
    },
    async ({ params, body }, reply) => {
      const { numUpdatedRows } = await database
        .updateTable("feedback")
        .set({ status: body.status })
        .where("id", "=", params.id)
        .executeTakeFirst();
      if (numUpdatedRows === 0n) throw createNotFoundError("feedback");
      return reply.status(204).send();
    },
  );
}
