import { pick, range, sum } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";

import { simulateGame } from "../../../../dev/server/simulator/simulateGame";
import { convertToRecapInput } from "../../../../test/support/recaps";
import { writeRecap } from "./writeRecap";

const BROKEN_TEXT = /undefined|null|NaN|false| {2}|\.\.| [,.]| a [aeiu8]| an [b-dfgj-np-tv-z]/;

const stories = range(600).map((index) => {
  const game = simulateGame({
    sourceId: `game-${index}`,
    sport: index % 2 === 0 ? "baseball" : "softball",
    date: "2025-03-01",
    home: `Home${index % 40}`,
    away: `Away${index % 37}`,
  });
  const input = convertToRecapInput(game);
  return { game, input, ...writeRecap(input) };
});

test("every recap names the winning pitcher", () => {
  for (const { game, body } of stories) {
    expect(body).toContain(game.box.find(({ decision }) => decision === "W").name);
  }
});

test("a recap says walk-off exactly when the home side won in its last at-bat", () => {
  for (const { game, body } of stories) {
    const isWalkOff =
      game.homeRuns > game.awayRuns &&
      game.lineScore.home.innings.at(-1) > 0 &&
      sum(game.lineScore.home.innings.slice(0, -1)) <= game.awayRuns;
    expect(body.includes("walk-off"), body).toBe(isWalkOff);
  }
});

test("the text of the plays alone gives the same story as their running score", () => {
  for (const { game, body } of stories) {
    const plays = game.plays.map((play) => ({ ...play, homeRuns: null, awayRuns: null }));
    expect(writeRecap(convertToRecapInput({ ...game, plays })).body).toBe(body);
  }
});

test("no recap has a missing value, stray punctuation or a wrong article", () => {
  for (const { title, body } of stories) expect(`${title}\n${body}`).not.toMatch(BROKEN_TEXT);
});

test("a recap stays well formed whichever parts of the data are missing", () => {
  const statNames = ["AB", "R", "H", "HR", "RBI", "BB", "SO", "ER", "outs"];
  const omissions = fc.record(
    { inning: fc.constant(null), lineScore: fc.constant(null), plays: fc.constant([]) },
    { requiredKeys: [] },
  );
  const property = fc.property(
    fc.constantFrom(...stories),
    omissions,
    fc.subarray(statNames),
    fc.subarray(range(30)),
    ({ input }, omitted, keptStats, keptLineIndexes) => {
      const lines = input.lines
        .filter((_line, index) => keptLineIndexes.includes(index))
        .map((line) => ({ ...line, stats: pick(line.stats, keptStats) }));
      const { title, body } = writeRecap({ ...input, ...omitted, lines });
      expect(`${title}\n${body}`).not.toMatch(BROKEN_TEXT);
    },
  );
  fc.assert(property, { numRuns: 2000 });
});
