/** Converts innings pitched as scorers write them to outs: "2.1" is 7. */
export function parseInningsPitched(inningsPitched: string): number {
  const [innings = 0, outs = 0] = inningsPitched.split(".").map(Number);
  return innings * 3 + outs;
}

export function formatInningsPitched(outs: number): string {
  return `${Math.floor(outs / 3)}.${outs % 3}`;
}

const ORDINAL_SUFFIXES = ["th", "st", "nd", "rd"];

export function formatOrdinal(value: number): string {
  const isTeen = value % 100 >= 11 && value % 100 <= 13;
  return `${value}${isTeen ? "th" : (ORDINAL_SUFFIXES[value % 10] ?? "th")}`;
}
