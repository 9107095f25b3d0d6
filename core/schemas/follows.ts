import { z } from "zod";

import { idSchema } from "./common";
import { gameSchema } from "./games";

export const followTargetSchema = z.object({
  targetType: z.enum(["team", "player"]),
  targetId: idSchema,
});
export type FollowTarget = z.infer<typeof followTargetSchema>;
export type FollowTargetType = FollowTarget["targetType"];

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
  player: followedPlayerSchema.nullable().describe("Null for a team."),
});
export type Follow = z.infer<typeof followSchema>;

/** `GET`, `PUT` and `DELETE /follows`: oldest first. */
export const followListSchema = z.object({ follows: z.array(followSchema) });
export type FollowList = z.infer<typeof followListSchema>;

/** `GET /follows/games`: each followed team's live game, else its next, else its latest final. */
export const followedGamesSchema = z.object({
  games: z.array(z.object({ teamId: z.string(), game: gameSchema })),
});
export type FollowedGames = z.infer<typeof followedGamesSchema>;
