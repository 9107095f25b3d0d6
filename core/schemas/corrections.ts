import { z } from "zod";

import { READ_KINDS } from "../feeds/readKinds";
import { idSchema, sportSchema } from "./common";
import { gameSchema } from "./games";

const healthSchema = z.object({
  state: z.enum(["active", "idle", "failing", "off"]).describe('A revoked key is "off".'),
  failingSince: z.string().nullable().describe("The first error since the last success."),
  lastSuccessAt: z.string().nullable(),
  lastErrorAt: z.string().nullable(),
  lastError: z.string().nullable(),
});
export type HealthState = z.infer<typeof healthSchema>["state"];

const sourceHealthSchema = healthSchema.extend({
  kind: z.string(),
  name: z.string(),
  errorCount: z.int(),
});
export type SourceHealth = z.infer<typeof sourceHealthSchema>;

const readHealthSchema = healthSchema.extend({ sport: sportSchema, kind: z.enum(READ_KINDS) });
export type ReadHealth = z.infer<typeof readHealthSchema>;

/** `GET /admin/feeds` */
export const feedHealthSchema = z.object({
  checkedAt: z.string(),
  isNationalFeedEnabled: z.boolean(),
  sources: z.array(sourceHealthSchema),
  reads: z.array(readHealthSchema).describe("The national feed, by sport and kind of read."),
  silentGames: z.array(gameSchema).describe("Live games with no change for 10 minutes."),
  overdueGames: z.array(gameSchema).describe("The last week's games that should have begun."),
});
export type FeedHealth = z.infer<typeof feedHealthSchema>;

const unknownTeamSchema = z.object({
  id: z.string(),
  name: z.string(),
  isConfirmed: z.boolean().describe("Whether an admin has confirmed it is outside Division I."),
  gameCount: z.int(),
  latestDate: z.string(),
  latestOpponentId: z.string(),
});
export type UnknownTeam = z.infer<typeof unknownTeamSchema>;

/** `GET /admin/team-names?sport` */
export const unknownTeamListSchema = z.object({ teams: z.array(unknownTeamSchema) });
export type UnknownTeamList = z.infer<typeof unknownTeamListSchema>;

export const teamMappingSchema = z.object({ teamId: idSchema });

export const teamMappingResultSchema = z.object({
  movedGameCount: z.int(),
  mergedGameCount: z.int().describe("How many of the moved games the team already had."),
});
export type TeamMappingResult = z.infer<typeof teamMappingResultSchema>;

const mappedNameSchema = z.object({
  id: z.string().describe("The id that the name had as a team."),
  name: z.string(),
  teamId: z.string(),
  movedGameCount: z.int(),
  mappedAt: z.string(),
});
export type MappedName = z.infer<typeof mappedNameSchema>;

/** `GET /admin/team-mappings?sport`, newest first. */
export const mappedNameListSchema = z.object({ mappings: z.array(mappedNameSchema) });
export type MappedNameList = z.infer<typeof mappedNameListSchema>;
