import { z } from "zod";

import { MAX_FEEDBACK_LENGTH } from "../accounts/accountRules";
import { pageQuerySchema, pageSchema } from "./editorial";
import { idempotencyKeySchema } from "./idempotency";

const EMPTY_MESSAGE = "Write a few words first.";

/** `POST /feedback` */
export const feedbackRequestSchema = z.object({
  text: z
    .string(EMPTY_MESSAGE)
    .trim()
    .min(1, EMPTY_MESSAGE)
    .max(MAX_FEEDBACK_LENGTH, "Feedback can be up to 2,000 characters."),
  idempotencyKey: idempotencyKeySchema,
});
export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;

export const feedbackReceiptSchema = z.object({
  feedback: z.object({ id: z.int(), text: z.string(), createdAt: z.string() }),
});
export type FeedbackReceipt = z.infer<typeof feedbackReceiptSchema>;

const feedbackStatusSchema = z.enum(["open", "archived"]);
export type FeedbackStatus = z.infer<typeof feedbackStatusSchema>;

export const feedbackParamsSchema = z.object({ id: z.coerce.number<number>().int().min(1) });

/** `PATCH /admin/feedback/:id` */
export const feedbackChangesSchema = z.object({ status: feedbackStatusSchema });

/** `GET /admin/feedback?status&offset` */
export const feedbackQuerySchema = pageQuerySchema.extend({
  status: feedbackStatusSchema.default("open"),
});

const feedbackEntrySchema = feedbackReceiptSchema.shape.feedback.extend({
  email: z.string().nullable().describe("Null for a guest."),
  status: feedbackStatusSchema,
});
export type FeedbackEntry = z.infer<typeof feedbackEntrySchema>;

export const feedbackPageSchema = pageSchema.extend({ feedback: z.array(feedbackEntrySchema) });
export type FeedbackPage = z.infer<typeof feedbackPageSchema>;
