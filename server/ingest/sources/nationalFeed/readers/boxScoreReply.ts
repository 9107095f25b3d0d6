import { z } from "zod";

import {
  buildListSchema,
  buildOptionalSchema,
  countSchema,
  flagSchema,
  sidesByTeamIdSchema,
  textSchema,
} from "./values";

const playerSchema = z.object({
  firstName: textSchema,
  lastName: textSchema,
  number: textSchema,
  position: textSchema,
  starter: flagSchema,
  participated: flagSchema,
  batterStats: buildOptionalSchema({
    atBats: countSchema,
    runsScored: countSchema,
    hits: countSchema,
    runsBattedIn: countSchema,
    walks: countSchema,
    strikeouts: countSchema,
  }),
  hittingSeason: buildOptionalSchema({
    atBats: countSchema,
    hits: countSchema,
    doubles: countSchema,
    triples: countSchema,
    homeRuns: countSchema,
  }),
  pitcherStats: buildOptionalSchema({
    inningsPitched: textSchema,
    hitsAllowed: countSchema,
    runsAllowed: countSchema,
    earnedRunsAllowed: countSchema,
    walksAllowed: countSchema,
    strikeouts: countSchema,
    battersFaced: countSchema,
    /** Each is the season's total if the pitcher took that decision in this game, else 0. */
    win: countSchema,
    loss: countSchema,
    save: countSchema,
  }),
  fieldStats: buildOptionalSchema({
    putouts: countSchema,
    assists: countSchema,
    errors: countSchema,
    involvedInDoublePlays: countSchema,
    passedBalls: countSchema,
    stolenBasesAgainst: countSchema,
    caughtStealingBy: countSchema,
  }),
});
export type ReportedPlayer = z.infer<typeof playerSchema>;

const hitListSchema = buildListSchema(z.object({ lastName: textSchema, total: countSchema }));

const teamSchema = z.object({
  teamId: textSchema,
  playerStats: buildListSchema(playerSchema.refine((player) => player.lastName !== "")).catch([]),
  teamStats: buildOptionalSchema({
    battingStats: z.object({
      doubles: hitListSchema,
      triples: hitListSchema,
      homeRuns: hitListSchema,
    }),
  }),
});
export type ReportedTeam = z.infer<typeof teamSchema>;

export const boxScoreReplySchema = z.object({
  teams: sidesByTeamIdSchema,
  teamBoxscore: z.array(teamSchema),
});
