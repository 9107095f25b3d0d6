import { z } from "zod";

import { textSchema } from "./common";
import { inningSchema, runsSchema } from "./feedValues";
import { halfSchema } from "./games";

export const playSchema = z.object({
  id: z.string(),
  gameId: z.string(),
  seq: z.int(),
  inning: z.int(),
  half: halfSchema,
  text: z.string(),
  homeRuns: z.int().nullable().describe("The score after the play."),
  awayRuns: z.int().nullable(),
});
export type Play = z.infer<typeof playSchema>;

export const playUpdateSchema = z.object({
  seq: z.int().min(0).max(1_000_000),
  inning: inningSchema,
  half: halfSchema,
  text: textSchema.min(1).max(1000),
  homeRuns: runsSchema.nullish(),
  awayRuns: runsSchema.nullish(),
});
export type PlayUpdate = z.infer<typeof playUpdateSchema>;
