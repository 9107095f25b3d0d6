import { z } from "zod";

import { recordDifferenceSchema } from "./teams";

/** A game that may explain why a team's record differs from the NCAA's. */
const likelyGameSchema = z.object({
  reason: z.enum(["unplayed", "unknown_opponent", "short_series", "doubled", "disputed"]),
  gameId: z.string().nullable().describe("Null for a game that is not stored."),
  date: z.string(),
  homeId: z.string().nullable(),
  awayId: z.string().nullable(),
});
export type LikelyGame = z.infer<typeof likelyGameSchema>;

const teamCheckSchema = recordDifferenceSchema.extend({ likelyGames: z.array(likelyGameSchema) });
export type TeamCheck = z.infer<typeof teamCheckSchema>;

/** `GET /admin/data-check?sport&season` */
export const dataCheckSchema = z.object({
  season: z.int(),
  throughDate: z.string().nullable().describe("Null until the NCAA's records are stored."),
  checkedTeamCount: z.int(),
  teams: z.array(teamCheckSchema).describe("The teams that differ, by the most games first."),
});
export type DataCheck = z.infer<typeof dataCheckSchema>;
