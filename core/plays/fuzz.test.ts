import { cloneDeep } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";

import { buildTestScorebook } from "../../test/support/scorebook";
import { buildScorebook } from "./buildScorebook";

const NAMES = ["Doe", "J. Doe", "Doe,Jo", "Roe, A.", "Poe", "/", ",", "constructor", "Pérez"];
const PHRASES = (
  "singled|homered, 4 RBI|walked (3-2 BBKKBB)|struck out, reached first|scored|stole third|" +
  "advanced to second|advanced to first|out at first|out on the play|caught stealing|reached|" +
  "reached on an error by p|hit into triple play|flied out to cf, SF|unearned|placed on second|" +
  "to p for Doe|to p|pinch ran for Poe|pinch hit|on a wild pitch|down the constructor field line"
).split("|");

const name = fc.oneof(fc.constantFrom(...NAMES), fc.string({ unit: "grapheme" }));
const clause = fc
  .tuple(fc.constantFrom(...NAMES), fc.subarray(PHRASES, { minLength: 1, maxLength: 2 }))
  .map(([subject, phrases]) => `${subject} ${phrases.join(", ")}`);
const sentence = fc.array(clause, { minLength: 1, maxLength: 3 }).map((parts) => parts.join("; "));
const play = fc.record(
  {
    seq: fc.nat(200),
    inning: fc.constantFrom(1, 1, 1, 2, 8),
    half: fc.constantFrom("top", "bottom"),
    text: fc.oneof({ arbitrary: sentence, weight: 9 }, fc.string({ unit: "binary" })),
    outsBefore: fc.nat(3),
    runnersBefore: fc.array(fc.option(name), { minLength: 3, maxLength: 3 }),
    pitcher: name,
  },
  { requiredKeys: ["seq", "inning", "half", "text"], noNullPrototype: true },
);
const line = fc.record({
  playerId: fc.option(fc.constantFrom("1", "2", "3")),
  side: fc.constantFrom("home", "away"),
  type: fc.constantFrom("bat", "pitch", "field"),
  name,
  stats: fc.record({ BF: fc.nat(5), H: fc.nat(2) }, { requiredKeys: [] }),
});
const game = fc.record({
  sport: fc.constantFrom("baseball", "softball"),
  status: fc.constantFrom("live", "final"),
  homeRuns: fc.nat(1),
  awayRuns: fc.nat(1),
  plays: fc.array(play, { maxLength: 30, size: "max" }),
  box: fc.array(line),
});

function assertForAllGames(check) {
  fc.assert(
    fc.property(game, (input) => void check(input)),
    { numRuns: 400 },
  );
}

test("any plays give one event each", () => {
  assertForAllGames((input) =>
    expect(buildScorebook(input).events).toHaveLength(input.plays.length),
  );
});

test("outs and bases stay in range", () => {
  assertForAllGames((input) => {
    const invalidEvents = buildScorebook(input).events.filter(
      ({ outsAfter, basesAfter }) =>
        outsAfter > 3 || (basesAfter && Object.keys(basesAfter).length !== 3),
    );
    expect(invalidEvents).toEqual([]);
  });
});

test("the input is not modified", () => {
  assertForAllGames((input) => {
    const copy = cloneDeep(input);
    buildScorebook(input);
    expect(input).toEqual(copy);
  });
});

test("no reported figure is replaced", () => {
  assertForAllGames((input) => {
    const { lines } = buildScorebook(input);
    expect(lines.slice(0, input.box.length)).toMatchObject(input.box);
  });
});

test.each([" ", "a", "a ", "; ", " to p for ", " ss to", "; Doe scored", " on an error by "])(
  "the largest game that repeats %j is read promptly",
  (fragment) => {
    const text = "Doe singled".padEnd(1000, fragment);
    const startUsage = process.cpuUsage();
    buildTestScorebook([Array(500).fill(text), Array(500).fill(text.slice(11))]);
    expect(process.cpuUsage(startUsage).user / 1000).toBeLessThan(2000);
  },
);
