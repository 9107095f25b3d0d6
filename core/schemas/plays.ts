import { z } from "zod";

import { PLAY_RESULTS } from "../plays/playDetails";
import { textSchema } from "./common";
import { inningSchema, nameSchema, runsSchema } from "./feedValues";
import { basesSchema, halfSchema } from "./games";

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
