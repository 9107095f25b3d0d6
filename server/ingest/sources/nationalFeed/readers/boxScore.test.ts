import { describe, expect, test } from "vitest";

import { buildBoxPlayer, buildBoxScoreReply } from "../../../../../test/support/ncaaApiReplies";
import { readBoxScore } from "./boxScore";

const SCORE = { home: 3, away: 2 };
const PITCHER_STATS = {
  inningsPitched: "6.1",
  hitsAllowed: "5",
  runsAllowed: "2",
  earnedRunsAllowed: "1",
  walksAllowed: "3",
  strikeouts: "7",
};

function readHomeLines(type, players, homeTeamStats) {
  const reply = buildBoxScoreReply({ homePlayers: players.map(buildBoxPlayer), homeTeamStats });
  const { box } = readBoxScore(reply, SCORE);
  return box.filter((line) => line.side === "home" && line.type === type);
}

test("reads a batting line from strings", () => {
  expect(readHomeLines("bat", [{ batterStats: { runsBattedIn: "2" } }])).toMatchObject([
    { name: "Sam Doe", number: "4", position: "SS", stats: { AB: 3, R: 0, H: 1, RBI: 2 } },
  ]);
});

test("leaves a blank figure unknown", () => {
  const [line] = readHomeLines("bat", [{ batterStats: { walks: "" } }]);
  expect(line.stats.BB).toBeUndefined();
});

test("reads a pitching line", () => {
  const [line] = readHomeLines("pitch", [{ pitcherStats: PITCHER_STATS }]);
  expect(line.stats).toEqual({ IP: "6.1", H: 5, R: 2, ER: 1, BB: 3, SO: 7 });
});

test("reads a season's count of wins as this game's decision", () => {
  const pitcherStats = { ...PITCHER_STATS, win: "14", loss: "0" };
  expect(readHomeLines("pitch", [{ pitcherStats }])[0].decision).toBe("W");
});

test("keeps a pitching line of a player who is marked as unused", () => {
  const pitcher = { participated: false, pitcherStats: PITCHER_STATS };
  expect(readHomeLines("pitch", [pitcher])).toHaveLength(1);
});

test("reads a fielding line", () => {
  const fieldStats = { putouts: "2", assists: "4", errors: "1" };
  expect(readHomeLines("field", [{ fieldStats }])[0].stats).toEqual({ PO: 2, A: 4, E: 1 });
});

describe("in a box without pitcherStats", () => {
  const leakedStats = { runsScored: "2", walks: "3", strikeouts: "9" };
  const pitcher = { position: "p", batterStats: { atBats: "0", hits: "0", ...leakedStats } };

  test("a batter's 0 strikeouts are unknown", () => {
    const [line] = readHomeLines("bat", [{ batterStats: { strikeouts: "0" } }]);
    expect(line.stats).not.toHaveProperty("SO");
  });

  test("a pitcher who did not bat has no batting line", () => {
    expect(readHomeLines("bat", [pitcher])).toEqual([]);
  });

  test("her runs, walks and strikeouts become her pitching line", () => {
    expect(readHomeLines("pitch", [pitcher])[0].stats).toEqual({ R: 2, BB: 3, SO: 9 });
  });

  test("a pitcher who batted has unknown runs, walks and strikeouts", () => {
    const [line] = readHomeLines("bat", [{ position: "dp/p", batterStats: leakedStats }]);
    expect(line.stats).toEqual({ AB: 3, H: 1, RBI: 0, "2B": 0, "3B": 0, HR: 0 });
  });
});

test("takes extra-base hits from hittingSeason where it holds this game", () => {
  const hittingSeason = { atBats: "3", hits: "1", doubles: "0", triples: "0", homeRuns: "1" };
  expect(readHomeLines("bat", [{ hittingSeason }])[0].stats).toMatchObject({ "2B": 0, HR: 1 });
});

test("takes extra-base hits from the team's lists where hittingSeason holds the season", () => {
  const hittingSeason = { atBats: "106", hits: "39", doubles: "7", triples: "0", homeRuns: "6" };
  const battingStats = { doubles: [{ lastName: "Doe", total: "1" }], triples: [], homeRuns: [] };
  const [line] = readHomeLines("bat", [{ hittingSeason }], { battingStats });
  expect(line.stats).toMatchObject({ "2B": 1, "3B": 0, HR: 0 });
});

test("drops a runs column that adds up to more than the score", () => {
  const batterStats = { runsScored: "2" };
  const lines = readHomeLines("bat", [{ batterStats }, { lastName: "Poe", batterStats }]);
  expect(lines.map((line) => line.stats.R)).toEqual([undefined, undefined]);
});

test("puts an unused player on the roster and not in the box", () => {
  const homePlayers = [buildBoxPlayer(), buildBoxPlayer({ lastName: "Poe", participated: false })];
  const { box, roster } = readBoxScore(buildBoxScoreReply({ homePlayers }), SCORE);
  expect(roster.map((player) => player.name)).toEqual(["Sam Poe"]);
  expect(box.map((line) => line.name)).toEqual(["Al Roe", "Sam Doe"]);
});

test.each([
  ["", "Sam Doe", "Sam Doe"],
  ["S", "DOE", "S. Doe"],
  ["", "DoeS", "S. Doe"],
  ["AJ", "McDoe III", "AJ McDoe III"],
])("reads the name %j %j as %j", (firstName, lastName, expectedName) => {
  expect(readHomeLines("bat", [{ firstName, lastName }])[0].name).toBe(expectedName);
});

test("returns null when one side has no lines", () => {
  expect(readBoxScore(buildBoxScoreReply({ awayPlayers: [] }), SCORE)).toBeNull();
});
