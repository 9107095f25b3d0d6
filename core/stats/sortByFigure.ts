import type { SeasonLine } from "../schemas/players";
import { getFigure } from "./seasonFigures";

/** Sorts by the figure `key`, with unknown figures last in either direction. */
export function sortByFigure<Row extends { line: SeasonLine }>(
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
