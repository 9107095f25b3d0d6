import { z } from "zod";

import { idSchema } from "./common";
import { gameSchema } from "./games";

const sourceHealthSchema = z.object({
  kind: z.string(),
  name: z.string(),
  lastSuccessAt: z.string().nullable(),
  lastErrorAt: z.string().nullable(),
  lastError: z.string().nullable(),
  errorCount: z.int(),
});
export type SourceHealth = z.infer<typeof sourceHealthSchema>;

/** `GET /admin/feeds` */
export const feedHealthSchema = z.object({
  checkedAt: z.string(),
  isNationalFeedEnabled: z.boolean(),
  sources: z.array(sourceHealthSchema),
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
