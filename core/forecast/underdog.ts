import type { Pregame, Side } from "../schemas/games";

const MIN_RANK_GAP = 10;
const MAX_LONG_SHOT_PROBABILITY = 0.2;
/** A poll can lag far behind the results. This leaves room for home advantage between unknown teams. */
const MAX_OUTRANKED_PROBABILITY = 0.6;

function isUnderdog(probability: number, rank: number | null, opponentRank: number | null) {
  const isOutranked = opponentRank !== null && (rank ?? Infinity) - opponentRank >= MIN_RANK_GAP;
  return probability <= (isOutranked ? MAX_OUTRANKED_PROBABILITY : MAX_LONG_SHOT_PROBABILITY);
}

/**
 * The side whose win would be an upset: one with at most a 20% chance, or one that is unranked or
 * ten places lower against a ranked team and is no clear favorite.
 */
export function findUnderdog({
  homeWinProbability,
  homeRank,
  awayRank,
}: Pick<Pregame, "homeWinProbability" | "homeRank" | "awayRank">): Side | null {
  if (isUnderdog(homeWinProbability, homeRank, awayRank)) return "home";
  return isUnderdog(1 - homeWinProbability, awayRank, homeRank) ? "away" : null;
}
