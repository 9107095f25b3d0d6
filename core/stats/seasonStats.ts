import { formatInningsPitched } from "../format/innings";
import type { SeasonBatting, SeasonFielding, SeasonPitching } from "../schemas/players";
import {
  battingStatsSchema,
  fieldingStatsSchema,
  pitchingStatsSchema,
  type BattingStats,
  type Decision,
  type FieldingStats,
  type PitchingStats,
} from "../schemas/stats";
import { REGULATION_INNINGS, type Sport } from "../games/sports";

export const BATTING_KEYS = battingStatsSchema.keyof().options;
export const PITCHING_KEYS = pitchingStatsSchema.keyof().options;
export const FIELDING_KEYS = fieldingStatsSchema.keyof().options;

type GameLine<Key extends string> = Partial<Record<Key, number>>;

/** One of a player's box lines. */
export interface Appearance {
  type: "bat" | "pitch" | "field";
  stats: BattingStats & PitchingStats & FieldingStats;
  starter: boolean | null;
  decision: Decision | null;
  /** False if the box score names no decision, so that a null `decision` means unknown. */
  isDecisionKnown: boolean;
}

/** Sums each of `keys` over the lines that report it. A total is null if no line does. */
function sumLines<Key extends string>(lines: GameLine<NoInfer<Key>>[], keys: Key[]) {
  const totals = keys.map((key) => {
    const values = lines.map((line) => line[key]).filter((value) => value !== undefined);
    return [
      key,
      values.length === 0 ? null : values.reduce<number>((sum, value) => sum + value, 0),
    ];
  });
  return Object.fromEntries(totals) as Record<Key, number | null>;
}

/** Applies `formula` to the totals of `inputs`. Null if a line lacks an input or it divides by 0. */
function calculateRate<Key extends string>(
  lines: GameLine<NoInfer<Key>>[],
  inputs: Key[],
  formula: (totals: Record<Key, number>) => number,
): number | null {
  const hasAllInputs = lines.every((line) => inputs.every((key) => line[key] !== undefined));
  if (lines.length === 0 || !hasAllInputs) return null;
  const rate = formula(sumLines(lines, inputs) as Record<Key, number>);
  return Number.isFinite(rate) ? rate : null;
}

function calculateSeasonBatting(lines: BattingStats[]): SeasonBatting {
  const AVG = calculateRate(lines, ["H", "AB"], ({ H, AB }) => H / AB);
  const OBP = calculateRate(
    lines,
    ["H", "BB", "HBP", "AB", "SF"],
    ({ H, BB, HBP, AB, SF }) => (H + BB + HBP) / (AB + BB + HBP + SF),
  );
  const SLG = calculateRate(
    lines,
    ["H", "2B", "3B", "HR", "AB"],
    ({ H, "2B": doubles, "3B": triples, HR, AB }) => (H + doubles + 2 * triples + 3 * HR) / AB,
  );
  const OPS = OBP === null || SLG === null ? null : OBP + SLG;
  return { G: lines.length, ...sumLines(lines, BATTING_KEYS), AVG, OBP, SLG, OPS };
}

/** Counts how often `expected` occurs in `knownValues`. Null if no value is known. */
function countMatches<Value>(knownValues: Value[], expected: Value): number | null {
  return knownValues.length === 0 ? null : knownValues.filter((value) => value === expected).length;
}

function calculateSeasonPitching(appearances: Appearance[], sport: Sport): SeasonPitching {
  const lines = appearances.map(({ stats }) => stats);
  const totals = sumLines(lines, PITCHING_KEYS);
  const starts = appearances.map(({ starter }) => starter).filter((starter) => starter !== null);
  const decisions = appearances
    .filter(({ isDecisionKnown }) => isDecisionKnown)
    .map(({ decision }) => decision);
  const outsPerGame = 3 * REGULATION_INNINGS[sport];
  return {
    G: appearances.length,
    ...totals,
    IP: totals.outs === null ? null : formatInningsPitched(totals.outs),
    GS: countMatches(starts, true),
    W: countMatches(decisions, "W"),
    L: countMatches(decisions, "L"),
    SV: countMatches(decisions, "S"),
    ERA: calculateRate(lines, ["ER", "outs"], ({ ER, outs }) => (ER * outsPerGame) / outs),
    WHIP: calculateRate(lines, ["BB", "H", "outs"], ({ BB, H, outs }) => (3 * (BB + H)) / outs),
  };
}

function calculateSeasonFielding(lines: FieldingStats[]): SeasonFielding {
  return {
    G: lines.length,
    ...sumLines(lines, FIELDING_KEYS),
    FPCT: calculateRate(lines, ["PO", "A", "E"], ({ PO, A, E }) => (PO + A) / (PO + A + E)),
  };
}

/** Sums one player's box lines into season lines. */
export function calculateSeasonLines(appearances: Appearance[], sport: Sport) {
  const filterByType = (type: Appearance["type"]) =>
    appearances.filter((line) => line.type === type);
  return {
    batting: calculateSeasonBatting(filterByType("bat").map(({ stats }) => stats)),
    pitching: calculateSeasonPitching(filterByType("pitch"), sport),
    fielding: calculateSeasonFielding(filterByType("field").map(({ stats }) => stats)),
  };
}
