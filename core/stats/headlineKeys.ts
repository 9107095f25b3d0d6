import type { SeasonLine } from "../schemas/players";
import type { StatCategory } from "./playerRole";
import { getPartialGameCount } from "./seasonFigures";

const HEADLINE_KEYS: Record<StatCategory, string[]> = {
  batting: ["AVG", "HR", "RBI", "OPS"],
  pitching: ["ERA", "outs", "SO", "WHIP"],
  fielding: ["PO", "A", "E", "FPCT"],
};

/** The total that replaces each rate. */
const FALLBACK_KEYS: Record<string, string> = {
  AVG: "G",
  OPS: "H",
  ERA: "G",
  WHIP: "BB",
  FPCT: "G",
};

/** The figures that summarize a season. A rate from fewer than half of its games would not. */
export function listHeadlineKeys(line: SeasonLine, category: StatCategory): string[] {
  return HEADLINE_KEYS[category].map((key) => {
    const isRepresentative = (getPartialGameCount(line, key) ?? line.G) >= line.G / 2;
    return isRepresentative ? key : (FALLBACK_KEYS[key] ?? key);
  });
}
