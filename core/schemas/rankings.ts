import { z } from "zod";

import { dateSchema, seasonQuerySchema, sportSchema, textSchema } from "./common";
import { teamRecordSchema } from "./teams";

const rankingSystemSchema = z.enum(["poll", "power"]);
export type RankingSystem = z.infer<typeof rankingSystemSchema>;

const rankingSchema = z.object({
  sport: sportSchema,
  system: rankingSystemSchema,
  week: z.int().describe("1 is the week of the system's first ranking of the season."),
  date: z.string().describe("The poll's date, or the Sunday that ends the power index's week."),
  teamId: z.string(),
  rank: z.int(),
  prevRank: z.int().nullable(),
  rating: z.number().nullable(),
  record: teamRecordSchema.describe("On the date of a poll. Current in the power index."),
});
export type Ranking = z.infer<typeof rankingSchema>;

export const rankingsQuerySchema = seasonQuerySchema.extend({ system: rankingSystemSchema });
export type RankingsQuery = z.infer<typeof rankingsQuerySchema>;

/** `GET /rankings?sport&system&season`: the latest week, by rank. */
export const rankingListSchema = z.object({
  season: z.int(),
  date: z.string().nullable(),
  pollName: z.string().nullable(),
  hasPreviousWeek: z.boolean().describe("If true, a null `prevRank` means newly ranked."),
  rankings: z.array(rankingSchema),
});
export type RankingList = z.infer<typeof rankingListSchema>;

/** The body of `POST /admin/polls`. */
export const pollEntrySchema = z.object({
  sport: sportSchema,
  name: textSchema.min(1, "Enter the poll's name.").max(60, "Use 60 characters or fewer."),
  date: dateSchema,
  text: z
    .string()
    .regex(/\S/, "Paste the poll, one team a line.")
    .max(10_000, "That is too long for one poll."),
});

/** The body of `POST /admin/polls/preview`. */
export const pollTextSchema = pollEntrySchema.pick({ sport: true, text: true });
export type PollText = z.infer<typeof pollTextSchema>;

const pollLineBaseSchema = z.object({ lineNumber: z.int(), text: z.string() });

const pollLineSchema = z.discriminatedUnion("status", [
  pollLineBaseSchema.extend({ status: z.literal("ranked"), rank: z.int(), teamId: z.string() }),
  pollLineBaseSchema.extend({ status: z.literal("ignored") }),
  pollLineBaseSchema.extend({ status: z.literal("invalid"), reason: z.string() }),
]);
export type PollLine = z.infer<typeof pollLineSchema>;

/** How each non-empty line of a pasted poll was understood. */
export const pollPreviewSchema = z.object({ lines: z.array(pollLineSchema) });
export type PollPreview = z.infer<typeof pollPreviewSchema>;
