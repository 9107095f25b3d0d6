import { z } from "zod";

const prizeSchema = z.enum([
  "conference_title",
  "super_regional",
  "world_series",
  "finals",
  "national_title",
]);
export type Prize = z.infer<typeof prizeSchema>;

const sidesSchema = z.enum(["home", "away", "both"]);
export type Sides = z.infer<typeof sidesSchema>;

/** What a tournament game decides. Its own result changes none of the fields. */
export const stakesSchema = z.object({
  event: z.string().describe('As in "Athens Regional" or "SEC Tournament".'),
  prize: prizeSchema.optional().describe("What a win earns for the `clinching` sides."),
  clinching: sidesSchema.optional(),
  facingElimination: sidesSchema.optional(),
  opponentId: z.string().optional().describe("The team that the winner plays next."),
  necessity: z.enum(["if_necessary", "not_needed"]).optional(),
});
export type Stakes = z.infer<typeof stakesSchema>;
