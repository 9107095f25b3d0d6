import { z } from "zod";

import { OPENER_COUNT } from "../tournaments/formats";
import { dateSchema, seasonSchema, sportSchema } from "./common";
import { gameSchema } from "./games";

const teamIdSchema = z.string().min(1, "Choose both teams of every opener.").max(120);

export const openerSchema = z.object({
  date: dateSchema,
  homeId: teamIdSchema,
  awayId: teamIdSchema,
});
export type BracketOpener = z.infer<typeof openerSchema>;

/** `PUT /admin/bracket`. Openers 1 and 2 form the first pool, and 3 and 4 the second. */
export const bracketFieldSchema = z.object({
  sport: sportSchema,
  season: seasonSchema,
  openers: z
    .array(openerSchema)
    .length(OPENER_COUNT, "A bracket has exactly four openers.")
    .refine(
      (openers) =>
        new Set(openers.flatMap(({ homeId, awayId }) => [homeId, awayId])).size ===
        openers.length * 2,
      "A team can play in only one opener.",
    ),
});
export type BracketField = z.infer<typeof bracketFieldSchema>;

export const bracketNodeSchema = z.object({
  id: z.string(),
  round: z.int(),
  path: z.enum(["winners", "losers", "final"]),
  slot: z.int().describe("The game's number at its site, from 1."),
  gameId: z.string().nullable(),
  nextWinNodeId: z.string().nullable(),
  nextLoseNodeId: z.string().nullable(),
  necessity: z.enum(["required", "if_necessary", "not_needed"]),
  teamIds: z.array(z.string().nullable()).describe("Two entries; null until the team is decided."),
  placeholders: z
    .array(z.string().nullable())
    .describe('What will decide each undecided team, as in "Winner of Game 3".'),
  winnerId: z.string().nullable().describe("Set even if only later games show it."),
  openerDate: z.string().nullable().describe("The date of a stated World Series opener."),
  game: gameSchema.nullable(),
});
export type BracketNode = z.infer<typeof bracketNodeSchema>;

/** `GET /bracket`. `nodes` is empty until a World Series opener is listed or stated. */
export const bracketSchema = z.object({
  season: z.int(),
  seasons: z.array(z.int()).describe("The seasons that have a tournament, newest first."),
  nodes: z.array(bracketNodeSchema),
  championId: z.string().nullable(),
});
export type Bracket = z.infer<typeof bracketSchema>;
