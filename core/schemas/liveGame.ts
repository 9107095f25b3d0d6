import { z } from "zod";

const livePlayerSchema = z.object({
  playerId: z.string().nullable().describe("Null for a name that fits no one player."),
  name: z.string(),
});
export type LivePlayer = z.infer<typeof livePlayerSchema>;

const figureSchema = z.number().nullable();

/** A live game right now. Each nullable field is null where it is unknown. */
export const liveGameSchema = z.object({
  homeWinProbability: figureSchema,
  isInningBreak: z.boolean().describe("If true, the only players are those of `dueUp`."),
  runners: z.array(livePlayerSchema.nullable()).length(3).describe("On first, second and third."),
  batter: livePlayerSchema
    .extend({
      season: z
        .object({ AVG: figureSchema, HR: figureSchema, RBI: figureSchema })
        .nullable()
        .describe("Before this game."),
    })
    .nullable(),
  pitcher: livePlayerSchema
    .extend({
      pitchCount: z.int().nullable(),
      season: z.object({ ERA: figureSchema, SO: figureSchema }).nullable(),
    })
    .nullable(),
  dueUp: z.array(livePlayerSchema),
  pitchSequence: z.string().nullable().describe("The pitches to `batter`, as the feed sent them."),
});
export type LiveGame = z.infer<typeof liveGameSchema>;
