import { z } from "zod";

import { gameStatusSchema, sideSchema } from "./games";
import {
  battingStatsSchema,
  decisionSchema,
  fieldingStatsSchema,
  pitchingStatsSchema,
} from "./stats";

/** A player with one roster entry: the season's on a team page, otherwise the latest. */
export const playerSchema = z.object({
  id: z.string(),
  teamId: z.string(),
  name: z.string(),
  number: z.string().nullable(),
  position: z.string().nullable(),
  classYear: z.string().nullable(),
  verified: z.boolean(),
});
export type Player = z.infer<typeof playerSchema>;

/** A season line: `G` games, and a figure for each of `keys` that is null where unknown. */
function createSeasonLineSchema<const Key extends string>(keys: Key[]) {
  const figures = Object.fromEntries(keys.map((key) => [key, z.number().nullable()]));
  return z.object({
    G: z.int(),
    ...(figures as Record<Key, z.ZodNullable<z.ZodNumber>>),
    gameCounts: z
      .record(z.string(), z.int())
      .optional()
      .describe("For each figure that covers fewer than `G` games, how many it covers."),
    partialBoxCount: z
      .int()
      .optional()
      .describe("How many of the `G` box scores stop before their games did."),
  });
}

const seasonBattingSchema = createSeasonLineSchema([
  ...battingStatsSchema.keyof().options,
  "AVG",
  "OBP",
  "SLG",
  "OPS",
]);
export type SeasonBatting = z.infer<typeof seasonBattingSchema>;

const seasonPitchingSchema = createSeasonLineSchema([
  ...pitchingStatsSchema.keyof().options,
  "GS",
  "W",
  "L",
  "SV",
  "ERA",
  "WHIP",
  "SORate",
]).extend({ IP: z.string().nullable() });
export type SeasonPitching = z.infer<typeof seasonPitchingSchema>;

const seasonFieldingSchema = createSeasonLineSchema([
  ...fieldingStatsSchema.keyof().options,
  "FPCT",
]);
export type SeasonFielding = z.infer<typeof seasonFieldingSchema>;

export const seasonLinesSchema = z.object({
  batting: seasonBattingSchema,
  pitching: seasonPitchingSchema,
  fielding: seasonFieldingSchema,
});
export type SeasonLines = z.infer<typeof seasonLinesSchema>;
export type SeasonLine = SeasonLines[keyof SeasonLines];

/** The sums of a player's lines in one team's finals. A category without lines has `G` 0. */
const seasonStatsSchema = z.object({
  playerId: z.string(),
  season: z.int(),
  teamId: z.string(),
  ...seasonLinesSchema.shape,
});
export type SeasonStats = z.infer<typeof seasonStatsSchema>;

const gameLogEntrySchema = z.object({
  gameId: z.string(),
  season: z.int(),
  date: z.string(),
  gameNumber: z.int(),
  status: gameStatusSchema,
  side: sideSchema,
  neutral: z.boolean(),
  hostBatsFirst: z.boolean(),
  teamId: z.string(),
  opponentId: z.string(),
  teamRuns: z.int().nullable(),
  opponentRuns: z.int().nullable(),
  batting: battingStatsSchema.nullable(),
  pitching: pitchingStatsSchema.nullable(),
  decision: decisionSchema.nullable(),
  fielding: fieldingStatsSchema.nullable(),
  isBoxPartial: z.boolean().optional().describe("True if the lines stop before the game did."),
});
export type GameLogEntry = z.infer<typeof gameLogEntrySchema>;

/** `GET /players/:id`. Both lists span the career, newest first. */
export const playerDetailSchema = z.object({
  player: playerSchema,
  seasons: z.array(seasonStatsSchema),
  gameLog: z.array(gameLogEntrySchema),
});
export type PlayerDetail = z.infer<typeof playerDetailSchema>;
