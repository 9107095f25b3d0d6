import { describe, expect, test } from "vitest";

import { UNPLAYED } from "../../test/support/reportedGames";
import {
  buildRegional,
  buildResults,
  buildStatedRegional,
  inferTournament,
} from "../../test/support/tournaments";
import { getHostId } from "../games/stages";
import { findCurrentStage } from "./progress";

const A_TEAM_IDS = ["a1", "a2", "a3", "a4"];
const getSortedTeamIds = ({ teamIds }) => teamIds.toSorted();
const inferRegional = (...inputs) => inferTournament(...inputs).regionals[0];

describe("a regional", () => {
  test("is not guessed from openers that nothing links", () => {
    const { regionals, unassignedGames } = inferTournament(buildResults(0, "a1>a4 a2>a3 b1>b4"));
    expect([regionals.length, unassignedGames.length]).toEqual([0, 3]);
  });

  test("is found from two scheduled openers at one venue", () => {
    const openers = buildResults(0, "a1>a4 a2>a3", { ...UNPLAYED, venue: "Foley Field" });
    expect(getSortedTeamIds(inferRegional(openers))).toEqual(A_TEAM_IDS);
  });

  test.each([
    "Foley Field (Chapel Hill, NC)",
    "Foley Field, Chapel Hill, N.C.",
    "Chapel Hill, N.C.",
  ])("at %s takes the city's name", (venue) => {
    expect(inferRegional(buildResults(0, "a1>a4 a2>a3", { venue })).name).toBe(
      "Chapel Hill Regional",
    );
  });

  test("says what will decide each undecided slot", () => {
    const { nodes } = inferRegional(buildRegional("a").slice(0, 4));
    expect(nodes[5]).toMatchObject({
      teamIds: ["a1", null],
      placeholders: [null, "Winner of Game 5"],
    });
  });

  test("links an opener to the next games of its winner and its loser", () => {
    const { nodes } = inferRegional(buildRegional("a"));
    expect(nodes[0]).toMatchObject({ nextWinNodeId: nodes[3].id, nextLoseNodeId: nodes[2].id });
  });

  test("lists a team as eliminated after its second loss", () => {
    expect(inferRegional(buildRegional("a").slice(0, 4)).eliminatedIds).toEqual(["a4"]);
  });

  test("does not advance the leader of a live game", () => {
    const games = buildRegional("a");
    expect(inferRegional(games.with(5, { ...games[5], status: "live" })).winnerId).toBeNull();
  });

  test.each([{ status: "cancelled" }, { homeRuns: 2, awayRuns: 2 }])(
    "takes no game with %j",
    (fields) => {
      const games = buildRegional("a");
      expect(inferRegional(games.with(5, { ...games[5], ...fields })).nodes[5].gameId).toBeNull();
    },
  );

  test("follows the later games where an opener names the wrong winner", () => {
    const games = buildRegional("a");
    const { nodes } = inferRegional(games.with(0, { ...games[0], awayRuns: 9 }));
    expect(nodes.slice(0, 6).map(({ gameId }) => gameId)).toEqual(games.map(({ id }) => id));
  });

  test.each(["b4", "outsider"])("stays apart where a row wrongly names %s", (awayId) => {
    const games = buildRegional("a");
    const { regionals } = inferTournament([
      ...games.with(2, { ...games[2], awayId }),
      ...buildRegional("b"),
      ...buildRegional("c"),
    ]);
    expect(regionals.map(({ winnerId }) => winnerId)).toEqual(["a1", "b1", "c1"]);
  });

  test("takes its winner from the next round where its final is missing", () => {
    const games = [
      ...buildRegional("a").slice(0, 5),
      ...buildRegional("b"),
      ...buildResults(7, "a1>b1"),
    ];
    expect(inferRegional(games).winnerId).toBe("a1");
  });
});

