import { countBy, range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { addDays } from "@chalkline/core/format/dates";

import { useFeedFixture } from "../../../../test/support/feedFixture";
import {
  buildDailyFinals,
  buildInventedRoster,
  createTeamSender,
} from "../../../../test/support/feedKeys";
import { buildSnapshot, postGames } from "../../../../test/support/games";

const feed = useFeedFixture();

const createSender = (slug) => createTeamSender(feed.server, slug);
const countOutcomes = (results) => countBy(results, (result) => result.outcome);
const getRoster = async (slug) =>
  (await feed.server.getJson(`/teams/baseball-${slug}?season=2025`)).roster;

describe("games", () => {
  test("ten invented finals add one series to an opponent's known schedule", async () => {
    const schedule = buildDailyFinals(40, () => ({ home: "lsu", away: "tulane" }));
    await postGames(feed.server, schedule.map(buildSnapshot));
    const rice = await createSender("rice");
    const results = await rice.postGames(buildDailyFinals(10, () => ({ away: "lsu" })));
    expect(countOutcomes(results)).toEqual({ applied: 4, rejected: 6 });
    expect(results[9].reason).toContain("at most 4 results that the 2025 schedule of baseball-lsu");
  });

  test("the tenth result against one opponent is rejected, also in a post of its own", async () => {
    const duke = await createSender("duke");
    const finals = buildDailyFinals(10, () => ({ away: "elon" }));
    expect(countOutcomes(await duke.postGames(finals.slice(0, 9)))).toEqual({ applied: 9 });
    expect(countOutcomes(await duke.postGames(finals.slice(9)))).toEqual({ rejected: 1 });
  });

  test("scheduling games first does not evade the limit on results", async () => {
    const yale = await createSender("yale");
    await yale.postGames(buildDailyFinals(12, () => ({ away: "brown", status: "scheduled" })));
    const results = await yale.postGames(buildDailyFinals(12, () => ({ away: "brown" })));
    expect(countOutcomes(results)).toEqual({ applied: 9, rejected: 3 });
  });

  test("games that another source lists count against no limit", async () => {
    const finals = buildDailyFinals(12, () => ({ home: "iowa", away: "purdue" }));
    await postGames(feed.server, finals.map(buildSnapshot));
    const iowa = await createSender("iowa");
    expect(countOutcomes(await iowa.postGames(finals))).toEqual({ applied: 12 });
  });

  test("a key adds at most 100 games a season", async () => {
    const navy = await createSender("navy");
    const games = buildDailyFinals(120, (index) => ({ away: `College ${index % 20}` }));
    expect(countOutcomes(await navy.postGames(games))).toEqual({ applied: 100, rejected: 20 });
  });

  test("a key cannot give another source's game to a new opponent", async () => {
    await feed.applyGame("import", { home: "utah", away: "byu", status: "scheduled" });
    const utah = await createSender("utah");
    const game = { sourceId: "1", date: feed.date };
    await utah.postGames([{ ...game, away: "byu" }]);
    const [result] = await utah.postGames([{ ...game, away: "lsu" }]);
    expect(result.outcome).toBe("rejected");
  });
});

test("one post of 1,000 unknown names makes 25 opponents", async () => {
  const troy = await createSender("troy");
  await troy.postGames(
    range(1000).map((index) => ({
      away: `Invented ${index}`,
      date: addDays("2020-01-01", index),
      status: "scheduled",
    })),
  );
  const { teams } = await feed.server.getJson("/teams?sport=baseball");
  expect(teams.filter(({ name }) => name.startsWith("Invented"))).toHaveLength(25);
});

describe("players", () => {
  test("a cancelled game's roster renames none of the opponent's players", async () => {
    const numberPlayers = (seed) =>
      buildInventedRoster("away", 40, seed).map((player, index) => ({
        ...player,
        number: String(index),
        playerSourceId: String(index),
      }));
    await feed.applyGame("import", { away: "auburn", roster: numberPlayers("real") });
    const roster = await getRoster("auburn");
    const baylor = await createSender("baylor");
    for (const seed of ["real", "junk"]) {
      await baylor.postGames([
        { away: "auburn", status: "cancelled", roster: numberPlayers(seed) },
      ]);
    }
    expect(roster).toHaveLength(40);
    expect(await getRoster("auburn")).toEqual(roster);
  });

  test("a game that takes an opponent's roster over 75 new players is rejected whole", async () => {
    const ucla = await createSender("ucla");
    const [first, second] = buildDailyFinals(2, (index) => ({
      away: "oregon",
      roster: buildInventedRoster("away", 40, index),
    }));
    await ucla.postGames([first]);
    const [result] = await ucla.postGames([second]);
    expect(result.reason).toContain("at most 75 players to the 2025 roster of baseball-oregon");
    expect(await getRoster("oregon")).toHaveLength(40);
  });

  test("a rejected game's players do not count against the post's other games", async () => {
    const ohio = await createSender("ohio");
    const results = await ohio.postGames(
      buildDailyFinals(2, (index) => ({
        away: "akron",
        roster: buildInventedRoster("home", index === 0 ? 101 : 100, index),
      })),
    );
    expect(results.map(({ outcome }) => outcome)).toEqual(["rejected", "applied"]);
  });
});
