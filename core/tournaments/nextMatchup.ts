import type { Matchup, TeamSource } from "./formats";

/** Returns the number of the game that the winner or loser of `matchup` plays next, if any. */
export function findNextMatchupNumber(
  wiring: Matchup[],
  matchup: Matchup,
  outcome: TeamSource["outcome"],
  skippedNumbers: number[],
): number | undefined {
  const rematch = wiring.find(({ rematchOf }) => rematchOf === matchup.number);
  if (rematch) {
    return skippedNumbers.includes(rematch.number)
      ? findNextMatchupNumber(wiring, rematch, outcome, skippedNumbers)
      : rematch.number;
  }
  return wiring.find(({ sources }) =>
    sources.some((source) => source.outcome === outcome && source.matchupNumber === matchup.number),
  )?.number;
}
