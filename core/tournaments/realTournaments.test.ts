import { groupBy, mapValues, once, pick, uniq } from "es-toolkit";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { hasSharedFiles } from "../../test/support/sharedFiles";
import { inferTournament } from "../../test/support/tournaments";
import {
  readBaseball2025,
  readSharedCsv,
  readSoftball2025,
  readSoftball2026,
  removeResult,
} from "../../test/support/unlabelledSeasons";
import { isNationalStage } from "../games/stages";
import { hasTeam } from "../seasons/gameGroups";
import { findWinnerId } from "./bracketGames";
import { findClinchedPrize } from "./describeStakes";
import { listSites } from "./progress";

const REPLAY_TIMEOUT_MS = 120_000;

const formatTeams = (teamIds) => teamIds.toSorted().join(" ");
const listPlayedNodes = (tournament) =>
  listSites(tournament).flatMap(({ nodes }) => nodes.filter(({ game }) => game));

function createSeasonLoader(readSeason) {
  return once(() => {
    const { games, league } = readSeason();
    const tournament = inferTournament(games, league);
    const nationalIds = tournament.games.flatMap(({ id, stage }) =>
      isNationalStage(stage) ? id : [],
    );
    return {
      league,
      tournament,
      nationalGames: games.filter(({ id }) => nationalIds.includes(id)),
    };
  });
}
const loadBaseball2025 = createSeasonLoader(readBaseball2025);
const loadSoftball2026 = createSeasonLoader(readSoftball2026);

/** Every regional, pairing and winner that `tournament` shows, as text. */
function listClaims(tournament) {
  return listSites(tournament).flatMap(({ stage, teamIds, winnerId, nodes }) => [
    ...(stage === "regional" ? [`regional of ${formatTeams(teamIds)}`] : []),
    ...(winnerId ? [`${stage} won by ${winnerId}`] : []),
    ...nodes
      .filter((node) => !node.teamIds.includes(null))
      .map((node) => `${stage} round ${node.round} ${node.path}: ${formatTeams(node.teamIds)}`),
  ]);
}

describe.skipIf(!hasSharedFiles)("2025 baseball, marked only as postseason", () => {
  const readField = () => readSharedCsv("published/baseball-2025-field.csv");

  test.each([
    ["2025-02-26", { reportedPostseason: true }],
    ["2025-02-26", { reportedStage: "world_series" }],
    ["2025-05-23", { reportedStage: "regional" }],
  ])("is unchanged by one game on %s that is mislabelled with %o", (date, labels) => {
    const { games, league } = readBaseball2025();
    const mislabelledGame = games.find((game) => game.date === date && hasTeam(game, "lsu"));
    Object.assign(mislabelledGame, labels);
    const listOtherGames = (tournament) =>
      tournament.games
        .filter(({ id }) => id !== mislabelledGame.id)
        .map((game) => pick(game, ["id", "stage", "neutral", "bracketNodeId"]));
    expect(listOtherGames(inferTournament(games, league))).toEqual(
      listOtherGames(loadBaseball2025().tournament),
    );
  });

  test("has the published regionals, each hosted by its top seed", () => {
    const expectedSites = Object.values(groupBy(readField(), (row) => row.regional)).map((rows) => [
      rows.find(({ seed }) => seed === "1").team,
      formatTeams(rows.map((row) => row.team)),
    ]);
    const sites = loadBaseball2025().tournament.regionals.map((site) => [
      site.hostId,
      formatTeams(site.teamIds),
    ]);
    expect(new Map(sites)).toEqual(new Map(expectedSites));
  });

  test("has all 136 games in the nodes that their published names give", () => {
    // The file has no start times, which alone tell a day's two openers apart.
    const slotsByGameNumber = {
      regional: { 1: [1, 2], 2: [1, 2] },
      world_series: { 1: [1, 2], 2: [1, 2], 3: [3, 4], 4: [3, 4], 6: [7], 7: [6] },
    };
    const nodes = listPlayedNodes(loadBaseball2025().tournament);
    expect(nodes).toHaveLength(136);
    for (const { slot, game } of nodes) {
      const { stage, event } = game.row;
      const gameNumber = Number(/\d+$/.exec(event)) + (event.includes("Championship") ? 14 : 0);
      expect(game.stage, event).toBe(stage);
      expect(slot, event).toBeOneOf(slotsByGameNumber[stage]?.[gameNumber] ?? [gameNumber]);
    }
  });

  test("gives conference titles only to teams with an automatic bid", () => {
    const championIds = loadBaseball2025()
      .tournament.games.filter((game) => findClinchedPrize(game) === "conference_title")
      .map(findWinnerId);
    const { auto } = mapValues(
      groupBy(readField(), (row) => row.bid),
      (rows) => rows.map((row) => row.team),
    );
    // One of the 29 title games was rained out.
    expect(championIds).toHaveLength(28);
    expect(auto).toEqual(expect.arrayContaining(championIds));
  });
});

