import { mapValues } from "es-toolkit";
import { z } from "zod";

import { gameSnapshotSchema } from "@chalkline/core/schemas/feed";
import {
  battingStatsSchema,
  fieldingStatsSchema,
  pitchingStatsSchema,
} from "@chalkline/core/schemas/stats";
import { citySchema, nationalSeedSchema, seedSchema } from "@chalkline/core/schemas/tournament";

import {
  colorCell,
  createKeywordCell,
  createNumberCell,
  createPositionCell,
  dateCell,
  flagCell,
  idCell,
  postseasonCell,
  stageCell,
  startTimeCell,
} from "./cells";

/** A schema whose keys are a file's column names. */
export type RowSchema = z.ZodObject<Record<string, z.ZodType>>;

// Cells are validated by the feed's own schemas, so both accept the same values.
const game = gameSnapshotSchema.shape;
const play = game.plays.unwrap().element.shape;
const player = game.roster.unwrap().element.shape;
const pitchingLine = game.box.unwrap().element.options[1].shape;
const nameCell = game.home;

export const teamRowSchema = z.object({
  slug: nameCell.toLowerCase().regex(/^[a-z\d-]{1,100}$/, "expected letters, digits and hyphens"),
  name: nameCell,
  short_name: nameCell.optional(),
  abbreviation: nameCell.optional(),
  nickname: nameCell.optional(),
  conference: nameCell.optional(),
  primary_color: colorCell,
  secondary_color: colorCell,
  edu_domain: nameCell.toLowerCase().optional(),
  aliases: z.string().max(2000).optional(),
});

export const pollRowSchema = z.object({
  poll: nameCell,
  date: dateCell,
  rank: createNumberCell(z.int().min(1).max(99)),
  team: nameCell,
});

const playerColumns = {
  player_id: idCell.optional(),
  name: player.name,
  number: player.number,
  position: createPositionCell(player.position),
};

export const rosterRowSchema = z.object({
  team: nameCell,
  ...playerColumns,
  class: player.classYear,
});

export const gameRowSchema = z.object({
  game_id: idCell.optional(),
  date: dateCell,
  start_time: startTimeCell,
  home: nameCell,
  away: nameCell,
  home_runs: createNumberCell(game.homeRuns),
  away_runs: createNumberCell(game.awayRuns),
  status: createKeywordCell({
    scheduled: "scheduled",
    live: "live",
    final: "final",
    postponed: "postponed",
    ppd: "postponed",
    cancelled: "cancelled",
    canceled: "cancelled",
  }).optional(),
  innings: createNumberCell(game.inning),
  scheduled_innings: createNumberCell(game.scheduledInnings),
  game_number: createNumberCell(game.gameNumber),
  neutral: flagCell,
  conference_game: flagCell,
  postseason: postseasonCell,
  stage: stageCell,
  venue: game.venue,
  network: game.network,
});

export const boxRowSchema = z.object({
  game_id: idCell,
  side: createKeywordCell({ home: "home", away: "away", visitor: "away" }),
  team: nameCell.optional(),
  ...playerColumns,
  gs: flagCell,
});

function createStatColumns<Key extends string>(shape: Record<Key, z.ZodOptional<z.ZodInt>>) {
  return mapValues(shape, (schema: z.ZodOptional<z.ZodInt>) => createNumberCell(schema));
}

export const battingRowSchema = boxRowSchema.extend({
  ...createStatColumns(battingStatsSchema.shape),
});

export const pitchingRowSchema = boxRowSchema.extend({
  ...createStatColumns(pitchingStatsSchema.shape),
  IP: pitchingLine.stats.shape.IP,
  order_appeared: createNumberCell(z.int().min(0).optional()),
  decision: createKeywordCell({ w: "W", l: "L", s: "S", sv: "S" }).optional(),
});

export const fieldingRowSchema = boxRowSchema.extend({
  ...createStatColumns(fieldingStatsSchema.shape),
  idp: createNumberCell(fieldingStatsSchema.shape.DP),
});

export const playRowSchema = z.object({
  game_id: idCell,
  seq: createNumberCell(play.seq),
  inning: createNumberCell(play.inning),
  half: createKeywordCell({ top: "top", bottom: "bottom", bot: "bottom" }),
  text: play.text,
  home_runs: createNumberCell(play.homeRuns),
  away_runs: createNumberCell(play.awayRuns),
});

export const bracketRowSchema = z.object({
  opener: createNumberCell(z.int().min(1).max(4)),
  date: dateCell,
  home: nameCell,
  away: nameCell,
});

export const fieldRowSchema = z.object({
  regional: citySchema.transform((name) => name.replace(/\s+regional$/i, "")),
  team: nameCell,
  seed: createNumberCell(seedSchema.optional()),
  national_seed: createNumberCell(nationalSeedSchema.optional()),
  host: flagCell,
});
