import type { RecordDifference } from "@chalkline/core/schemas/teams";

const SINGULAR_NOUNS = { wins: "win", losses: "loss" };

/** "1 win missing", "2 extra losses", or both kinds joined by a comma. */
export function describeDifference({ official, counted }: RecordDifference): string {
  const phrases = (["wins", "losses"] as const).flatMap((field) => {
    const missingCount = official[field] - counted[field];
    if (missingCount === 0) return [];
    const noun = Math.abs(missingCount) === 1 ? SINGULAR_NOUNS[field] : field;
    return missingCount > 0 ? `${missingCount} ${noun} missing` : `${-missingCount} extra ${noun}`;
  });
  return phrases.join(", ");
}
