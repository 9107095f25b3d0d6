import { expect, test } from "vitest";

import { buildGame } from "../../test/support/apiFixtures";
import { pickWidgetGames } from "./widgetGames";

const TODAY = "2025-03-01";
const FOLLOWED = { homeId: "baseball-duke" };

function pickIds(...overrides) {
  const games = overrides.map((fields) => buildGame({ date: TODAY, ...fields }));
  return pickWidgetGames(games, {
    now: Date.parse(`${TODAY}T01:00`),
    sport: "baseball",
    followedTeamIds: new Set(["baseball-duke", "softball-duke"]),
    getTeam: () => ({ pollRank: null }),
  }).map(({ id }) => id);
}

test("puts a followed team's final before other teams' live games, and those before the rest", () => {
  const ids = pickIds(
    { id: "upcoming", status: "scheduled" },
    { id: "live" },
    { id: "followed", status: "final", ...FOLLOWED },
  );
  expect(ids).toEqual(["followed", "live", "upcoming"]);
});

test("picks at most four games", () => {
  expect(pickIds(...["a", "b", "c", "d", "e"].map((id) => ({ id })))).toHaveLength(4);
});

test("leads with game 2 of a doubleheader while it is live and game 1 is final", () => {
  const ids = pickIds(
    { id: "first", status: "final", ...FOLLOWED },
    { id: "second", gameNumber: 2, ...FOLLOWED },
  );
  expect(ids).toEqual(["second", "first"]);
});

test("takes only followed teams from the sport that is not selected", () => {
  const ids = pickIds(
    { id: "followed", sport: "softball", homeId: "softball-duke" },
    { id: "other", sport: "softball", homeId: "softball-texas" },
  );
  expect(ids).toEqual(["followed"]);
});

test("keeps the previous date's games that were live after midnight", () => {
  const date = "2025-02-28";
  const ids = pickIds(
    { id: "live", date },
    { id: "late", date, status: "final", updatedAt: `${TODAY}T00:30` },
    { id: "early", date, status: "final", updatedAt: `${date}T22:00` },
  );
  expect(ids).toEqual(["live", "late"]);
});
