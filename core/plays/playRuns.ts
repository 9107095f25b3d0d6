export function countRunsBattedIn(text: string): number {
  const match = /\b(?:([1-4]) ?)?RBI\b/.exec(text);
  if (match) return Number(match[1] ?? 1);
  // Without the comma, "SF" is a pitch sequence: a strike and a foul.
  return /, (SF|sacrifice fly)\b/.test(text) ? 1 : 0;
}

/** The runs that a scorer's `text` for one play describes. */
export function countRunsInText(text: string): number {
  const runnerCount = text.match(/\b(scored|homered|stole home|advanced to home)\b/gi)?.length ?? 0;
  return Math.max(runnerCount, countRunsBattedIn(text));
}
