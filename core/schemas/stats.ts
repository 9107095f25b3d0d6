import { z } from "zod";

/** An absent statistic is unknown, which is different from 0. */
const count = z.int().min(0).max(9999).optional();

export const battingStatsSchema = z.object({
  AB: count,
  R: count,
  H: count,
  "2B": count,
  "3B": count,
  HR: count,
  RBI: count,
  BB: count,
  IBB: count,
  HBP: count,
  SO: count,
  SF: count,
  SH: count,
  SB: count,
  CS: count,
});
export type BattingStats = z.infer<typeof battingStatsSchema>;

export const pitchingStatsSchema = z.object({
  outs: count,
  H: count,
  R: count,
  ER: count,
  BB: count,
  SO: count,
  HR: count,
  HBP: count,
  WP: count,
  BK: count,
  BF: count,
  NP: count,
});
export type PitchingStats = z.infer<typeof pitchingStatsSchema>;

export const fieldingStatsSchema = z.object({
  PO: count,
  A: count,
  E: count,
  DP: count,
  PB: count,
  SBA: count,
  CSB: count,
});
export type FieldingStats = z.infer<typeof fieldingStatsSchema>;

export const decisionSchema = z.enum(["W", "L", "S"]);
export type Decision = z.infer<typeof decisionSchema>;
