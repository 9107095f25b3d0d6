import { z } from "zod";

import { gameSchema } from "./games";
import { leaderStatSchema } from "./leaders";
import { standingSchema } from "./standings";

const previewLeaderSchema = z.object({
  stat: leaderStatSchema,
  playerId: z.string(),
  name: z.string(),
  value: z.number(),
  partialGameCount: z
    .int()
    .nullable()
    .describe("How many of the team's finals `value` covers. Null if it covers all."),
});

const previewSideSchema = z.object({
  standing: standingSchema,
  rating: z
    .number()
    .nullable()
    .describe("The power index after the previous week. Null outside Division I."),
  runsPerGame: z
    .object({ scored: z.number(), allowed: z.number() })
    .nullable()
    .describe("Null before the season's first final."),
  recentGames: z.array(gameSchema).describe("The season's last five finals, newest first."),
  leaders: z.array(previewLeaderSchema),
});
export type PreviewSide = z.infer<typeof previewSideSchema>;

/** `GET /games/:id/preview`. Everything is as it stood before the first pitch. */
export const gamePreviewSchema = z.object({
  home: previewSideSchema,
  away: previewSideSchema,
  homeWinProbability: z.number().describe("Above 0 and below 1."),
  series: gameSchema.shape.series,
  meetings: z.array(gameSchema).describe("Up to 10 earlier finals of any season, newest first."),
});
export type GamePreview = z.infer<typeof gamePreviewSchema>;
