import { z } from "zod";

import { seasonSchema } from "./common";
import { teamCoverageSchema } from "./coverage";
import { leaderStatSchema } from "./leaders";
import { seasonLinesSchema } from "./players";

export const playerStatsQuerySchema = z.object({
  season: seasonSchema.optional().describe("The default is the player's latest."),
});

const playerRankSchema = z.object({
  stat: leaderStatSchema,
  nationalRank: z.int(),
  conferenceRank: z.int().nullable(),
  percentile: z
    .int()
    .nullable()
    .describe("The share of qualified players who are not ahead. Null if no one has qualified."),
});
export type PlayerRank = z.infer<typeof playerRankSchema>;

const splitSchema = z.enum([
  "home",
  "away",
  "neutral",
  "conference",
  "nonConference",
  "lastTen",
  "risp",
]);
export type Split = z.infer<typeof splitSchema>;

const splitsSchema = z.object({
  batting: z.array(z.object({ split: splitSchema, line: seasonLinesSchema.shape.batting })),
  pitching: z.array(z.object({ split: splitSchema, line: seasonLinesSchema.shape.pitching })),
  missingRispCount: z.int().describe("The games with a plate appearance that `risp` lacks."),
});
export type Splits = z.infer<typeof splitsSchema>;

/** `GET /players/:id/stats`: one season, with the team for which the player played most. */
export const playerStatsSchema = z.object({
  season: z.int(),
  teamId: z.string(),
  conferenceId: z.string().nullable(),
  coverage: teamCoverageSchema,
  ranks: z.array(playerRankSchema),
  splits: splitsSchema.describe("A split without games is left out."),
});
export type PlayerStats = z.infer<typeof playerStatsSchema>;
