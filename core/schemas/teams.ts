import { z } from "zod";

import { sportSchema } from "./common";

export const conferenceSchema = z.object({ id: z.string(), sport: sportSchema, name: z.string() });
export type Conference = z.infer<typeof conferenceSchema>;

export const teamRecordSchema = z.object({ wins: z.int(), losses: z.int(), ties: z.int() });
export type TeamRecord = z.infer<typeof teamRecordSchema>;

/** A team with its conference, record and ranks in one season. */
export const teamSchema = z.object({
  id: z.string(),
  sport: sportSchema,
  name: z.string(),
  short: z.string(),
  abbreviation: z.string(),
  nickname: z.string().nullable(),
  conferenceId: z.string().nullable(),
  logoUrl: z.string().nullable().describe("A path on this server."),
  primaryColor: z.string().nullable(),
  secondaryColor: z.string().nullable(),
  divisionOne: z.boolean(),
  record: teamRecordSchema,
  pollRank: z.int().nullable().describe("Rank in the latest poll up to the end of the season."),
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
