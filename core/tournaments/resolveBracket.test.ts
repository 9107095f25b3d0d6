import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { SPORTS } from "../games/sports";
import { resolveBracket } from "./resolveBracket";

const OPENING_DATE = "2025-06-01";

function buildField(sport = "baseball") {
  const openers = ["AB", "CD", "EF", "GH"].map(([awayId, homeId]) => ({
    date: OPENING_DATE,
    awayId,
    homeId,
  }));
  return { sport, season: 2025, openers };
}

function buildFinal(winner, loser, overrides) {
  return {
    id: `${winner}-${loser}`,
    date: OPENING_DATE,
    gameNumber: 1,
    status: "final",
    homeId: winner,
    awayId: loser,
    homeRuns: 3,
    awayRuns: 2,
    ...overrides,
  };
}

/** Plays one required game a day until none is left. `firstTeamWins(slot)` decides each. */
function playSeries(field, firstTeamWins) {
  const games = [];
  for (;;) {
    const bracket = resolveBracket(field, games);
    const node = bracket.nodes.find(({ necessity, game }) => necessity === "required" && !game);
    if (!node) return { ...bracket, games };
    const [winner, loser] = firstTeamWins(node.slot) ? node.teamIds : node.teamIds.toReversed();
    games.push(
      buildFinal(winner, loser, { id: `game-${node.slot}`, date: `2025-06-${10 + node.slot}` }),
    );
  }
}

const getNode = (bracket, slot) => bracket.nodes.find((node) => node.slot === slot);

describe.each(SPORTS)("random results in %s", (sport) => {
  const seriesArbitrary = fc
    .array(fc.boolean(), { minLength: 17, maxLength: 17 })
    .map((outcomes) => playSeries(buildField(sport), (slot) => outcomes[slot - 1]));
  const assertProperty = (check) =>
    fc.assert(fc.property(seriesArbitrary, check), { numRuns: 300 });

  test("take 14 to 17 games", () => {
    assertProperty(({ games }) => {
      expect(games.length).toBeGreaterThanOrEqual(14);
      expect(games.length).toBeLessThanOrEqual(17);
    });
  });

  test("crown the one team that wins two games of the finals", () => {
    assertProperty(({ nodes, championId }) => {
      const wins = nodes.filter(
        ({ path, game }) => path === "final" && game?.homeId === championId,
      );
      expect(wins).toHaveLength(2);
    });
  });

  test("let no team play on after its second pool loss", () => {
    assertProperty(({ nodes }) => {
      const poolLosers = [];
      for (const { game, path, teamIds } of nodes.filter((node) => node.game)) {
        for (const teamId of teamIds) {
          expect(poolLosers.filter((loser) => loser === teamId).length).toBeLessThan(2);
        }
        if (path !== "final") poolLosers.push(game.awayId);
      }
    });
  });

  test("resolve the same whatever order the games arrive in", () => {
    assertProperty(({ nodes, games }) => {
      expect(resolveBracket(buildField(sport), games.toReversed()).nodes).toEqual(nodes);
    });
  });
});

test.each([
  ["baseball", ["C", "B"]],
  ["softball", ["G", "B"]],
])("Game 9 in %s pairs %j", (sport, expectedTeamIds) => {
  expect(
    getNode(
      playSeries(buildField(sport), () => true),
      9,
    ).teamIds,
  ).toEqual(expectedTeamIds);
});

test("Game 3 of the finals is not needed after a 2-0 sweep", () => {
  expect(
    getNode(
      playSeries(buildField(), () => true),
      17,
    ).necessity,
  ).toBe("not_needed");
});

test("a pool final is replayed when the unbeaten team loses it", () => {
  const bracket = playSeries(buildField(), (slot) => slot !== 11);
  expect(getNode(bracket, 13)).toMatchObject({ necessity: "required", gameId: "game-13" });
});

test("undecided rematches are marked as if necessary", () => {
  const { nodes } = resolveBracket(buildField(), []);
  const slots = nodes
    .filter(({ necessity }) => necessity === "if_necessary")
    .map(({ slot }) => slot);
  expect(slots).toEqual([13, 14, 17]);
});

test("an opener names the next games of its winner and its loser", () => {
  expect(getNode(resolveBracket(buildField(), []), 1)).toMatchObject({
    nextWinNodeId: "baseball-2025-g7",
    nextLoseNodeId: "baseball-2025-g5",
  });
});

test("a pool winner advances past a rematch that is not needed", () => {
  expect(
    getNode(
      playSeries(buildField(), () => true),
      11,
    ),
  ).toMatchObject({
    nextWinNodeId: "baseball-2025-g15",
    nextLoseNodeId: null,
  });
});

test.each([
  ["an earlier meeting", { date: "2025-05-31" }],
  ["a cancelled game", { status: "cancelled" }],
  ["a tie", { awayRuns: 3 }],
])("%s does not attach", (_name, overrides) => {
  expect(
    getNode(resolveBracket(buildField(), [buildFinal("A", "B", overrides)]), 1).gameId,
  ).toBeNull();
});

test("a replacement game attaches instead of the postponed one", () => {
  const games = [
    buildFinal("A", "B", { id: "postponed", status: "postponed" }),
    buildFinal("A", "B", { id: "replacement", date: "2025-06-02" }),
  ];
  expect(getNode(resolveBracket(buildField(), games), 1).gameId).toBe("replacement");
});

test("the leader of a live game does not advance", () => {
  const bracket = resolveBracket(buildField(), [buildFinal("A", "B", { status: "live" })]);
  expect(getNode(bracket, 7).teamIds).toEqual([null, null]);
});
