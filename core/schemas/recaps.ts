import { z } from "zod";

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
