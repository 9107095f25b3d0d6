import { z } from "zod";

import { SITES } from "../rankings/sites";
import { dateSchema, seasonQuerySchema } from "./common";
import { gameSchema } from "./games";
import { teamRecordSchema } from "./teams";

const rpiTeamSchema = z.object({
  teamId: z.string(),
  rank: z.int().describe("Teams with equal RPIs share a rank."),
  rpi: z.number().describe("From 0 to 1. It is 0 before the team's first Division I game."),
  prevRank: z.int().nullable().describe("On the Sunday before. Null if the team had not played."),
  record: teamRecordSchema.describe("Against Division I."),
  scheduleRank: z.int().describe("By strength of schedule, where 1 is the hardest."),
  quadrantRecords: z
    .array(z.tuple([z.int(), z.int(), z.int()]))
    .describe("Wins, losses and ties in quadrants 1 to 4."),
  officialRank: z.int().nullable().describe("The NCAA's own rank, through `officialDate`."),
});
export type RpiTeam = z.infer<typeof rpiTeamSchema>;

export const rpiQuerySchema = seasonQuerySchema.extend({
  date: dateSchema.optional(),
  limit: z.coerce.number<number>().int().min(1).max(1000).optional(),
});
export type RpiQuery = z.infer<typeof rpiQuerySchema>;

const rpiDatesSchema = z.object({
  season: z.int(),
  throughDate: z.string().nullable().describe("The date of the latest final that counts."),
  officialDate: z.string().nullable().describe("The last date that the NCAA's table counts."),
});
export type RpiDates = z.infer<typeof rpiDatesSchema>;

/** `GET /rpi?sport&season&date&limit`: every Division I team, by rank. */
export const rpiListSchema = rpiDatesSchema.extend({ teams: z.array(rpiTeamSchema) });
export type RpiList = z.infer<typeof rpiListSchema>;

const matchupSchema = z.object({
  opponentId: z.string(),
  opponentRank: z.int().describe("The opponent's current RPI rank."),
  site: z.enum(SITES),
  quadrant: z.int().describe("From 1 to 4."),
});

const resumeGameSchema = matchupSchema.extend({
  gameId: z.string(),
  date: z.string(),
  teamRuns: z.int(),
  opponentRuns: z.int(),
});
export type ResumeGame = z.infer<typeof resumeGameSchema>;

const projectionSchema = matchupSchema.extend({
  game: gameSchema,
  rankIfWin: z.int(),
  rankIfLoss: z.int(),
});
export type RpiProjection = z.infer<typeof projectionSchema>;

/** `GET /teams/:id/resume?season` */
export const resumeSchema = rpiDatesSchema.extend({
  rating: rpiTeamSchema.nullable().describe("Null until the team has a final that counts."),
  games: z.array(resumeGameSchema).describe("The finals against Division I, oldest first."),
  projection: projectionSchema
    .nullable()
    .describe("The next Division I game, and the rank after it if no other game is played."),
});
export type Resume = z.infer<typeof resumeSchema>;
