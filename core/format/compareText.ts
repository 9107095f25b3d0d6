/** Orders by code point, which unlike `localeCompare` is the same everywhere. Null sorts last. */
export function compareText(first: string | null, second: string | null): number {
  if (first === second) return 0;
  if (first === null) return 1;
  return second === null || first < second ? -1 : 1;
}