describe("a stated regional", () => {
  test("pairs its openers by seed before any game is listed", () => {
    const { nodes } = inferRegional([], { sites: [buildStatedRegional("a")] });
    expect(nodes.slice(0, 2).map(getSortedTeamIds)).toEqual([
      ["a1", "a4"],
      ["a2", "a3"],
    ]);
  });

  test("takes in games that no source marks", () => {
    const unmarkedGames = buildRegional("a").map((game) => ({ ...game, reportedPostseason: null }));
    const sites = [buildStatedRegional("a")];
    expect(inferRegional([...unmarkedGames, ...buildRegional("b")], { sites }).winnerId).toBe("a1");
  });

  test("puts its host at home in the season's games", () => {
    const sites = [buildStatedRegional("a", { hostId: "a3" })];
    const { games } = inferTournament(buildRegional("a"), { sites });
    expect(new Set(games.map(getHostId))).toEqual(new Set(["a3", null]));
  });

  test("gives its winner precedence over the results", () => {
    const sites = [buildStatedRegional("a", { winnerId: "a4" })];
    expect(inferRegional(buildRegional("a"), { sites }).winnerId).toBe("a4");
  });
});

describe("a super regional", () => {
  const regionalGames = [..."abc"].flatMap(buildRegional);
  const sites = [
    buildStatedRegional("a", { nationalSeed: 1 }),
    buildStatedRegional("b", { nationalSeed: 16, city: "Eugene" }),
  ];

  test("is not guessed without seeds or games", () => {
    expect(inferTournament(regionalGames).superRegionals).toEqual([]);
  });

  test("pairs national seeds 1 and 16 before their regionals end", () => {
    const [{ nodes }] = inferTournament(buildRegional("a"), { sites }).superRegionals;
    expect(nodes[0]).toMatchObject({
      teamIds: ["a1", null],
      placeholders: [null, "Eugene Regional winner"],
    });
  });

  test("follows its games where they differ from the seeds", () => {
    const { superRegionals } = inferTournament([...regionalGames, ...buildResults(7, "a1>c1")], {
      sites,
    });
    expect(superRegionals.map(getSortedTeamIds)).toEqual([["a1", "c1"]]);
  });

  test.each([
    [5, "regional"],
    [6, "super_regional"],
  ])("after %i games of the last regional, the current round is %s", (gameCount, stage) => {
    const games = [...buildRegional("a"), ...buildRegional("b").slice(0, gameCount)];
    expect(findCurrentStage(inferTournament(games, { sites }))).toBe(stage);
  });
});

describe("the World Series", () => {
  const buildSeriesResults = (dayOffset, results) =>
    buildResults(dayOffset, results, { reportedStage: "world_series" });
  const openers = buildSeriesResults(14, "a>b c>d e>f g>h");
  const inferGame7 = (games, sport = "softball") =>
    inferTournament(games, { sport }).worldSeries.nodes[6];

  test("guesses no pools from four openers without times", () => {
    expect(inferGame7(openers).placeholders).toEqual([
      "Winner of an opener",
      "Winner of an opener",
    ]);
  });

  test("takes its pools from the openers' start times", () => {
    const timedOpeners = [12, 19, 14, 21].map((hour, index) => ({
      ...openers[index],
      startTime: `2025-06-13T${hour}:00:00.000Z`,
    }));
    expect(inferGame7(timedOpeners).teamIds).toEqual(["a", "e"]);
  });

  test("takes its pools from a second-round game", () => {
    expect(inferGame7([...openers, ...buildSeriesResults(15, "d>f")]).teamIds).toEqual(["a", "g"]);
  });

  test("takes baseball's first day as a pool", () => {
    expect(inferGame7(openers.slice(0, 2), "baseball").teamIds).toEqual(["a", "c"]);
  });

  test("fills in a missing opener from the second round", () => {
    const games = [...openers.slice(1), ...buildSeriesResults(15, "b>d f>h a>c e>g")];
    expect(inferGame7(games)).toMatchObject({ teamIds: ["c", "a"], winnerId: "a" });
  });
});
