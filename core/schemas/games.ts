import { z } from "zod";

import { dateSchema, sportSchema } from "./common";
import { stakesSchema } from "./stakes";

export const gameStatusSchema = z.enum(["scheduled", "live", "final", "postponed", "cancelled"]);
export type GameStatus = z.infer<typeof gameStatusSchema>;

export const stageSchema = z.enum([
  "regular",
  "exhibition",
  "conference_tournament",
  "regional",
  "super_regional",
  "world_series",
]);
export type Stage = z.infer<typeof stageSchema>;

export const halfSchema = z.enum(["top", "bottom"]);
export type Half = z.infer<typeof halfSchema>;

export const sideSchema = z.enum(["home", "away"]);
export type Side = z.infer<typeof sideSchema>;

/** Whether first, second and third base are occupied. */
export const basesSchema = z.tuple([z.boolean(), z.boolean(), z.boolean()]);
export type Bases = z.infer<typeof basesSchema>;

const seriesSchema = z.object({
  startDate: z.string().describe("With the two teams, it identifies the series."),
  gameNumber: z.int(),
  gameCount: z.int().describe("The games on the schedule so far, or 3 in a best-of-three."),
  homeWins: z.int(),
  awayWins: z.int(),
});
export type Series = z.infer<typeof seriesSchema>;

/** A tuple, because a scoreboard carries hundreds. */
const recordTupleSchema = z.tuple([z.int(), z.int(), z.int()]).describe("Wins, losses and ties.");

const pregameSchema = z.object({
  homeRecord: recordTupleSchema,
  awayRecord: recordTupleSchema,
  homeRank: z.int().nullable(),
  awayRank: z.int().nullable(),
  homeWinProbability: z.number().describe("From earlier games only. Above 0 and below 1."),
});
export type Pregame = z.infer<typeof pregameSchema>;

/**
 * `null` means that no source has reported the value. `stage`, `neutral`, `conferenceGame` and
 * `postseason` are the settled values, whether reported or inferred. A field with a default has
 * that value from the creation of a game until its season is recalculated.
 */
export const gameSchema = z.object({
  id: z.string(),
  sport: sportSchema,
  season: z.int(),
  date: z.string(),
  startTime: z.string().nullable(),
  gameNumber: z.int(),
  dayOrder: z.int().default(1).describe("Rises with each game that a team plays on one date."),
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
  network: z.string().nullable(),
  stage: stageSchema,
  neutral: z.boolean(),
  conferenceGame: z.boolean().nullable(),
  postseason: z.boolean(),
  hostBatsFirst: z.boolean().default(false).describe("True if `awayId` is the team at home."),
  bracketNodeId: z.string().nullable(),
  stakes: stakesSchema.nullable().default(null).describe("Null outside a tournament."),
  series: seriesSchema.nullable().default(null).describe("As it stood before this game."),
  pregame: pregameSchema
    .nullable()
    .default(null)
    .describe("Records, ranks and forecast before this game. Null beyond both teams' next date."),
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
  earnedRunsAllowed: z
    .int()
    .min(0)
    .max(199)
    .optional()
    .describe("The team's earned runs, where they are fewer than the sum of its pitchers'."),
});
export const lineScoreSchema = z.object({ home: lineScoreRowSchema, away: lineScoreRowSchema });
export type LineScore = z.infer<typeof lineScoreSchema>;

export const scoreboardQuerySchema = z.object({ sport: sportSchema, date: dateSchema });
export type ScoreboardQuery = z.infer<typeof scoreboardQuerySchema>;

/** `GET /games?sport&date` */
export const scoreboardSchema = z.object({ games: z.array(gameSchema) });
export type Scoreboard = z.infer<typeof scoreboardSchema>;

/** `GET /games/dates?sport`: every date with games, ascending. */
export const gameDatesSchema = z.object({ dates: z.array(z.string()) });
export type GameDates = z.infer<typeof gameDatesSchema>;
