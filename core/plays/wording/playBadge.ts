import type { MoveCause, PlayResult } from "../playDetails";
import type { PlayEvent } from "../types";

/** What each badge stands for. */
export const BADGE_NAMES = {
  "1B": "Single",
  "2B": "Double",
  "3B": "Triple",
  HR: "Home run",
  BB: "Walk",
  HBP: "Hit by pitch",
  K: "Strikeout",
  SF: "Sacrifice fly",
  SAC: "Sacrifice bunt",
  E: "Error",
  FC: "Fielder’s choice",
  INT: "Interference",
  OUT: "Out",
  DP: "Double play",
  TP: "Triple play",
  SB: "Stolen base",
  CS: "Caught stealing",
  WP: "Wild pitch",
  PB: "Passed ball",
  BK: "Balk",
} as const;
export type PlayBadge = keyof typeof BADGE_NAMES;

const RESULT_BADGES: Record<PlayResult, PlayBadge> = {
  single: "1B",
  double: "2B",
  triple: "3B",
  home_run: "HR",
  walk: "BB",
  hit_by_pitch: "HBP",
  strikeout: "K",
  sacrifice_fly: "SF",
  sacrifice_bunt: "SAC",
  error: "E",
  fielders_choice: "FC",
  interference: "INT",
  out: "OUT",
};

/** In order of precedence: a steal that draws a bad throw is a steal. */
const CAUSE_BADGES: [MoveCause, PlayBadge][] = [
  ["caught_stealing", "CS"],
  ["stolen_base", "SB"],
  ["wild_pitch", "WP"],
  ["passed_ball", "PB"],
  ["balk", "BK"],
  ["error", "E"],
];

export function findPlayBadge({ result, outsRecorded, moves }: PlayEvent): PlayBadge | null {
  if (result === "out" && outsRecorded > 1) return outsRecorded === 2 ? "DP" : "TP";
  if (result) return RESULT_BADGES[result];
  const causes = moves
    .flatMap(({ steps }) => steps)
    .filter(({ cause, isOut }) => isOut || cause !== "caught_stealing")
    .map(({ cause }) => cause);
  const [, badge] = CAUSE_BADGES.find(([cause]) => causes.includes(cause)) ?? [];
  return badge ?? (outsRecorded > 0 ? "OUT" : null);
}
