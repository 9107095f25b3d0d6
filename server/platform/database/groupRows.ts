/** Splits each row into a key and a value, and lists each key's values in the order of `rows`. */
export function groupRows<Row, Value>(
  rows: Row[],
  splitRow: (row: Row) => [key: string, value: Value],
): Map<string, Value[]> {
  const groups = new Map<string, Value[]>();
  for (const row of rows) {
    const [key, value] = splitRow(row);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}
