import { countRunsBattedIn } from "@chalkline/core/plays/playRuns";
import { buildSearchKey } from "@chalkline/core/search/searchKey";

import type { RecapLine } from "../standouts";

const HITS = [
  ["homer", /^(.+?) homered\b/],
  ["triple", /^(.+?) tripled\b/],
  ["double", /^(.+?) doubled\b(?! off)/],
  ["single", /^(.+?) singled\b/],
] as const;

/** These drive in a run only where the text credits the batter with one. */
const OTHER_BATTER_ACTIONS = [
  ["sacrifice fly", /^(.+?) (flied|lined|popped|fouled) (out|up)\b.*, (SF|SAC|sacrifice fly)\b/],
  ["sacrifice bunt", /^(.+?) (grounded out|out at first)\b.*\b(SAC|sacrifice)\b/],
  ["groundout", /^(.+?) grounded out\b/],
  ["fielder's choice", /^(.+?) reached (first )?on a fielder's choice/],
  ["walk", /^(.+?) (was )?(intentionally )?walked\b/],
  ["hit-by-pitch", /^(.+?) (was )?hit by (a )?pitch\b/],
] as const;

const MISPLAYS = [
  ["wild pitch", /scored on (a|the) wild pitch/],
  ["passed ball", /scored on (a|the) passed ball/],
  ["balk", /scored on (a|the) balk/],
  ["error", /(scored|reached|reached first) on (an|the|a \w+) error/],
] as const;

export type ScoringAction =
  | (typeof HITS)[number][0]
  | (typeof OTHER_BATTER_ACTIONS)[number][0]
  | (typeof MISPLAYS)[number][0];

export interface ScoringCause {
  action: ScoringAction;
  /** Absent for a misplay, and where the text's name fits no batter or several. */
  batter?: RecapLine;
}

export function isHit(action: ScoringAction): boolean {
  return HITS.some(([hit]) => hit === action);
}

/** Scorers shorten names ("Doe, S.", "S. Carmichae"), so each word may be a prefix. */
function findBatter(scorerName: string, batters: RecapLine[]): RecapLine | undefined {
  const prefixes = buildSearchKey(scorerName).split(" ");
  const matches = batters.filter(({ name }) => {
    const words = buildSearchKey(name).split(" ");
    const hasSurname = words
      .slice(1)
      .some((word) => prefixes.some((prefix) => prefix.length > 1 && word.startsWith(prefix)));
    return hasSurname && prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  });
  return matches.length === 1 ? matches[0] : undefined;
}

/** Returns what brought in all `runs` of a play, or `null` if `text` names no single cause. */
export function parseScoringCause(
  text: string,
  runs: number,
  batters: RecapLine[],
): ScoringCause | null {
  const runsBattedIn = countRunsBattedIn(text);
  const misplays = MISPLAYS.filter(([, pattern]) => pattern.test(text));
  if (runsBattedIn === 0 && misplays[0]) {
    return misplays.length === 1 ? { action: misplays[0][0] } : null;
  }
  if (runsBattedIn !== runs && (runsBattedIn > 0 || /error|throw/.test(text))) return null;

  const [batterClause = ""] = text.split(";");
  for (const [action, pattern] of runsBattedIn > 0 ? [...HITS, ...OTHER_BATTER_ACTIONS] : HITS) {
    const scorerName = pattern.exec(batterClause)?.[1];
    if (scorerName) return { action, batter: findBatter(scorerName, batters) };
  }
  return null;
}
