import { z } from "zod";

export const recapSchema = z.object({
  gameId: z.string(),
  title: z.string(),
  body: z.string(),
  publishedAt: z.string(),
});
export type Recap = z.infer<typeof recapSchema>;
