import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { addDays } from "../format/dates";
import { getFormat } from "./formats";
import { resolveBracket } from "./resolveBracket";
import { createEntrant } from "./resolvedSite";

/** The formats as the NCAA states them, written without the engine's data. `play` returns [W, L]. */
function playPoolFinal(play, [slot, rematchSlot], unbeatenId, challengerId) {
  const [winnerId] = play(slot, unbeatenId, challengerId);
  return winnerId === unbeatenId ? winnerId : play(rematchSlot, unbeatenId, challengerId)[0];
}

function playBestOfThree(play, firstSlot, ...teamIds) {
  const [[first], [second]] = [play(firstSlot, ...teamIds), play(firstSlot + 1, ...teamIds)];
  return first === second ? first : play(firstSlot + 2, ...teamIds)[0];
}

function playRegional(play) {
  const [[w1, l1], [w2, l2]] = [play(1, "A", "B"), play(2, "C", "D")];
  const [[w3], [w4, l4]] = [play(3, l1, l2), play(4, w1, w2)];
  return playPoolFinal(play, [6, 7], w4, play(5, w3, l4)[0]);
}

function playWorldSeries(play, hasCrossover) {
  const [[w1, l1], [w2, l2]] = [play(1, "A", "B"), play(2, "C", "D")];
  const [[w3, l3], [w4, l4]] = [play(3, "E", "F"), play(4, "G", "H")];
  const [[w5], [w6]] = [play(5, l1, l2), play(6, l3, l4)];
  const [[w7, l7], [w8, l8]] = [play(7, w1, w2), play(8, w3, w4)];
  const [w9] = play(9, w5, hasCrossover ? l8 : l7);
  const [w10] = play(10, w6, hasCrossover ? l7 : l8);
  const finalistIds = [
    playPoolFinal(play, [11, 13], w7, w9),
    playPoolFinal(play, [12, 14], w8, w10),
  ];
  return playBestOfThree(play, 15, ...finalistIds);
}

/** Plays one game a day, each with its own score. A game's id is its slot. */
function simulateBracket(playFormat, outcomes) {
  const games = [];
  const winnerId = playFormat((slot, ...teamIds) => {
    const [homeId, awayId] = outcomes[slot - 1] ? teamIds : teamIds.toReversed();
    const date = addDays("2025-06-01", games.length);
    games.push({ id: slot, date, status: "final", homeId, awayId, homeRuns: slot, awayRuns: 0 });
    return [homeId, awayId];
  });
  return { games, winnerId };
}

const listPairings = (teamIdLists) => teamIdLists.map((teamIds) => teamIds.toSorted().join("-"));

describe.each([
  ["baseball", "regional", playRegional],
  ["baseball", "super_regional", (play) => playBestOfThree(play, 1, "A", "B")],
  ["baseball", "world_series", (play) => playWorldSeries(play, false)],
  ["softball", "world_series", (play) => playWorldSeries(play, true)],
])("random results in a %s %s", (sport, stage, playFormat) => {
  const format = getFormat(sport, stage);
  const entrants = [..."ABCDEFGH"].map(createEntrant);
  const resolveGames = (games, expectedWinnerId) =>
    resolveBracket({ format, entrants, games, expectedWinnerId });

  /** `check` gets a simulated bracket and one of its games. */
  function assertProperty(check) {
    const outcomesArbitrary = fc.array(fc.boolean(), { minLength: 17, maxLength: 17 });
    const property = fc.property(outcomesArbitrary, fc.noBias(fc.nat()), (outcomes, index) => {
      const { games, winnerId } = simulateBracket(playFormat, outcomes);
      check({ games, winnerId, game: games[index % games.length] });
    });
    fc.assert(property);
  }

  function expectPairings({ slots }, games) {
    expect(listPairings(games.map(({ id }) => slots[id - 1].teamIds))).toEqual(
      listPairings(games.map(({ homeId, awayId }) => [homeId, awayId])),
    );
  }

  test("put each game in its own slot", () => {
    assertProperty(({ games }) => {
      const { slots } = resolveGames(games);
      expect(games.map(({ id }) => slots[id - 1].game)).toEqual(games);
    });
  });

  test("give the right winner", () => {
    assertProperty(({ games, winnerId }) => expect(resolveGames(games).winnerId).toBe(winnerId));
  });

  test("mark every unplayed slot as not needed", () => {
    assertProperty(({ games }) => {
      for (const { game, necessity } of resolveGames(games).slots)
        expect(necessity).toBe(game ? "required" : "not_needed");
    });
  });

  test("show only true pairings after any number of games", () => {
    assertProperty(({ games, game }) => {
      const { slots } = resolveGames(games.slice(0, games.indexOf(game)));
      for (const { id, homeId, awayId } of games)
        expect([homeId, awayId, null]).toEqual(expect.arrayContaining(slots[id - 1].teamIds));
    });
  });

  test("keep their pairings with one game missing", () => {
    assertProperty(({ games, game, winnerId }) => {
      const bracket = resolveGames(
        games.filter((other) => other !== game),
        winnerId,
      );
      expectPairings(bracket, games);
      expect(bracket.winnerId).toBe(winnerId);
    });
  });

  test("keep their pairings with one row doubled", () => {
    assertProperty(({ games, game, winnerId }) => {
      const bracket = resolveGames(games.toSpliced(games.indexOf(game), 0, { ...game }));
      expectPairings(bracket, games);
      expect(bracket.winnerId).toBe(winnerId);
    });
  });

  test.each(["postponed", "scheduled"])("keep their slots with a rainout left %s", (status) => {
    assertProperty(({ games, game }) => {
      const rainout = { ...game, id: "rainout", status, date: addDays(game.date, -1) };
      const { slots } = resolveGames(games.toSpliced(games.indexOf(game), 0, rainout));
      expect(games.map(({ id }) => slots[id - 1].game)).toEqual(games);
    });
  });
});
