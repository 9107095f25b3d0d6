import { z } from "zod";

import { getTeamSport } from "../games/sports";
import { dateSchema, idSchema } from "./common";
import { gameCorrectionSchema, gameSnapshotSchema } from "./feed";
import { gameSchema } from "./games";

const correctionRecordSchema = z.object({
  id: z.int(),
  action: z.enum(["corrected", "released", "added", "voided", "restored"]),
  fields: gameCorrectionSchema.nullable().describe("Null unless the action is a correction."),
  adminEmail: z.string().nullable().describe("Null once the account is deleted."),
  createdAt: z.string(),
});
export type CorrectionRecord = z.infer<typeof correctionRecordSchema>;

/** `GET /admin/games/:id`. `history` is newest first. */
export const adminGameSchema = z.object({
  game: gameSchema,
  heldFields: gameCorrectionSchema.nullable().describe("The fields that an admin overrides."),
  voidedAt: z.string().nullable(),
  history: z.array(correctionRecordSchema),
});
export type AdminGame = z.infer<typeof adminGameSchema>;

/** `POST /admin/games` */
export const newGameSchema = gameCorrectionSchema
  .omit({ statusNote: true })
  .extend({
    date: dateSchema,
    homeId: idSchema,
    awayId: idSchema,
    status: z.enum(["scheduled", "final"]),
    gameNumber: gameSnapshotSchema.shape.gameNumber,
  })
  .refine(
    ({ homeId, awayId }) => homeId !== awayId && getTeamSport(homeId) === getTeamSport(awayId),
    "Choose two different teams of one sport.",
  )
  .refine(
    (game) =>
      game.status === "final" || (game.homeRuns ?? game.awayRuns ?? game.inning) === undefined,
    "A scheduled game has no score.",
  );
export type NewGame = z.infer<typeof newGameSchema>;