test.skipIf(!hasSharedFiles)("the national feed's ids give all 16 regionals before a pitch", () => {
  const { league, tournament, nationalGames } = loadSoftball2026();
  const openers = nationalGames.filter(({ date }) => date === "2026-05-15").map(removeResult);
  const listIds = ({ regionals }) => regionals.map(({ teamIds }) => formatTeams(teamIds)).sort();
  expect(listIds(inferTournament(openers, league))).toEqual(listIds(tournament));
});

describe.skipIf(!hasSharedFiles).each([
  ["2025 baseball", loadBaseball2025, 136, "lsu"],
  ["2025 softball", createSeasonLoader(readSoftball2025), 137, "texas"],
  ["2026 softball, with the national feed's faults", loadSoftball2026, 133, "texas"],
])("%s", { timeout: REPLAY_TIMEOUT_MS }, (_name, loadSeason, gameCount, championId) => {
  const countWinners = (sites) => sites.filter(({ winnerId }) => winnerId).length;

  test(`has 16 regional winners, 8 super regional winners and ${championId}`, () => {
    const { regionals, superRegionals, worldSeries } = loadSeason().tournament;
    expect([countWinners(regionals), countWinners(superRegionals), worldSeries.winnerId]).toEqual([
      16,
      8,
      championId,
    ]);
  });

  test(`places ${gameCount} games`, () => {
    expect(listPlayedNodes(loadSeason().tournament)).toHaveLength(gameCount);
  });

  /** The tournament on each day's morning, with that day's games scheduled, and on its evening. */
  const replayDays = once(() => {
    const { league, nationalGames } = loadSeason();
    return uniq(nationalGames.map(({ date }) => date)).flatMap((today) => {
      const games = nationalGames.filter(({ date }) => date <= today);
      const morningGames = games.map((game) => (game.date === today ? removeResult(game) : game));
      return [inferTournament(morningGames, league), inferTournament(games, league)];
    });
  });

  test("never shows a wrong regional, pairing or winner, day by day", () => {
    const trueClaims = listClaims(loadSeason().tournament);
    expect(
      replayDays()
        .flatMap(listClaims)
        .filter((claim) => !trueClaims.includes(claim)),
    ).toEqual([]);
  });

  test("says what will decide every undecided slot, day by day", () => {
    const nodes = replayDays()
      .flatMap(listSites)
      .flatMap((site) => site.nodes);
    const labels = nodes.flatMap(({ teamIds, placeholders }) =>
      placeholders.filter((_label, index) => !teamIds[index]),
    );
    expect(labels).not.toHaveLength(0);
    expect(labels.filter((label) => !/winner|loser/i.test(label))).toEqual([]);
  });

  test("shows nothing wrong, and loses no regional, without any one of its games", () => {
    const { league, tournament, nationalGames } = loadSeason();
    const trueClaims = listClaims(tournament);
    const property = fc.property(fc.noBias(fc.constantFrom(...nationalGames)), (game) => {
      const partial = inferTournament(
        nationalGames.filter((other) => other !== game),
        league,
      );
      expect(listClaims(partial).filter((claim) => !trueClaims.includes(claim))).toEqual([]);
      expect(countWinners(partial.regionals)).toBe(16);
    });
    fc.assert(property, { numRuns: 20 });
  });
});
