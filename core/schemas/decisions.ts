import { z } from "zod";

const decisionNamesSchema = z
  .array(z.string().nullable())
  .length(3)
  .describe("The surnames of the winning, losing and saving pitchers.");
export type DecisionNames = z.infer<typeof decisionNamesSchema>;

/** `GET /games/decisions?sport&date`, by game id. */
export const dateDecisionsSchema = z.object({
  decisions: z.record(z.string(), decisionNamesSchema),
});
export type DateDecisions = z.infer<typeof dateDecisionsSchema>;
