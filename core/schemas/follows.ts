import { z } from "zod";

import { MAX_UNFOLLOW_REVISION_COUNT } from "../accounts/accountRules";
import { idSchema } from "./common";
import { gameSchema } from "./games";
import { battingStatsSchema, decisionSchema, pitchingStatsSchema } from "./stats";

const followTargetSchema = z.object({
  targetType: z.enum(["team", "player"]),
  targetId: idSchema,
});
export type FollowTarget = z.infer<typeof followTargetSchema>;
export type FollowTargetType = FollowTarget["targetType"];

const revisionSchema = z.string().min(1).max(40);

/** `PUT /follows` */
export const followRequestSchema = followTargetSchema.extend({
  revision: revisionSchema.optional().describe("The follow's new revision. Random by default."),
});
export type FollowRequest = z.infer<typeof followRequestSchema>;

/** `DELETE /follows` */
export const unfollowRequestSchema = followTargetSchema.extend({
  revisions: z
    .array(revisionSchema)
    .max(MAX_UNFOLLOW_REVISION_COUNT)
    .optional()
    .describe("If given, a follow with any other revision is kept."),
});
export type UnfollowRequest = z.infer<typeof unfollowRequestSchema>;

/** A followed player, as on their latest roster. */
const followedPlayerSchema = z.object({
  name: z.string(),
  verified: z.boolean(),
  teamId: z.string().nullable(),
  number: z.string().nullable(),
  position: z.string().nullable(),
});
export type FollowedPlayer = z.infer<typeof followedPlayerSchema>;

export const followSchema = followTargetSchema.extend({
  createdAt: z.string(),
  revision: z.string().describe("Identifies the latest PUT of this follow."),
  player: followedPlayerSchema.nullable().describe("Null for a team."),
});
export type Follow = z.infer<typeof followSchema>;

/** `GET`, `PUT` and `DELETE /follows`: oldest first. */
export const followListSchema = z.object({ follows: z.array(followSchema) });
export type FollowList = z.infer<typeof followListSchema>;

const playerGameSchema = z.object({
  playerId: z.string(),
  teamId: z.string(),
  game: gameSchema,
  batting: battingStatsSchema.nullable(),
  pitching: pitchingStatsSchema.nullable(),
  decision: decisionSchema.nullable(),
});
export type PlayerGame = z.infer<typeof playerGameSchema>;

/** `GET /follows/games` */
export const followedGamesSchema = z.object({
  games: z
    .array(z.object({ teamId: z.string(), game: gameSchema }))
    .describe("Each followed team's live game, else its next, else its latest final."),
  playerGames: z
    .array(playerGameSchema)
    .describe("Today's games of each followed player's team, with the player's line."),
});
export type FollowedGames = z.infer<typeof followedGamesSchema>;
