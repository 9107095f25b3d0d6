import { expect, test } from "vitest";

import { buildSnapshot } from "../../../../test/support/games";
import { buildLargestGame } from "../../../../test/support/largePosts";
import { parseJsonFeed } from "./parseJsonFeed";

const parseGames = (games) => parseJsonFeed(Buffer.from(JSON.stringify({ games }))).updates;
const parseGame = (game) => parseGames([game])[0].read();

test("the earlier game of a doubleheader is stored first, wherever the post lists it", () => {
  const games = ["22", "18"].map((hour) =>
    buildSnapshot({ sourceId: hour, startTime: `2025-03-01T${hour}:00:00Z` }),
  );
  expect(parseGames(games).map((update) => update.index)).toEqual([1, 0]);
});

test("the largest valid game is accepted", () => {
  expect(parseGame(buildLargestGame(0))).toHaveProperty("update");
});

test("a game with too much play text is rejected", () => {
  const game = buildLargestGame(0);
  const plays = game.plays.map((play) => ({ ...play, text: play.text.repeat(2) }));
  expect(parseGame({ ...game, plays }).error).toMatch(/^plays: .*150000 characters/);
});

test("a game with a huge list is rejected without validating each item", () => {
  expect(parseGame(buildSnapshot({ plays: Array(100_000).fill({}) })).error).toMatch(
    "50000 values",
  );
});

test("validation of a list stops at its first invalid item", () => {
  const roster = [{ side: "home", name: "Al Roe" }, { side: "home" }, { side: "home" }];
  expect(parseGame(buildSnapshot({ roster })).error.match(/roster\.\d/g)).toEqual(["roster.1"]);
});

test("a byte-order mark is ignored", () => {
  expect(parseJsonFeed(Buffer.from('\ufeff{"games": []}'))).toEqual({ updates: [] });
});

test("a body in another encoding is rejected", () => {
  const body = Buffer.from('{"games": ["Pérez"]}', "latin1");
  expect(parseJsonFeed(body).bodyError).toMatch("UTF-8");
});
