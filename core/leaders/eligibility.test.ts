import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { calculateCoverage, calculatePlayerLines, calculateTeamTotals } from "../stats/teamSeason";
import { findPlayerValue, findTeamValue } from "./eligibility";

const buildLine = (playerId, type, stats) => ({
  playerId,
  type,
  stats,
  starter: null,
  decision: null,
});
const buildGame = (lines) => ({ date: "2025-03-01", outcome: "W", isBoxPartial: false, lines });

/** The player has one of `statsList` in each of the first games, and a teammate plays in every box. */
function findValue(stat, statsList, { gameCount, boxCount = gameCount }) {
  const type = stat.startsWith("batting") ? "bat" : "pitch";
  const games = range(gameCount).map((index) =>
    buildGame([
      ...statsList.slice(index, index + 1).map((stats) => buildLine("player", type, stats)),
      ...(index < boxCount ? [buildLine("teammate", type, {})] : []),
    ]),
  );
  const [lines] = calculatePlayerLines(games, "softball");
  return findPlayerValue(lines, stat, calculateCoverage(games));
}

const repeat = (count, stats) => Array(count).fill(stats);

test("a batter needs 75% of the team's games", () => {
  expect(findValue("batting.AVG", repeat(3, { AB: 4, H: 1 }), { gameCount: 4 })).toBe(0.25);
  expect(findValue("batting.AVG", repeat(3, { AB: 4, H: 1 }), { gameCount: 5 })).toBeNull();
});

test("a batter needs 2 plate appearances per team game, walks included", () => {
  expect(findValue("batting.AVG", [{ AB: 1, H: 1, BB: 1 }], { gameCount: 1 })).toBe(1);
  expect(findValue("batting.AVG", [{ AB: 1, H: 1, BB: 0 }], { gameCount: 1 })).toBeNull();
});

test("a pitcher needs 1 inning per team game, in any number of games", () => {
  expect(findValue("pitching.ERA", [{ outs: 21, ER: 2 }], { gameCount: 7 })).toBe(2);
  expect(findValue("pitching.ERA", [{ outs: 20, ER: 2 }], { gameCount: 7 })).toBeNull();
});

test("softball's strikeout rate is per seven innings", () => {
  expect(findValue("pitching.SORate", [{ outs: 21, SO: 10 }], { gameCount: 1 })).toBe(10);
});

test("a total needs no qualification", () => {
  expect(findValue("batting.HR", [{ AB: 1, HR: 1 }], { gameCount: 20 })).toBe(1);
});

test("a rate that one of the player's games lacks is not ranked", () => {
  const statsList = [...repeat(19, { outs: 21, ER: 0 }), { outs: 21 }];
  expect(findValue("pitching.ERA", statsList, { gameCount: 20 })).toBeNull();
});

test("a rate needs the box scores of more than 90% of the team's games", () => {
  const statsList = repeat(18, { AB: 4, H: 1 });
  expect(findValue("batting.AVG", statsList, { gameCount: 20, boxCount: 19 })).toBe(0.25);
  expect(findValue("batting.AVG", statsList, { gameCount: 20, boxCount: 18 })).toBeNull();
});

test("a team that lacks half of its box scores is ranked in wins and not in ERA", () => {
  const games = [buildGame([buildLine("player", "pitch", { outs: 21, ER: 0 })]), buildGame([])];
  const values = ["pitching.W", "pitching.ERA"].map((stat) =>
    findTeamValue(calculateTeamTotals(games, "softball"), stat, calculateCoverage(games)),
  );
  expect(values).toEqual([2, null]);
});
