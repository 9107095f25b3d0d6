import { describe, expect, test } from "vitest";

import { buildGame, buildTeamDirectory } from "../../test/support/apiFixtures";
import { formatContextLine } from "./contextLine";
import { buildGameContext } from "./gameContext";

const { teams, conferences } = buildTeamDirectory();
const directory = { conferences, getTeam: (teamId) => teams.find(({ id }) => id === teamId) };

/** The game is LSU 1 at Texas 2. */
function formatLine(fields, decisions, maxLength) {
  const game = buildGame({ conferenceGame: true, ...fields });
  return formatContextLine(buildGameContext(game, directory, decisions), maxLength);
}

function buildSeries(homeWins, awayWins, gameCount = 3) {
  return { homeWins, awayWins, gameCount, gameNumber: homeWins + awayWins + 1 };
}

test.each([
  ["live", buildSeries(0, 0), "SEC · Series opener"],
  ["live", buildSeries(0, 1), "SEC · LSU leads series 1–0"],
  ["final", buildSeries(0, 1), "SEC · Series tied 1–1"],
  ["final", buildSeries(1, 0), "SEC · Texas wins series 2–0"],
  ["final", buildSeries(0, 2), "SEC · LSU wins series 2–1"],
  ["final", buildSeries(2, 0), "SEC · Texas sweeps series"],
  ["final", buildSeries(1, 0, 4), "SEC · Texas leads series 2–0"],
  ["final", buildSeries(1, 0, 2), "SEC · Texas leads series 2–0"],
])("a %s game of the series %j reads %s", (status, series, expected) => {
  expect(formatLine({ status, series })).toBe(expected);
});

test.each([
  [{ conferenceGame: false }, "Non-conference"],
  [{ conferenceGame: false, awayId: "baseball-duke" }, "ACC at SEC"],
  [{ conferenceGame: false, awayId: "baseball-duke", neutral: true }, "ACC vs SEC"],
  [{ stage: "exhibition" }, "Exhibition"],
  [{ network: "ESPN+" }, "SEC · ESPN+"],
  [{ network: "ESPN+", status: "final" }, "SEC"],
  [
    { stage: "regional", stakes: { event: "Athens Regional", facingElimination: "both" } },
    "Athens Regional · Elimination game",
  ],
])("a game with %j reads %s", (fields, expected) => {
  expect(formatLine(fields)).toBe(expected);
});

describe("a final with decisions", () => {
  const final = { status: "final", series: buildSeries(0, 1) };

  test.each([
    [Infinity, "SEC · Series tied 1–1 · W: Doe · L: Roe · S: Poe"],
    [40, "SEC · Series tied 1–1 · W: Doe · L: Roe"],
    [33, "Series tied 1–1 · W: Doe · L: Roe"],
    [5, "W: Doe · L: Roe"],
  ])("keeps whole phrases within %d characters", (maxLength, expected) => {
    expect(formatLine(final, ["Doe", "Roe", "Poe"], maxLength)).toBe(expected);
  });

  test("names only the pitchers who are known", () => {
    expect(formatLine({ status: "final" }, [null, "Roe", null])).toBe("SEC · L: Roe");
  });
});
