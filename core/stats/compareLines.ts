import type { SeasonLine } from "../schemas/players";
import type { StatCategory } from "./playerRole";
import { getFigure } from "./seasonFigures";

export const COMPARED_KEYS: Record<StatCategory, string[]> = {
  batting: ["AVG", "OBP", "SLG", "OPS", "H", "HR", "RBI", "R", "SB", "BB", "SO", "AB", "G"],
  pitching: ["ERA", "WHIP", "SO", "SORate", "W", "L", "SV", "outs", "H", "BB", "G"],
  fielding: ["FPCT", "PO", "A", "E", "DP", "G"],
};

const LOWER_IS_BETTER: Record<StatCategory, string[]> = {
  batting: ["SO"],
  pitching: ["ERA", "WHIP", "L", "H", "BB"],
  fielding: ["E"],
};

/** The share of a bar that `first` gets: over 0.5 if its figure is better, 0.5 if one is unknown. */
export function compareFigures(
  first: SeasonLine,
  second: SeasonLine,
  category: StatCategory,
  key: string,
): number {
  const firstValue = getFigure(first, key);
  const secondValue = getFigure(second, key);
  if (firstValue === null || secondValue === null || firstValue === secondValue) return 0.5;
  const isLowerBetter = LOWER_IS_BETTER[category].includes(key);
  return (isLowerBetter ? secondValue : firstValue) / (firstValue + secondValue);
}
