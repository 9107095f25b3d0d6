import type { StatCategory } from "@chalkline/core/stats/playerRole";

export const CATEGORY_OPTIONS = [
  { value: "batting", label: "Batting" },
  { value: "pitching", label: "Pitching" },
  { value: "fielding", label: "Fielding" },
] as const;

/** The category that the `tab` param of an address names, if any. */
export function parseCategory(tab: string | undefined): StatCategory | undefined {
  return CATEGORY_OPTIONS.find(({ value }) => value === tab)?.value;
}
