import { z } from "zod";

import { gameSchema, lineScoreSchema, sideSchema } from "./games";
import { liveGameSchema } from "./liveGame";
import { playSchema } from "./plays";
import { recapSchema } from "./recaps";
import {
  battingStatsSchema,
  decisionSchema,
  fieldingStatsSchema,
  pitchingStatsSchema,
} from "./stats";

const boxLineBaseSchema = z.object({
  gameId: z.string(),
  playerId: z.string().nullable().describe("Null for a name in the plays that fits no one player."),
  side: sideSchema,
  name: z.string(),
  number: z.string().nullable(),
  position: z.string().nullable(),
  starter: z.boolean().nullable(),
  verified: z.boolean(),
  countedKeys: z
    .array(z.string())
    .optional()
    .describe('The keys of `stats`, and "decision", that were counted from the plays.'),
});

const battingLineSchema = boxLineBaseSchema.extend({
  type: z.literal("bat"),
  stats: battingStatsSchema,
});
export type BattingLine = z.infer<typeof battingLineSchema>;

const pitchingLineSchema = boxLineBaseSchema.extend({
  type: z.literal("pitch"),
  decision: decisionSchema.nullable(),
  stats: pitchingStatsSchema.extend({ IP: z.string().optional() }),
});
export type PitchingLine = z.infer<typeof pitchingLineSchema>;

const fieldingLineSchema = boxLineBaseSchema.extend({
  type: z.literal("field"),
  stats: fieldingStatsSchema,
});
export type FieldingLine = z.infer<typeof fieldingLineSchema>;

/** `GET /games/:id`. `box` is in lineup order and `plays` in playing order. */
export const gameDetailSchema = z.object({
  game: gameSchema.extend({
    venue: z.string().nullable(),
    batter: z.string().nullable(),
    pitcher: z.string().nullable(),
    lineScore: lineScoreSchema.nullable(),
  }),
  box: z.array(z.discriminatedUnion("type", [battingLineSchema, pitchingLineSchema])),
  fielding: z.array(fieldingLineSchema),
  plays: z.array(playSchema),
  live: liveGameSchema.nullable().describe("Null unless the game is live."),
  pregameHomeWinProbability: z.number().nullable().describe("Null before the game starts."),
  recap: recapSchema.nullable(),
  isBoxPartial: z.boolean().describe("The game is final, and `box` stops before it did."),
  scoreCorrectedAt: z.string().nullable().describe("When the final score was last corrected."),
});
export type GameDetail = z.infer<typeof gameDetailSchema>;
