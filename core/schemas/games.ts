import { z } from "zod";

import { dateSchema, sportSchema } from "./common";
import { recapSchema } from "./recaps";
import {
  battingStatsSchema,
  decisionSchema,
  fieldingStatsSchema,
  pitchingStatsSchema,
} from "./stats";

export const gameStatusSchema = z.enum(["scheduled", "live", "final", "postponed", "cancelled"]);
export type GameStatus = z.infer<typeof gameStatusSchema>;

export const halfSchema = z.enum(["top", "bottom"]);
export type Half = z.infer<typeof halfSchema>;

export const sideSchema = z.enum(["home", "away"]);
export type Side = z.infer<typeof sideSchema>;

/** Whether first, second and third base are occupied. */
export const basesSchema = z.tuple([z.boolean(), z.boolean(), z.boolean()]);
export type Bases = z.infer<typeof basesSchema>;

/** `null` means that no source has reported the value. */
export const gameSchema = z.object({
  id: z.string(),
  sport: sportSchema,
  season: z.int(),
  date: z.string(),
  startTime: z.string().nullable(),
  gameNumber: z.int(),
  homeId: z.string(),
  awayId: z.string(),
  status: gameStatusSchema,
  statusNote: z.string().nullable(),
  homeRuns: z.int().nullable(),
  awayRuns: z.int().nullable(),
  inning: z.int().nullable(),
  half: halfSchema.nullable(),
  balls: z.int().nullable(),
  strikes: z.int().nullable(),
  outs: z.int().nullable(),
  bases: basesSchema.nullable(),
  scheduledInnings: z.int(),
  neutral: z.boolean(),
  conferenceGame: z.boolean().nullable(),
  postseason: z.boolean(),
  bracketNodeId: z.string().nullable(),
  updatedAt: z.string(),
});
export type Game = z.infer<typeof gameSchema>;

const lineScoreRowSchema = z.object({
  innings: z
    .array(z.int().min(0).max(99).nullable())
    .max(40)
    .describe("Runs by inning; null where the side did not bat."),
  hits: z.int().min(0).max(999).nullable(),
  errors: z.int().min(0).max(999).nullable(),
});
export const lineScoreSchema = z.object({ home: lineScoreRowSchema, away: lineScoreRowSchema });
export type LineScore = z.infer<typeof lineScoreSchema>;

export const playSchema = z.object({
  id: z.string(),
  gameId: z.string(),
  seq: z.int(),
  inning: z.int(),
  half: halfSchema,
  text: z.string(),
  homeRuns: z.int().nullable().describe("The score after the play."),
  awayRuns: z.int().nullable(),
});
export type Play = z.infer<typeof playSchema>;

const boxLineBaseSchema = z.object({
  gameId: z.string(),
  playerId: z.string(),
  side: sideSchema,
  name: z.string(),
  number: z.string().nullable(),
  position: z.string().nullable(),
  starter: z.boolean().nullable(),
  verified: z.boolean(),
});

const battingLineSchema = boxLineBaseSchema.extend({
  type: z.literal("bat"),
  stats: battingStatsSchema,
});
export type BattingLine = z.infer<typeof battingLineSchema>;

const pitchingLineSchema = boxLineBaseSchema.extend({
  type: z.literal("pitch"),
  decision: decisionSchema.nullable(),
  stats: pitchingStatsSchema.extend({ IP: z.string().optional() }),
});
export type PitchingLine = z.infer<typeof pitchingLineSchema>;

const fieldingLineSchema = boxLineBaseSchema.extend({
  type: z.literal("field"),
  stats: fieldingStatsSchema,
});
export type FieldingLine = z.infer<typeof fieldingLineSchema>;

export const scoreboardQuerySchema = z.object({ sport: sportSchema, date: dateSchema });
export type ScoreboardQuery = z.infer<typeof scoreboardQuerySchema>;

/** `GET /games?sport&date` */
export const scoreboardSchema = z.object({ games: z.array(gameSchema) });
export type Scoreboard = z.infer<typeof scoreboardSchema>;

/** `GET /games/:id`. `box` is in lineup order and `plays` in playing order. */
export const gameDetailSchema = z.object({
  game: gameSchema.extend({
    venue: z.string().nullable(),
    batter: z.string().nullable(),
    pitcher: z.string().nullable(),
    lineScore: lineScoreSchema.nullable(),
  }),
  box: z.array(z.discriminatedUnion("type", [battingLineSchema, pitchingLineSchema])),
  fielding: z.array(fieldingLineSchema),
  plays: z.array(playSchema),
  recap: recapSchema.nullable(),
});
export type GameDetail = z.infer<typeof gameDetailSchema>;

/** `GET /games/dates?sport`: every date with games, ascending. */
export const gameDatesSchema = z.object({ dates: z.array(z.string()) });
export type GameDates = z.infer<typeof gameDatesSchema>;
