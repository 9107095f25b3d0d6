import { z } from "zod";

import { LEADER_STATS } from "../leaders/leaderStats";
import { idSchema, seasonQuerySchema } from "./common";
import { leaderCoverageSchema } from "./coverage";

export const leaderStatSchema = z.enum(LEADER_STATS);

export const leaderSummaryQuerySchema = seasonQuerySchema.extend({
  subject: z.enum(["players", "teams"]).optional().describe("The default is `players`."),
  conferenceId: idSchema.optional(),
  teamId: idSchema.optional(),
});
export type LeaderSummaryQuery = z.infer<typeof leaderSummaryQuerySchema>;

export const leadersQuerySchema = leaderSummaryQuerySchema.extend({ stat: leaderStatSchema });
export type LeadersQuery = z.infer<typeof leadersQuerySchema>;

const leaderSchema = z.object({
  rank: z.int().describe("Ties share a rank."),
  playerId: z.string().nullable().describe("Null for a team."),
  name: z.string(),
  teamId: z.string(),
  value: z.number(),
  isPartial: z.boolean().describe("Whether a game lacks the figure, or its box score."),
  figures: z.record(z.string(), z.number().nullable()).describe("Related figures of the line."),
  partialKeys: z.array(z.string()).describe("The `figures` that some of the line's games lack."),
});
export type Leader = z.infer<typeof leaderSchema>;

const leaderBoardSchema = z.object({
  stat: leaderStatSchema,
  leaders: z.array(leaderSchema),
  moreTiedCount: z.int().describe("How many others tie the last of `leaders`."),
});
export type LeaderBoard = z.infer<typeof leaderBoardSchema>;

const leaderScopeSchema = z.object({
  season: z.int(),
  coverage: z.object({ batting: leaderCoverageSchema, pitching: leaderCoverageSchema }),
});

/** `GET /leaders`: the top 100 in one stat. */
export const leaderListSchema = leaderScopeSchema.extend(leaderBoardSchema.shape);
export type LeaderList = z.infer<typeof leaderListSchema>;

/** `GET /leaders/summary`: the top five in every stat. */
export const leaderSummarySchema = leaderScopeSchema.extend({ boards: z.array(leaderBoardSchema) });
export type LeaderSummary = z.infer<typeof leaderSummarySchema>;
