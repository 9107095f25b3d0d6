import { z } from "zod";

export const MAX_REASON_LENGTH = 500;

export const claimStatusSchema = z.enum(["code_sent", "pending", "approved", "rejected"]);

/** A claim as its owner sees it. */
export const claimSchema = z.object({
  id: z.string(),
  playerId: z.string(),
  playerName: z.string(),
  schoolEmail: z.string(),
  status: claimStatusSchema,
  reason: z.string().nullable(),
  updatedAt: z.string(),
});
export type Claim = z.infer<typeof claimSchema>;
