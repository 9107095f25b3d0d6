/** How far beyond the screen a list renders rows. Undefined is FlashList's default. */
export function useListDrawDistance(): number | undefined {
  return undefined;
}
