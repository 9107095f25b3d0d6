import { formatStat, MISSING_FIGURE } from "../format/statFormat";
import type { SeasonLine } from "../schemas/players";

/** The figure `key` of `line`, or null if it is unknown or belongs to another category. */
export function getFigure(line: SeasonLine, key: string): number | null {
  const value = (line as Record<string, unknown>)[key];
  return typeof value === "number" ? value : null;
}

/** The number of games behind the figure `key`, if it covers fewer than all. */
export function getPartialGameCount(line: SeasonLine, key: string): number | undefined {
  return line.gameCounts?.[key === "W-L" ? "W" : key];
}

/** Whether the figure `key` lacks a game of `line`, or part of one. */
export function isPartialFigure(line: SeasonLine, key: string): boolean {
  return line.partialBoxCount !== undefined || getPartialGameCount(line, key) !== undefined;
}

export function markPartial(text: string, isPartial: boolean): string {
  return isPartial ? `${text}*` : text;
}

function formatDecisions(line: SeasonLine): string {
  const decisions = [getFigure(line, "W"), getFigure(line, "L")];
  return decisions.includes(null) ? MISSING_FIGURE : decisions.join("-");
}

/** Formats a figure of `line`, or "W-L", with a star if a game lacks it or `isBoxMissing`. */
export function formatFigure(line: SeasonLine, key: string, isBoxMissing = false): string {
  const text = key === "W-L" ? formatDecisions(line) : formatStat(key, getFigure(line, key));
  const isPartial = isBoxMissing || isPartialFigure(line, key);
  return markPartial(text, isPartial && text !== MISSING_FIGURE);
}
