import { expect, test } from "vitest";

import {
  countHittingStreak,
  findSeasonHighs,
  listCurrentEntries,
  listLoggedFinals,
} from "./recentForm";

const buildFinals = (...statsList) =>
  statsList.map((stats, index) => ({ gameId: `${index}`, stats }));

test("a live game is not among the finals", () => {
  const gameLog = ["live", "final"].map((status) => ({ status, batting: { H: 1 } }));
  expect(listLoggedFinals(gameLog, "batting")).toMatchObject([{ status: "final" }]);
});

test.each([
  ["2025-03-02", ["2025-03-02"]],
  ["2025-03-03", ["2025-03-02"]],
  ["2025-03-04", []],
])("on %s, the current games of March 1 and 2 are %j", (today, expected) => {
  const gameLog = ["2025-03-02", "2025-03-01"].map((date) => ({ date, status: "final" }));
  expect(listCurrentEntries(gameLog, today).map(({ date }) => date)).toEqual(expected);
});

test("a season high names its latest game and counts the games that reached it", () => {
  const finals = buildFinals({ H: 1, HR: 0 }, { H: 3, HR: 0 }, { H: 3, HR: 0 });
  expect(findSeasonHighs(finals, "batting")).toMatchObject([
    { key: "H", value: 3, game: { gameId: "1" }, gameCount: 2 },
  ]);
});

test("a game of only walks does not end a hitting streak", () => {
  const finals = buildFinals(
    { AB: 4, H: 1 },
    { AB: 0, H: 0, BB: 2 },
    { AB: 3, H: 2 },
    { AB: 4, H: 0 },
  );
  expect(countHittingStreak(finals)).toBe(2);
});

test("a hitless game with a sacrifice fly ends a hitting streak", () => {
  expect(countHittingStreak(buildFinals({ AB: 0, H: 0, SF: 1 }, { AB: 3, H: 2 }))).toBe(0);
});
