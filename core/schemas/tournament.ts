import { z } from "zod";

import { NATIONAL_STAGES } from "../games/stages";
import { REGIONAL_COUNT, REGIONAL_TEAM_COUNT } from "../tournaments/formats";
import { bracketNodeSchema, bracketSchema, openerSchema } from "./bracket";
import { idSchema, seasonQuerySchema, seasonSchema, sportSchema, textSchema } from "./common";
import { gameSchema, stageSchema } from "./games";

const nationalStageSchema = z.enum(NATIONAL_STAGES);

/** A regional, a super regional or the World Series. */
const siteSchema = z.object({
  id: z.string(),
  stage: nationalStageSchema,
  name: z.string(),
  teamIds: z.array(z.string()).describe("The teams that are decided."),
  seeds: z
    .array(z.int().nullable())
    .describe("For each of `teamIds`: its seed in a regional, and its national seed afterwards."),
  nationalSeed: z.int().nullable().describe("A regional's; for a super regional, the better one."),
  hostId: z.string().nullable(),
  winnerId: z.string().nullable(),
  eliminatedIds: z.array(z.string()),
  regionalIds: z.array(z.string()).describe("The regionals that feed a super regional."),
  nodes: z.array(bracketNodeSchema),
});
export type Site = z.infer<typeof siteSchema>;

/** `GET /tournament`. A site is listed once its teams, or its two regionals, are known. */
export const tournamentSchema = bracketSchema.pick({ season: true, seasons: true }).extend({
  regionals: z.array(siteSchema),
  superRegionals: z.array(siteSchema),
  worldSeries: siteSchema.nullable(),
  unassignedGames: z.array(gameSchema).describe("Regional games whose site is not known yet."),
});
export type Tournament = z.infer<typeof tournamentSchema>;
export type TournamentSites = Omit<Tournament, "season" | "seasons">;

/** `GET /tournament/summary` */
export const tournamentSummarySchema = z.object({
  season: z.int(),
  stage: nationalStageSchema.nullable().describe("The current round; null without a field."),
  firstDate: z.string().nullable(),
  lastDate: z.string().nullable().describe("The date of the latest known game."),
  liveGameCount: z.int(),
  championId: z.string().nullable(),
});
export type TournamentSummary = z.infer<typeof tournamentSummarySchema>;

export const conferenceTournamentQuerySchema = seasonQuerySchema.extend({ conferenceId: idSchema });
export type ConferenceTournamentQuery = z.infer<typeof conferenceTournamentQuerySchema>;

/** `GET /conference-tournament` */
export const conferenceTournamentSchema = z.object({
  name: z.string(),
  games: z.array(gameSchema).describe("In playing order."),
  championId: z.string().nullable(),
  titleGameId: z.string().nullable(),
});
export type ConferenceTournament = z.infer<typeof conferenceTournamentSchema>;

const postseasonRunSchema = z.object({
  stage: stageSchema,
  event: z.string(),
  siteId: z.string().nullable().describe("Null for a conference tournament."),
  outcome: z.enum(["won", "runner_up", "eliminated"]).nullable().describe("Null until decided."),
  wins: z.int(),
  losses: z.int(),
});
export type PostseasonRun = z.infer<typeof postseasonRunSchema>;

/** `GET /teams/:id/postseason` */
export const teamPostseasonSchema = z.object({
  season: z.int(),
  runs: z.array(postseasonRunSchema).describe("Earliest first."),
  isInField: z
    .boolean()
    .nullable()
    .describe("Null until the national tournament's field is known."),
});
export type TeamPostseason = z.infer<typeof teamPostseasonSchema>;

export const STATED_TEAM_COUNTS = { regional: REGIONAL_TEAM_COUNT, super_regional: 2 };

const SEED_MESSAGE = `A seed is a whole number from 1 to ${REGIONAL_TEAM_COUNT}.`;
const NATIONAL_SEED_MESSAGE = `A national seed is a whole number from 1 to ${REGIONAL_COUNT}.`;
export const seedSchema = z.int(SEED_MESSAGE).min(1).max(REGIONAL_TEAM_COUNT);
export const nationalSeedSchema = z.int(NATIONAL_SEED_MESSAGE).min(1).max(REGIONAL_COUNT);
export const citySchema = textSchema.min(1).max(40, "A city has at most 40 characters.");

function areDistinct(values: unknown[]): boolean {
  const knownValues = values.filter((value) => value !== null);
  return new Set(knownValues).size === knownValues.length;
}

/** What an admin or an import says of a site. A `null` is left to the games. */
export const statedSiteSchema = z
  .object({
    stage: nationalStageSchema.exclude(["world_series"]),
    teamIds: z
      .array(z.string().min(1, "Choose every team.").max(120))
      .max(REGIONAL_TEAM_COUNT)
      .describe("In a super regional, each team stands for the winner of its regional."),
    seeds: z.array(seedSchema.nullable()).max(REGIONAL_TEAM_COUNT).default([]),
    hasOpeners: z
      .boolean()
      .default(false)
      .describe("Whether the first two and the last two of `teamIds` play a regional's openers."),
    nationalSeed: nationalSeedSchema.nullable().default(null),
    city: citySchema.nullable().default(null),
    hostId: idSchema.nullable().default(null),
    winnerId: idSchema.nullable().default(null),
  })
  .refine(
    ({ stage, teamIds }) => teamIds.length === STATED_TEAM_COUNTS[stage],
    "A regional has four teams, and a super regional has two.",
  )
  .refine(({ teamIds }) => areDistinct(teamIds), "A team can be listed only once.")
  .refine(({ seeds }) => areDistinct(seeds), "Two teams cannot have the same seed.")
  .refine(
    ({ teamIds, hostId, winnerId }) =>
      [hostId, winnerId].every((id) => !id || teamIds.includes(id)),
    "The host and the winner must be among the site’s teams.",
  );
export type StatedSite = z.infer<typeof statedSiteSchema>;

export const tournamentKeySchema = z.object({ sport: sportSchema, season: seasonSchema });
export type TournamentKey = z.infer<typeof tournamentKeySchema>;

/** `PUT /admin/tournament/sites` */
export const siteUpdateSchema = tournamentKeySchema.extend({ site: statedSiteSchema });
export type SiteUpdate = z.infer<typeof siteUpdateSchema>;

/** `DELETE /admin/tournament/sites` */
export const siteKeySchema = tournamentKeySchema.extend({
  stage: statedSiteSchema.shape.stage,
  teamId: idSchema.describe("Any team of the stated site."),
});
export type SiteKey = z.infer<typeof siteKeySchema>;

/** All that admins and imports have stated. It outranks the games. */
export const statedFieldSchema = z.object({
  sites: z.array(statedSiteSchema),
  openers: z.array(openerSchema),
});
export type StatedField = z.infer<typeof statedFieldSchema>;

/** `GET /admin/tournament` */
export const adminTournamentSchema = tournamentSchema.extend({ stated: statedFieldSchema });
export type AdminTournament = z.infer<typeof adminTournamentSchema>;
