import { z } from "zod";

import { ALERT_KINDS } from "../accounts/alertKinds";
import { gameSchema } from "./games";

const alertKindSchema = z.enum(ALERT_KINDS);

/** A tap opens the game, or the player if `gameId` is null. */
const alertMessageSchema = z.object({
  id: z.int(),
  kind: alertKindSchema,
  title: z.string(),
  body: z.string(),
  gameId: z.string().nullable(),
  playerId: z.string().nullable(),
  createdAt: z.string(),
});
export type AlertMessage = z.infer<typeof alertMessageSchema>;

const followedGameSchema = gameSchema.pick({
  id: true,
  sport: true,
  date: true,
  status: true,
  homeRuns: true,
  awayRuns: true,
});
export type FollowedGame = z.infer<typeof followedGameSchema>;

/** Part of every `GET /me/sync` response. */
export const alertStateSchema = z.object({
  enabledKinds: z.array(alertKindSchema),
  messages: z
    .array(alertMessageSchema)
    .describe("Unexpired messages since this session posted to /me/push, oldest first."),
  followedGames: z
    .array(followedGameSchema)
    .describe("Followed teams' games that are live or have just ended, whatever `enabledKinds`."),
});
export type AlertState = z.infer<typeof alertStateSchema>;

/** `PATCH /me/alerts` */
export const alertToggleSchema = z.object({ kind: alertKindSchema, enabled: z.boolean() });
export type AlertToggle = z.infer<typeof alertToggleSchema>;

/** `POST /me/push` */
export const pushDeviceSchema = z.object({
  token: z.string().min(1).max(512),
  platform: z.enum(["ios", "android", "web"]),
});
export type PushDevice = z.infer<typeof pushDeviceSchema>;
