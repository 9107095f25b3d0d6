import { omit } from "es-toolkit";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { SPORTS } from "@chalkline/core/games/sports";
import { buildScorebook } from "@chalkline/core/plays/buildScorebook";

import { simulateGame } from "./simulateGame";

function simulate(sport, seed, pitchCount = Infinity) {
  const [home, away] = [`home-${seed % 10}`, `away-${seed % 10}`];
  return simulateGame(
    { sourceId: `g${seed}`, sport, date: "2025-03-01", home, away },
    { pitchCount },
  );
}

/** Builds the scorebook from the text of the plays and the names in the box. */
function readScorebook(game) {
  return buildScorebook({
    ...game,
    plays: game.plays.map((play) => omit(play, ["homeRuns", "awayRuns"])),
    box: game.box.map((line) => ({
      ...line,
      playerId: line.playerSourceId,
      stats: {},
      decision: null,
    })),
  });
}

const sportArbitrary = fc.constantFrom(...SPORTS);
const anyGame = fc
  .tuple(sportArbitrary, fc.nat(), fc.integer({ min: 30, max: 450 }))
  .map((parameters) => simulate(...parameters));
const liveGame = anyGame.filter(({ status }) => status === "live");
const finalGame = fc.tuple(sportArbitrary, fc.nat()).map(([sport, seed]) => simulate(sport, seed));

function assertForAll(arbitrary, check) {
  fc.assert(
    fc.property(arbitrary, (game) => void check(game, readScorebook(game))),
    { numRuns: 200 },
  );
}

describe("the scorebook of a simulated game", () => {
  it("has the simulator's live state", () => {
    assertForAll(liveGame, ({ inning, half, outs, bases, batter, pitcher }, { liveState }) => {
      expect(liveState).toMatchObject({
        inning,
        half,
        outs,
        bases,
        batter: { name: batter },
        pitcher: { name: pitcher },
      });
    });
  });

  it("has the simulator's score after each play", () => {
    const listScores = (plays) => plays.map((play) => [play.awayRuns, play.homeRuns]);
    assertForAll(anyGame, ({ plays }, { events }) =>
      expect(listScores(events)).toEqual(listScores(plays)),
    );
  });

  it("has the simulator's batting lines", () => {
    const listStats = (lines) =>
      lines.filter(({ type }) => type === "bat").map(({ stats }) => stats);
    assertForAll(anyGame, ({ box }, { lines }) => expect(listStats(lines)).toEqual(listStats(box)));
  });

  it("has the simulator's pitching lines, and its pitch count or none", () => {
    assertForAll(finalGame, ({ box }, { lines }) => {
      for (const { stats, boxIndex } of lines.filter(({ type }) => type === "pitch")) {
        const expected = box[boxIndex].stats;
        expect({ NP: expected.NP, ...stats }).toEqual({ ...expected, BK: 0 });
      }
    });
  });

  it("charges each error to the simulator's fielder", () => {
    const listErrors = (lines) => lines.map(({ stats }) => stats.E);
    assertForAll(anyGame, ({ box }, { lines }) =>
      expect(listErrors(lines)).toEqual(listErrors(box)),
    );
  });

  it("has the simulator's line score", () => {
    assertForAll(finalGame, ({ lineScore: { away, home } }, { lineScore }) => {
      const innings = home.innings.filter((runs) => runs !== null);
      expect(lineScore).toEqual({ away, home: { ...home, innings } });
    });
  });

  it("gives the simulator's loss, and its win or none", () => {
    const findName = (lines, decision) => lines.find((line) => line.decision === decision)?.name;
    assertForAll(finalGame, ({ box }, { lines }) => {
      expect(findName(lines, "L")).toBe(findName(box, "L"));
      expect([findName(box, "W"), undefined]).toContain(findName(lines, "W"));
    });
  });
});

it("simulates pinch hitters, pinch runners, relievers and mound visits", () => {
  const events = [1, 2, 3, 4, 5].flatMap(
    (seed) => readScorebook(simulate("baseball", seed)).events,
  );
  const subjects = events.map(({ kind, substitution }) => substitution?.position ?? kind);
  expect(subjects).toEqual(expect.arrayContaining(["ph", "pr", "p", "mound_visit"]));
});
