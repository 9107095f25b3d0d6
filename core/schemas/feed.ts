import { sumBy } from "es-toolkit";
import { z } from "zod";

import { dateSchema, sportSchema, textSchema, timestampSchema } from "./common";
import { inningSchema, nameSchema, runsSchema } from "./feedValues";
import {
  basesSchema,
  gameStatusSchema,
  halfSchema,
  lineScoreSchema,
  sideSchema,
  stageSchema,
} from "./games";
import { playUpdateSchema } from "./plays";
import {
  battingStatsSchema,
  decisionSchema,
  fieldingStatsSchema,
  pitchingStatsSchema,
} from "./stats";

export const MAX_GAME_NUMBER = 9;

const labelSchema = textSchema.max(40);
/** Accepts ball four, strike three and the third out, which the server brings into range. */
const pitchCountSchema = z.int().min(0).max(9);

const playerReferenceSchema = z.object({
  side: sideSchema,
  name: nameSchema,
  number: labelSchema.nullish(),
  position: labelSchema.nullish(),
  classYear: labelSchema.nullish(),
  playerSourceId: nameSchema.optional().describe("The sender's own id for the player."),
});
export type PlayerReference = z.infer<typeof playerReferenceSchema>;

const boxLineBaseSchema = playerReferenceSchema.extend({ starter: z.boolean().optional() });

const boxLineUpdateSchema = z.discriminatedUnion("type", [
  boxLineBaseSchema.extend({ type: z.literal("bat"), stats: battingStatsSchema }),
  boxLineBaseSchema.extend({
    type: z.literal("pitch"),
    decision: decisionSchema.nullish(),
    stats: pitchingStatsSchema.extend({
      IP: z
        .string()
        .regex(/^\d{1,2}(\.[012])?$/, 'IP must look like "4" or "4.2"')
        .optional(),
    }),
  }),
  boxLineBaseSchema.extend({ type: z.literal("field"), stats: fieldingStatsSchema }),
]);
export type BoxLineUpdate = z.infer<typeof boxLineUpdateSchema>;

/** Bounds the time that reading one game's plays blocks the server. */
const MAX_PLAY_TEXT_LENGTH = 150_000;

const playListSchema = z
  .array(playUpdateSchema)
  .max(1000)
  .refine(
    (plays) => sumBy(plays, (play) => play.text.length) <= MAX_PLAY_TEXT_LENGTH,
    `Too big: expected at most ${MAX_PLAY_TEXT_LENGTH} characters of text in all`,
  );

/**
 * One game as a source reports it. An omitted field keeps its stored value, `null` makes it
 * unknown, and a list replaces the stored list.
 */
export const gameSnapshotSchema = z.object({
  sourceId: nameSchema,
  sport: sportSchema,
  date: dateSchema,
  home: nameSchema,
  away: nameSchema,
  status: gameStatusSchema,
  updatedAt: timestampSchema,
  season: z
    .int()
    .min(1900)
    .max(2099)
    .optional()
    .describe("Defaults to the year of `date`, or to the next year for a fall exhibition."),
  startTime: timestampSchema.nullish(),
  gameNumber: z.int().min(1).max(MAX_GAME_NUMBER).optional(),
  stage: stageSchema.nullish(),
  neutral: z.boolean().nullish(),
  conferenceGame: z.boolean().nullish(),
  postseason: z.boolean().nullish(),
  scheduledInnings: inningSchema.optional(),
  venue: textSchema.max(200).nullish(),
  network: textSchema.max(80).nullish(),
  statusNote: textSchema.max(80).nullish(),
  homeRuns: runsSchema.nullish(),
  awayRuns: runsSchema.nullish(),
  inning: inningSchema.nullish(),
  half: halfSchema.nullish(),
  balls: pitchCountSchema.nullish(),
  strikes: pitchCountSchema.nullish(),
  pitchSequence: z
    .string()
    .regex(/^[BKSF]{0,40}$/, "pitchSequence must be up to 40 of the letters B, K, S and F")
    .nullish()
    .describe("The pitches to the current batter: B ball, K called, S swinging, F foul."),
  outs: pitchCountSchema.nullish(),
  bases: basesSchema.nullish(),
  batter: nameSchema.nullish(),
  pitcher: nameSchema.nullish(),
  lineScore: lineScoreSchema.nullish(),
  plays: playListSchema.optional(),
  box: z.array(boxLineUpdateSchema).max(400).optional(),
  roster: z
    .array(playerReferenceSchema)
    .max(200)
    .optional()
    .describe("Players to add to the season's rosters, whether or not they played."),
});
export type GameSnapshot = z.infer<typeof gameSnapshotSchema>;

/** What identifies a press-box file when it is sent again with another date or start time. */
const scoresheetSchema = z.object({
  /** A hash of the scoring program's id for the game. A scorer may reuse an id for several games. */
  fileId: z.string().optional(),
  /** A hash of the first plays. */
  openingDigest: z.string().optional(),
  /** A hash of a final's line score and box score. */
  resultDigest: z.string().optional(),
});
export type Scoresheet = z.infer<typeof scoresheetSchema>;

/** What every source becomes. `sourceId` is absent where the source has no ids of its own. */
export const gameUpdateSchema = gameSnapshotSchema.partial({ sourceId: true }).extend({
  /** The start as HH:mm in an unknown time zone. It only tells a doubleheader's games apart. */
  localStartTime: z.iso.time({ precision: -1 }).optional(),
  /** The game's index in its source's list. It orders a date's games where nothing else does. */
  sourceOrder: z.int32().min(0).nullish(),
  scoresheet: scoresheetSchema.optional(),
});
export type GameUpdate = z.infer<typeof gameUpdateSchema>;

/**
 * The fields that an admin can override. `null` sets `stage`, `neutral` or `conferenceGame` back
 * to automatic.
 */
export const gameCorrectionSchema = gameSnapshotSchema
  .pick({
    status: true,
    statusNote: true,
    date: true,
    startTime: true,
    inning: true,
    stage: true,
    neutral: true,
    conferenceGame: true,
  })
  .extend({ homeRuns: runsSchema, awayRuns: runsSchema })
  .partial();
export type GameCorrection = z.infer<typeof gameCorrectionSchema>;

const updateResultSchema = z.object({
  gameId: z.string().nullable(),
  outcome: z.enum(["applied", "stale", "rejected"]),
  reason: z.string().nullable(),
});
export type UpdateResult = z.infer<typeof updateResultSchema>;

export const feedResponseSchema = z.object({ results: z.array(updateResultSchema) });
export type FeedResponse = z.infer<typeof feedResponseSchema>;
