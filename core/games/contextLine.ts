import type { GameContext } from "./gameContext";

const SEPARATOR = " · ";

/** `notes` is what the status leaves out, such as "Game 2 · Rain delay". */
type LinePhrases = Partial<GameContext & { notes: string }>;

const READING_ORDER: (keyof LinePhrases)[] = [
  "notes",
  "event",
  "conference",
  "stakes",
  "series",
  "decisions",
  "save",
  "network",
];

const PRIORITY_ORDER: (keyof LinePhrases)[] = [
  "notes",
  "stakes",
  "event",
  "decisions",
  "series",
  "network",
  "conference",
  "save",
];

/**
 * Joins `phrases` into one line, such as "SEC · LSU leads series 1–0". A phrase that would take it
 * past `maxLength` characters is left out whole, but the most important one always stays.
 */
export function formatContextLine(phrases: LinePhrases, maxLength = Infinity): string {
  const includedKeys = new Set<keyof LinePhrases>();
  let length = -SEPARATOR.length;
  for (const key of PRIORITY_ORDER) {
    const phrase = phrases[key];
    if (!phrase || (key === "save" && !includedKeys.has("decisions"))) continue;
    const nextLength = length + SEPARATOR.length + phrase.length;
    if (nextLength > maxLength && includedKeys.size > 0) continue;
    includedKeys.add(key);
    length = nextLength;
  }
  return READING_ORDER.filter((key) => includedKeys.has(key))
    .map((key) => phrases[key])
    .join(SEPARATOR);
}
