import { z } from "zod";

import { dateSchema, idSchema, seasonQuerySchema } from "./common";
import { gameSchema } from "./games";

export const standingSchema = z.object({
  teamId: z.string(),
  season: z.int(),
  conferenceId: z.string().nullable(),
  wins: z.int(),
  losses: z.int(),
  ties: z.int(),
  confWins: z.int(),
  confLosses: z.int(),
  confTies: z.int(),
  confPct: z.number().describe("confWins / (confWins + confLosses), or 0 without either."),
  streak: z.string().describe('"W3", "L1" or "T1"; empty before the first final.'),
});
export type Standing = z.infer<typeof standingSchema>;

export const standingsQuerySchema = seasonQuerySchema.extend({ conferenceId: idSchema.optional() });

/** `GET /standings?sport&season&conferenceId`: Division I teams, best conference record first. */
export const standingListSchema = z.object({ season: z.int(), standings: z.array(standingSchema) });
export type StandingList = z.infer<typeof standingListSchema>;

export const conferencePositionSchema = z.object({
  rank: z.int().describe("By conference percentage."),
  isTied: z.boolean(),
  gamesBack: z.number().describe("Behind the team with the most conference wins over losses."),
});
export type ConferencePosition = z.infer<typeof conferencePositionSchema>;

export const conferenceWeekQuerySchema = seasonQuerySchema.extend({
  conferenceId: idSchema,
  date: dateSchema,
});
export type ConferenceWeekQuery = z.infer<typeof conferenceWeekQuerySchema>;

/**
 * `GET /standings/series?sport&season&conferenceId&date`: the members' regular-season series and
 * conference games in the week of `date`. If that week has none, the next that has, else the last.
 */
export const conferenceWeekSchema = z.object({
  weekStart: z.string().describe("A Tuesday."),
  games: z.array(gameSchema).describe("In playing order."),
});
export type ConferenceWeek = z.infer<typeof conferenceWeekSchema>;

/** Conference games only, so a team's rows add up to its conference record. */
const headToHeadSchema = z.object({
  teamId: z.string(),
  opponentId: z.string(),
  wins: z.int(),
  losses: z.int(),
  ties: z.int(),
});
export type HeadToHead = z.infer<typeof headToHeadSchema>;

/** `GET /teams/:id/head-to-head?season`: every conference opponent by name, met or not. */
export const headToHeadListSchema = z.object({
  season: z.int(),
  headToHead: z.array(
    headToHeadSchema.extend({
      games: z.array(gameSchema).describe("The season's meetings of any kind, oldest first."),
    }),
  ),
});
export type HeadToHeadList = z.infer<typeof headToHeadListSchema>;
