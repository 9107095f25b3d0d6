import { z } from "zod";

import { seasonQuerySchema, sportSchema } from "./common";
import { gameSchema } from "./games";
import { playerSchema } from "./players";
import { conferencePositionSchema, standingSchema } from "./standings";

const conferenceSchema = z.object({ id: z.string(), sport: sportSchema, name: z.string() });
export type Conference = z.infer<typeof conferenceSchema>;

export const teamRecordSchema = z.object({ wins: z.int(), losses: z.int(), ties: z.int() });
export type TeamRecord = z.infer<typeof teamRecordSchema>;

/** The NCAA's record of a team, beside the one that the stored finals give through the same date. */
export const recordDifferenceSchema = z.object({
  teamId: z.string(),
  throughDate: z.string(),
  official: teamRecordSchema,
  counted: teamRecordSchema,
});
export type RecordDifference = z.infer<typeof recordDifferenceSchema>;

/** A team with its conference, record and ranks in one season. */
export const teamSchema = z.object({
  id: z.string(),
  sport: sportSchema,
  name: z.string(),
  short: z.string(),
  abbreviation: z.string(),
  nickname: z.string().nullable(),
  aliases: z.array(z.string()).optional().describe("Other names by which a search finds the team."),
  conferenceId: z.string().nullable(),
  logoUrl: z.string().nullable().describe("A path on this server."),
  primaryColor: z.string().nullable(),
  secondaryColor: z.string().nullable(),
  divisionOne: z.boolean(),
  record: teamRecordSchema,
  pollRank: z.int().nullable().describe("Rank in the latest poll, or in a past season's last."),
  powerRank: z.int().nullable(),
});
export type Team = z.infer<typeof teamSchema>;

/** `GET /teams?sport&season`. Other responses name teams by id, and the app looks them up here. */
export const teamDirectorySchema = z.object({
  season: z.int(),
  seasons: z.array(z.int()).describe("Every season with games, newest first."),
  conferences: z.array(conferenceSchema),
  teams: z.array(teamSchema),
});
export type TeamDirectory = z.infer<typeof teamDirectorySchema>;

export const teamQuerySchema = seasonQuerySchema.pick({ season: true });

/** A rank is null if the team was unranked, or if the system has no ranking for the week. */
const rankingWeekSchema = z.object({
  date: z.string().describe("The Sunday that ends the week."),
  pollRank: z.int().nullable(),
  powerRank: z.int().nullable(),
  rating: z.number().nullable(),
});
export type RankingWeek = z.infer<typeof rankingWeekSchema>;

const rosterPlayerSchema = playerSchema.extend({ hasBatted: z.boolean(), hasPitched: z.boolean() });
export type RosterPlayer = z.infer<typeof rosterPlayerSchema>;

/** `GET /teams/:id?season` */
export const teamDetailSchema = z.object({
  team: teamSchema,
  season: z.int(),
  seasons: z.array(z.int()).describe("Every season with games in the sport, newest first."),
  standing: standingSchema,
  conferencePosition: conferencePositionSchema
    .nullable()
    .describe("Null before the team's first conference game."),
  recordDifference: recordDifferenceSchema.nullable(),
  schedule: z.array(gameSchema).describe("Every game of the season, oldest first."),
  results: z.array(gameSchema).describe("The last 10 finals that count, newest first."),
  roster: z.array(rosterPlayerSchema).describe("By number, then name."),
  rankingHistory: z.array(rankingWeekSchema).describe("Every week with a ranking, oldest first."),
});
export type TeamDetail = z.infer<typeof teamDetailSchema>;
