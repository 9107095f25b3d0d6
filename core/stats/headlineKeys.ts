import type { StatCategory } from "./playerRole";

/** The figures that summarize a player's season. */
export const HEADLINE_KEYS: Record<StatCategory, string[]> = {
  batting: ["AVG", "HR", "RBI", "OPS"],
  pitching: ["ERA", "outs", "SO", "WHIP"],
  fielding: ["PO", "A", "E", "FPCT"],
};
