import { z } from "zod";

import { idSchema, textSchema } from "./common";
import { feedResponseSchema } from "./feed";
import { gameSchema, lineScoreSchema } from "./games";

export const feedKeyNameSchema = textSchema
  .max(80, "The name must have at most 80 characters.")
  // A name of digits alone could be mistaken for another key's id when revoking.
  .regex(/\p{L}/u, "The name must contain a letter.");

/** `POST /admin/feed-keys` */
export const newFeedKeySchema = z.object({
  name: feedKeyNameSchema,
  teamId: idSchema.nullable().describe("Null allows every team's games."),
});
export type NewFeedKey = z.infer<typeof newFeedKeySchema>;

export const createdFeedKeySchema = z.object({ key: z.string().describe("Shown only once.") });
export type CreatedFeedKey = z.infer<typeof createdFeedKeySchema>;

/** `GET /feed/key` */
export const feedKeyOwnerSchema = z.object({ name: z.string(), teamId: z.string().nullable() });
export type FeedKeyOwner = z.infer<typeof feedKeyOwnerSchema>;

const feedKeySchema = feedKeyOwnerSchema.extend({
  id: z.int(),
  createdAt: z.string(),
  revokedAt: z.string().nullable(),
  gameCount: z.int().describe("The stored games that the key has reported."),
  exclusiveGameCount: z.int().describe("Those of them that no other source has reported."),
});
export type FeedKey = z.infer<typeof feedKeySchema>;

/** `GET /admin/feed-keys`, oldest first. */
export const feedKeyListSchema = z.object({ keys: z.array(feedKeySchema) });
export type FeedKeyList = z.infer<typeof feedKeyListSchema>;

/** `POST /admin/feed-keys/:id/void` */
export const feedKeyVoidResultSchema = z.object({
  voidedGameCount: z.int(),
  keptGameCount: z.int().describe("The games that another source has reported too."),
});
export type FeedKeyVoidResult = z.infer<typeof feedKeyVoidResultSchema>;

const gameSummarySchema = z.object({
  game: gameSchema.extend({ lineScore: lineScoreSchema.nullable() }),
  playerCount: z.int().describe("The players in the box score."),
  playCount: z.int(),
  lastPlayText: z.string().nullable(),
});
export type PressBoxSummary = z.infer<typeof gameSummarySchema>;

/** `POST /feed/statcrew/test`: the result that the file would get, and its game afterwards. */
export const pressBoxReportSchema = feedResponseSchema.shape.results.element
  .omit({ gameId: true })
  .extend({ summary: gameSummarySchema.nullable() });
export type PressBoxReport = z.infer<typeof pressBoxReportSchema>;
