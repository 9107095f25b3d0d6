import { z } from "zod";

import { sportSchema } from "./common";
import { bodySchema, headlineSchema, pageSchema } from "./editorial";

export const standoutSchema = z.object({
  role: z.enum(["winningPitcher", "topPitcher", "topHitter", "save"]),
  playerId: z.string().describe("The player's line is in the game's `box`."),
});
export type Standout = z.infer<typeof standoutSchema>;

/** The public recap. It says when an admin edited it, and never which admin. */
export const recapSchema = z.object({
  gameId: z.string(),
  title: z.string(),
  body: z.string().describe("Plain text, with a blank line between paragraphs."),
  publishedAt: z.string(),
  editedAt: z.string().nullable(),
  standouts: z.array(standoutSchema),
});
export type Recap = z.infer<typeof recapSchema>;

export const recapFormSchema = z.object({
  title: headlineSchema,
  body: bodySchema.min(1, "Write the recap before saving it."),
});
export type RecapForm = z.infer<typeof recapFormSchema>;

export const recapEditSchema = recapFormSchema.extend({
  version: z
    .int32()
    .min(0)
    .describe("The version that the change started from; 0 for a new recap."),
});
export type RecapEdit = z.infer<typeof recapEditSchema>;

const adminRecapSummarySchema = z.object({
  ...recapSchema.pick({ gameId: true, title: true, editedAt: true }).shape,
  needsReview: z.boolean().describe("The game or a next game changed after the recap was edited."),
  sport: sportSchema,
  date: z.string(),
  homeName: z.string(),
  awayName: z.string(),
  homeRuns: z.int().nullable(),
  awayRuns: z.int().nullable(),
});
export type AdminRecapSummary = z.infer<typeof adminRecapSummarySchema>;

export const adminRecapFiltersSchema = z.object({
  state: z.enum(["flagged", "edited"]).optional(),
  sport: sportSchema.optional(),
  q: z.string().trim().max(100).optional().describe("Part of a team's name or of the headline."),
});
export type AdminRecapFilters = z.infer<typeof adminRecapFiltersSchema>;

/** `GET /admin/recaps`: flagged recaps, then the newest games. */
export const adminRecapListSchema = pageSchema.extend({ recaps: z.array(adminRecapSummarySchema) });
export type AdminRecapList = z.infer<typeof adminRecapListSchema>;

export const adminRecapSchema = adminRecapSummarySchema.extend({
  body: z.string(),
  version: z.int().describe("0, with an empty title and body, for a final that has no recap."),
  editedBy: z.string().nullable().describe("The editor's address, until that account is deleted."),
  generated: z
    .object({ title: z.string(), body: z.string() })
    .nullable()
    .describe("What the writer makes of the game's current data, if that is enough for a recap."),
});
export type AdminRecap = z.infer<typeof adminRecapSchema>;
