import { expect, test } from "vitest";

import { readLastEvent } from "../../../test/support/scorebook";

test.each([
  ["Doe, J. singled through the left side (1-2 KBF).", "single", 0],
  ["DOE,Jo doubled, ground-rule.", "double", 0],
  ["Jo Doe tripled to right center, out at home rf to 2b to c.", "triple", 1],
  ["Doe,Jo homered to deep right field, 10th of season, RBI (2-1 BKB).", "home_run", 0],
  ["van der Doe was intentionally walked.", "walk", 0],
  ["Call hit by pitch (1-0 B).", "hit_by_pitch", 0],
  ["Doe struck out swinging, out at first c to 1b.", "strikeout", 1],
  ["Doe struck out swinging, grounded out to c unassisted.", "strikeout", 1],
  ["Doe struck out, reached first on a wild pitch.", "strikeout", 0],
  ["Doe strikes out swinging, Roe pitching", "strikeout", 1],
  ["Doe flied out to cf (0-2 SF).", "out", 1],
  ["Doe flied out to cf, SAC.", "sacrifice_fly", 1],
  ["Doe,Jo sacrifice fly to lf (0-0).", "sacrifice_fly", 1],
  ["Doe out at first 1b to 2b, bunt, SAC.", "sacrifice_bunt", 1],
  ["Doe reached on a throwing error by p, SAC, bunt.", "sacrifice_bunt", 0],
  ["Doe reached on a dropped fly by rf.", "error", 0],
  ["Doe out at first ss to 2b, reached on a fielder's choice.", "fielders_choice", 0],
  ["Doe reached on catcher's interference.", "interference", 0],
  ["Doe out on batter's interference.", "out", 1],
  ["Doe out at first 1b to p.", "out", 1],
  ["Doe,Jo fouled out in third base side foul territory putout by ss.", "out", 1],
  ["Doe grounds out to second baseman Roe", "out", 1],
])("%s has the result %s", (text, result, outsRecorded) => {
  expect(readLastEvent([text])).toMatchObject({ result, outsRecorded, outsAfter: outsRecorded });
});

test.each(["; ", ": ", "3a "])("%j separates clauses", (separator) => {
  const event = readLastEvent(["Roe walked.", `Doe homered, 2RBI (0-0)${separator}Roe scored.`]);
  expect(event).toMatchObject({ runsScored: 2, plateAppearance: { rbi: 2 } });
});

test.each([
  ["Doe, J. to p for Roe, A..", "Doe, J.", "Roe, A.", "p"],
  ["Doe pinch ran for Roe.", "Doe", "Roe", "pr"],
  ["Jo Doe came in to pitch for Al Roe.", "Jo Doe", "Al Roe", "p"],
  ["Doe to lf.", "Doe", undefined, "lf"],
  ["/  for Roe.", undefined, "Roe", null],
  ["ISU pitching change: Doe,Jo replaces Roe,Al.", "Doe,Jo", "Roe,Al", "p"],
  ["KU substitution: Doe,Jo pinch hitting for Roe,Al.", "Doe,Jo", "Roe,Al", "ph"],
  ["KU substitution: Doe,Jo replaces Roe,Al at dp, batting 2nd.", "Doe,Jo", "Roe,Al", "dp"],
  ["KU position change: Doe,Jo now playing c from rf", "Doe,Jo", undefined, "c"],
])("%s is a substitution", (text, ...expected) => {
  const { incoming, outgoing, position } = readLastEvent([text]).substitution;
  expect([incoming?.name, outgoing?.name, position]).toEqual(expected);
});

test.each([
  ["Mound visit (ISU)", "mound_visit"],
  ["After review, #44 was hit by pitch.", "note"],
  ["Doe out at second; call stands.", "note"],
  ["Doe caught stealing on 1-0 pitch.", "note"],
  ["Rain delay starts at 1:41 PM.", "note"],
  ["Dropped foul ball, E2.", "dropped_foul"],
  ["Doe did something odd.", "unreadable"],
])("%s is a %s", (text, kind) => {
  expect(readLastEvent([text])).toMatchObject({ kind, result: null, outsRecorded: 0 });
});

test.each([
  ["Doe singled (1-2 KBFF).", 5],
  ["Doe walked (3-1 BBKBB).", 5],
  ["Doe struck out looking (0-2 FFFK).", 4],
  ["Doe hit by pitch (3-0 BBBH).", 4],
  ["Doe singled (1-2).", null],
  ["Doe singled.", null],
])("%s took %s pitches", (text, pitchCount) => {
  expect(readLastEvent([text]).plateAppearance.pitchCount).toBe(pitchCount);
});

test("a direction has no abbreviations", () => {
  const { plateAppearance } = readLastEvent(["Doe doubled down the lf line."]);
  expect(plateAppearance.direction).toBe("down the left field line");
});

test("each step of a runner has its cause and its fielders", () => {
  const { moves } = readLastEvent([
    "Doe walked.",
    "Doe stole second, advanced to third on a throwing error by c, out at home cf to c.",
  ]);
  expect(moves[0].steps).toEqual([
    { base: 2, isOut: false, cause: "stolen_base", fielders: [] },
    { base: 3, isOut: false, cause: "error", fielders: ["c"] },
    { base: 4, isOut: true, cause: null, fielders: ["cf", "c"] },
  ]);
});

test("fielders may be written in words", () => {
  const plays = ["Doe walked.", "Doe was caught stealing second, catcher to shortstop."];
  expect(readLastEvent(plays).moves[0].steps).toEqual([
    { base: 2, isOut: true, cause: "caught_stealing", fielders: ["c", "ss"] },
  ]);
});

test("a wild pitch may precede its runners", () => {
  const { moves } = readLastEvent(["Doe tripled.", "Wild pitch by Al Roe; Doe scored."]);
  expect(moves[0].steps).toMatchObject([{ base: 4, cause: "wild_pitch" }]);
});

test("the RBI count restores a run whose verb the source lost", () => {
  expect(readLastEvent(["Roe, A. tripled.", "Doe singled, RBI; Roe, A."]).runsScored).toBe(1);
});
