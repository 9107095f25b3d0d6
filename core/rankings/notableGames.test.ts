import { expect, test } from "vitest";

import { listBestWins, listWorstLosses } from "./notableGames";

function buildResumeGame(opponentRank, teamRuns) {
  return {
    opponentId: `team-${opponentRank}`,
    opponentRank,
    site: "home",
    teamRuns,
    opponentRuns: 3,
  };
}

const GAMES = [
  ...[90, 5, 5, 200, 30].map((rank) => buildResumeGame(rank, 4)),
  ...[2, 150, 40, 60].map((rank) => buildResumeGame(rank, 2)),
  buildResumeGame(1, 3),
];

test("the best wins are over the three best opponents", () => {
  expect(listBestWins(GAMES).map(({ opponentRank }) => opponentRank)).toEqual([5, 30, 90]);
});

test("the worst losses are to the three worst opponents", () => {
  expect(listWorstLosses(GAMES).map(({ opponentRank }) => opponentRank)).toEqual([150, 60, 40]);
});
