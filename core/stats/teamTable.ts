import type { SeasonLines } from "../schemas/players";
import { countPlateAppearances, type StatCategory } from "./playerRole";
import { getFigure } from "./seasonFigures";

/** Box scores list pitchers and defensive substitutes among the batters, with nothing but zeros. */
export function hasPlayed(lines: SeasonLines, category: StatCategory): boolean {
  const { batting } = lines;
  if (category !== "batting" || batting.AB === null) return lines[category].G > 0;
  return [countPlateAppearances(batting), batting.R, batting.SB, batting.CS].some(Boolean);
}

/** Sorts by the figure `key`, with unknown figures last in either direction. */
export function sortByFigure<Row extends { line: SeasonLines[StatCategory] }>(
  rows: Row[],
  key: string,
  isAscending: boolean,
): Row[] {
  const getValue = ({ line }: Row) => getFigure(line, key);
  const knownRows = rows
    .filter((row) => getValue(row) !== null)
    .sort(
      (first, second) =>
        ((getValue(first) ?? 0) - (getValue(second) ?? 0)) * (isAscending ? 1 : -1),
    );
  return [...knownRows, ...rows.filter((row) => getValue(row) === null)];
}
