import { z } from "zod";

const gameSpanSchema = z.object({ gameCount: z.int(), lastDate: z.string().nullable() });

/** A team's finals, and in each category those of them that have a whole box score. */
export const teamCoverageSchema = z.object({
  finals: gameSpanSchema,
  batting: gameSpanSchema,
  pitching: gameSpanSchema,
  fielding: gameSpanSchema,
});
export type TeamCoverage = z.infer<typeof teamCoverageSchema>;

export const leaderCoverageSchema = z.object({
  teamCount: z.int().describe("The teams with a final."),
  unrankedTeamCount: z.int().describe("Those that lack too many box scores to be ranked in rates."),
  stopDate: z.string().nullable().describe("The last date with lines, if later finals have none."),
});
export type LeaderCoverage = z.infer<typeof leaderCoverageSchema>;
