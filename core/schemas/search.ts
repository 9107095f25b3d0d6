import { z } from "zod";

import { sportSchema } from "./common";
import { playerSchema } from "./players";
import { teamSchema } from "./teams";

export const searchQuerySchema = z.object({
  q: z.string().max(100),
  sport: sportSchema.optional().describe("Defaults to both sports."),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

/** `GET /search?q&sport`: the best matches first. */
export const searchResultsSchema = z.object({
  teams: z.array(teamSchema.pick({ id: true, sport: true, name: true })),
  players: z.array(playerSchema.extend({ season: z.int() })),
  hasMoreTeams: z.boolean().describe("Whether more teams match than are listed."),
  hasMorePlayers: z.boolean().describe("Whether more players match than are listed."),
});
export type SearchResults = z.infer<typeof searchResultsSchema>;
