import { z } from "zod";

import { PLAY_KINDS, PLAY_RESULTS } from "../plays/playDetails";
import { BADGE_NAMES, type PlayBadge } from "../plays/wording/playBadge";
import { textSchema } from "./common";
import { inningSchema, nameSchema, runsSchema } from "./feedValues";
import { basesSchema, halfSchema } from "./games";

const textSpanSchema = z.object({
  text: z.string(),
  target: z.object({ type: z.literal("player"), id: z.string() }).optional(),
});
export type TextSpan = z.infer<typeof textSpanSchema>;

/** Each nullable field is null where neither the source nor the text of the plays gives it. */
export const playSchema = z.object({
  id: z.string(),
  gameId: z.string(),
  seq: z.int(),
  inning: z.int(),
  half: halfSchema,
  text: z.string(),
  homeRuns: z.int().nullable().describe("The score after the play."),
  awayRuns: z.int().nullable(),
  outsBefore: z.int().nullable(),
  basesBefore: basesSchema.nullable(),
  batterId: z.string().nullable(),
  pitcherId: z.string().nullable(),
  result: z.enum(PLAY_RESULTS).nullable().describe("Set if the play ends a plate appearance."),
  homeWinProbability: z.number().nullable().describe("After the play."),
  kind: z.enum(PLAY_KINDS),
  description: z.array(textSpanSchema).describe("The play in plain words. Names have a `target`."),
  badge: z.enum(Object.keys(BADGE_NAMES) as PlayBadge[]).nullable(),
  pitchSequence: z
    .string()
    .nullable()
    .describe("B ball, K called, S swinging, U other strike, F foul, H hit batter, X in play."),
  runsScored: z.int(),
  outsAfter: z.int().nullable(),
  basesAfter: basesSchema.nullable(),
});
export type Play = z.infer<typeof playSchema>;

/** A play as a source reports it. The state before it, where given, outranks `text`. */
export const playUpdateSchema = z.object({
  seq: z.int().min(0).max(1_000_000),
  inning: inningSchema,
  half: halfSchema,
  text: textSchema.min(1).max(1000),
  homeRuns: runsSchema.nullish(),
  awayRuns: runsSchema.nullish(),
  outsBefore: z.int().min(0).max(3).nullish(),
  basesBefore: basesSchema.nullish(),
  runnersBefore: z
    .array(nameSchema.nullable())
    .length(3)
    .nullish()
    .describe("The names of the runners on first, second and third; null for an empty base."),
  batter: nameSchema.nullish(),
  pitcher: nameSchema.nullish(),
});
export type PlayUpdate = z.infer<typeof playUpdateSchema>;
