import { union } from "es-toolkit";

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
import { sumGameLines, type GameLine, type Rate } from "./sumGameLines";

export const BATTING_KEYS = battingStatsSchema.keyof().options;
export const PITCHING_KEYS = pitchingStatsSchema.keyof().options;
export const FIELDING_KEYS = fieldingStatsSchema.keyof().options;

/** One of a player's box lines. */
export interface Appearance {
  type: "bat" | "pitch" | "field";
  stats: BattingStats & PitchingStats & FieldingStats;
  starter: boolean | null;
  decision: Decision | null;
  /** False if the box score names no decision, so that a null `decision` means unknown. */
  isDecisionKnown: boolean;
}

export type PitchingGameLine = GameLine<keyof PitchingStats | "GS" | "W" | "L" | "SV">;

type BattingTotals = Required<BattingStats>;

const countTimesOnBase = ({ H, BB, HBP }: BattingTotals) => H + BB + HBP;
const countOnBaseChances = ({ AB, BB, HBP, SF }: BattingTotals) => AB + BB + HBP + SF;
const countTotalBases = ({ H, "2B": doubles, "3B": triples, HR }: BattingTotals) =>
  H + doubles + 2 * triples + 3 * HR;

const ON_BASE: Rate<keyof BattingStats> = {
  inputs: ["H", "BB", "HBP", "AB", "SF"],
  calculate: (totals) => countTimesOnBase(totals) / countOnBaseChances(totals),
};

const SLUGGING: Rate<keyof BattingStats> = {
  inputs: ["H", "2B", "3B", "HR", "AB"],
  calculate: (totals) => countTotalBases(totals) / totals.AB,
};

/** One division, so that rounding cannot separate two equal sums. */
function calculateOps(totals: BattingTotals): number {
  const chanceCount = countOnBaseChances(totals);
  const numerator = countTimesOnBase(totals) * totals.AB + countTotalBases(totals) * chanceCount;
  return numerator / (chanceCount * totals.AB);
}

export function calculateSeasonBatting(lines: BattingStats[]): SeasonBatting {
  return sumGameLines(lines, {
    keys: BATTING_KEYS,
    lowerBounds: { AB: ["H", "SO"], H: ["2B", "3B", "HR"], R: ["HR"], RBI: ["HR"], BB: ["IBB"] },
    rates: {
      AVG: { inputs: ["H", "AB"], calculate: ({ H, AB }) => H / AB },
      OBP: ON_BASE,
      SLG: SLUGGING,
      OPS: {
        inputs: union(ON_BASE.inputs, SLUGGING.inputs),
        calculate: calculateOps,
      },
    },
  });
}

/** Adds the start and the decision as counts, where they are known. */
function buildPitchingLine({
  stats,
  starter,
  decision,
  isDecisionKnown,
}: Appearance): PitchingGameLine {
  const countDecision = (expected: Decision) =>
    isDecisionKnown ? Number(decision === expected) : undefined;
  return {
    GS: starter === null ? undefined : Number(starter),
    W: countDecision("W"),
    L: countDecision("L"),
    SV: countDecision("S"),
    ...stats,
  };
}

export function calculateSeasonPitching(lines: PitchingGameLine[], sport: Sport): SeasonPitching {
  const outsPerGame = 3 * REGULATION_INNINGS[sport];
  const line = sumGameLines(lines, {
    keys: [...PITCHING_KEYS, "GS", "W", "L", "SV"],
    lowerBounds: { outs: ["SO"], BF: ["H", "BB", "HBP", "SO"], H: ["HR"], R: ["ER"] },
    rates: {
      ERA: { inputs: ["ER", "outs"], calculate: ({ ER, outs }) => (ER * outsPerGame) / outs },
      WHIP: { inputs: ["BB", "H", "outs"], calculate: ({ BB, H, outs }) => (3 * (BB + H)) / outs },
      SORate: { inputs: ["SO", "outs"], calculate: ({ SO, outs }) => (SO * outsPerGame) / outs },
    },
  });
  return { ...line, IP: line.outs === null ? null : formatInningsPitched(line.outs) };
}

export function calculateSeasonFielding(lines: FieldingStats[]): SeasonFielding {
  return sumGameLines(lines, {
    keys: FIELDING_KEYS,
    lowerBounds: {},
    rates: {
      FPCT: { inputs: ["PO", "A", "E"], calculate: ({ PO, A, E }) => (PO + A) / (PO + A + E) },
    },
  });
}

/** Sums one player's box lines into season lines. */
export function calculateSeasonLines(appearances: Appearance[], sport: Sport) {
  const filterByType = (type: Appearance["type"]) =>
    appearances.filter((line) => line.type === type);
  return {
    batting: calculateSeasonBatting(filterByType("bat").map(({ stats }) => stats)),
    pitching: calculateSeasonPitching(filterByType("pitch").map(buildPitchingLine), sport),
    fielding: calculateSeasonFielding(filterByType("field").map(({ stats }) => stats)),
  };
}
