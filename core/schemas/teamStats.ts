import { z } from "zod";

import { teamCoverageSchema } from "./coverage";
import { playerSchema, seasonLinesSchema } from "./players";

/** `GET /teams/:id/stats` */
export const teamStatsSchema = z.object({
  season: z.int(),
  players: z.array(playerSchema.extend(seasonLinesSchema.shape)),
  totals: seasonLinesSchema.describe("`G`, `W` and `L` count every final of the team."),
  coverage: teamCoverageSchema,
});
export type TeamStats = z.infer<typeof teamStatsSchema>;
