import { z } from "zod";

import { idSchema, sportSchema, textSchema } from "./common";
import { pageQuerySchema, pageSchema } from "./editorial";

export const playerMergeSchema = z.object({ keptId: idSchema, duplicateId: idSchema });
export type PlayerMerge = z.infer<typeof playerMergeSchema>;

/** The body of `POST /admin/players/merge`. */
export const mergeRequestSchema = playerMergeSchema.extend({
  allowTwoTeams: z
    .boolean()
    .optional()
    .describe("Must be true to merge players who were on different teams in one season."),
});
export type MergeRequest = z.infer<typeof mergeRequestSchema>;

/** The body of `PUT /admin/players/:id/name`. */
export const playerRenameSchema = z.object({
  name: textSchema
    .max(100, "Use 100 characters or fewer.")
    .regex(/\p{L}/u, "Enter the player’s name."),
});
export type PlayerRename = z.infer<typeof playerRenameSchema>;

/** `GET /admin/players/merges?sport&offset` */
export const mergeHistoryQuerySchema = pageQuerySchema.extend({ sport: sportSchema });

const suggestionKindSchema = z.enum(["teammates", "transfers"]);
export type SuggestionKind = z.infer<typeof suggestionKindSchema>;

/** `GET /admin/players/duplicates?sport&kind&offset` */
export const mergeSuggestionQuerySchema = mergeHistoryQuerySchema.extend({
  kind: suggestionKindSchema.optional().describe("Defaults to both kinds."),
});
export type MergeSuggestionQuery = z.infer<typeof mergeSuggestionQuerySchema>;

const namedMergeSchema = playerMergeSchema.extend({
  keptName: z.string(),
  duplicateName: z.string(),
});

const mergeSuggestionSchema = namedMergeSchema.extend({
  teamId: z.string(),
  season: z.int(),
  formerTeamId: z
    .string()
    .nullable()
    .describe("The team that a transfer left. Null for teammates."),
});
export type MergeSuggestion = z.infer<typeof mergeSuggestionSchema>;

export const mergeSuggestionPageSchema = pageSchema.extend({
  suggestions: z.array(mergeSuggestionSchema),
});
export type MergeSuggestionPage = z.infer<typeof mergeSuggestionPageSchema>;

const mergeRecordSchema = namedMergeSchema.extend({
  teamId: z.string().nullable().describe("The duplicate's latest team."),
  isAutomatic: z.boolean(),
  mergedAt: z.string(),
});
export type MergeRecord = z.infer<typeof mergeRecordSchema>;

export const mergeHistoryPageSchema = pageSchema.extend({ merges: z.array(mergeRecordSchema) });
export type MergeHistoryPage = z.infer<typeof mergeHistoryPageSchema>;
