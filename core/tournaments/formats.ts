import type { Sport } from "../games/sports";

/** Where one of a matchup's two teams comes from. */
export interface TeamSource {
  outcome: "winner" | "loser";
  matchupNumber: number;
}

export interface Matchup {
  number: number;
  round: number;
  path: "winners" | "losers" | "final";
  /** Empty for the four openers, whose teams an admin names. */
  sources: TeamSource[];
  /** The previous game of a series between the same two teams. */
  rematchOf?: number;
  /** Marks an "if necessary" game, which is not played when one team wins both of these. */
  skippedIfOneTeamWins?: [number, number];
}

export const OPENER_COUNT = 4;
export const FIRST_FINAL_NUMBER = 15;
export const LAST_MATCHUP_NUMBER = 17;

const takeWinner = (matchupNumber: number): TeamSource => ({ outcome: "winner", matchupNumber });
const takeLoser = (matchupNumber: number): TeamSource => ({ outcome: "loser", matchupNumber });

function buildWiring(loserInGame9: TeamSource, loserInGame10: TeamSource): Matchup[] {
  const poolOneFinalists = [takeWinner(7), takeWinner(9)];
  const poolTwoFinalists = [takeWinner(8), takeWinner(10)];
  const poolWinners = [takeWinner(13), takeWinner(14)];
  return [
    { number: 1, round: 1, path: "winners", sources: [] },
    { number: 2, round: 1, path: "winners", sources: [] },
    { number: 3, round: 1, path: "winners", sources: [] },
    { number: 4, round: 1, path: "winners", sources: [] },
    { number: 5, round: 2, path: "losers", sources: [takeLoser(1), takeLoser(2)] },
    { number: 6, round: 2, path: "losers", sources: [takeLoser(3), takeLoser(4)] },
    { number: 7, round: 2, path: "winners", sources: [takeWinner(1), takeWinner(2)] },
    { number: 8, round: 2, path: "winners", sources: [takeWinner(3), takeWinner(4)] },
    { number: 9, round: 3, path: "losers", sources: [loserInGame9, takeWinner(5)] },
    { number: 10, round: 3, path: "losers", sources: [loserInGame10, takeWinner(6)] },
    { number: 11, round: 4, path: "winners", sources: poolOneFinalists },
    { number: 12, round: 4, path: "winners", sources: poolTwoFinalists },
    {
      number: 13,
      round: 4,
      path: "winners",
      sources: poolOneFinalists,
      rematchOf: 11,
      skippedIfOneTeamWins: [7, 11],
    },
    {
      number: 14,
      round: 4,
      path: "winners",
      sources: poolTwoFinalists,
      rematchOf: 12,
      skippedIfOneTeamWins: [8, 12],
    },
    { number: 15, round: 5, path: "final", sources: poolWinners },
    { number: 16, round: 5, path: "final", sources: poolWinners, rematchOf: 15 },
    {
      number: 17,
      round: 5,
      path: "final",
      sources: poolWinners,
      rematchOf: 16,
      skippedIfOneTeamWins: [15, 16],
    },
  ];
}

/** Two double-elimination pools, then a best-of-three. In softball, the losers of 7 and 8 change pools. */
export const WIRING: Record<Sport, Matchup[]> = {
  baseball: buildWiring(takeLoser(7), takeLoser(8)),
  softball: buildWiring(takeLoser(8), takeLoser(7)),
};
