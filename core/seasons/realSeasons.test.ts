import { beforeAll, describe, expect, test } from "vitest";

import { hasSharedFiles } from "../../test/support/sharedFiles";
import {
  calculateConferenceRecords,
  inferGameLabels,
  listWrongTeamIds,
  measureLabel,
  measureNeutralCountError,
  replaySeason,
} from "../../test/support/structureAccuracy";
import {
  readBaseball2025,
  readConferenceRecords,
  readNeutralCounts,
  readSoftball2025,
  readSoftball2026,
} from "../../test/support/unlabelledSeasons";
import { addDays } from "../format/dates";
import { isCountedFinal } from "../games/results";
import { calculateStandings } from "../rankings/standings";

describe.skipIf(!hasSharedFiles)("unlabelled 2025 baseball", () => {
  let season;
  let games;
  beforeAll(() => {
    season = readBaseball2025();
    games = inferGameLabels(season);
  });

  test("at least 270 of 281 conference records equal the published ones", () => {
    const records = readConferenceRecords();
    expect(records.size - listWrongTeamIds(games, records).length).toBeGreaterThanOrEqual(270);
  });

  test.each([
    ["conference_tournament", 0.97],
    ["regional", 1],
    ["super_regional", 1],
    ["world_series", 1],
  ])("stage %s has a recall and a precision of at least %f", (stage, minimum) => {
    const { recall, precision } = measureLabel(
      games,
      (game) => game.row.stage === stage,
      (game) => game.stage === stage,
    );
    expect(Math.min(recall, precision)).toBeGreaterThanOrEqual(minimum);
  });

  test("a postseason mark on one February game between conferences makes no tournament", () => {
    const { id } = season.games.find((game) => game.date === "2025-02-26" && game.awayId === "lsu");
    const markedGames = season.games.map((game) =>
      game.id === id ? { ...game, reportedPostseason: true } : game,
    );
    const inferredGames = inferGameLabels({ ...season, games: markedGames });
    expect(inferredGames.find((game) => game.id === id).stage).toBe("regular");
  });

  test.each([
    ["regional", "world_series"],
    ["super_regional", "regional"],
    ["world_series", "super_regional"],
  ])("one %s game that is reported as %s relabels no other", (stage, reportedStage) => {
    const { id } = games.find((game) => game.stage === stage);
    const mislabelledGames = season.games.map((game) =>
      game.id === id ? { ...game, reportedStage } : game,
    );
    const countOthers = (list) =>
      list.filter((game) => game.stage === stage && game.id !== id).length;
    expect(countOthers(inferGameLabels({ ...season, games: mislabelledGames }))).toBe(
      countOthers(games),
    );
  });

  test("70% of neutral games are found, and 90% of those claimed are right", () => {
    const { recall, precision } = measureLabel(
      games,
      (game) => game.row.neutral === "1",
      (game) => game.neutral,
    );
    expect(recall).toBeGreaterThanOrEqual(0.7);
    expect(precision).toBeGreaterThanOrEqual(0.9);
  });

  test("the championship series is the only series of the World Series", () => {
    const seriesGames = games.filter((game) => game.stage === "world_series" && game.series);
    expect(seriesGames).toEqual(games.slice(-2));
  });

  test("the labels depend on neither the year nor the order of the games", () => {
    const movedGames = season.games
      .map((game) => ({ ...game, date: addDays(game.date, 3 * 52 * 7) }))
      .reverse();
    const listLabels = (settledGames) =>
      settledGames.map((game) => [game.id, game.stage, game.conferenceGame, game.neutral].join());
    expect(listLabels(inferGameLabels({ ...season, games: movedGames }))).toEqual(
      listLabels(games),
    );
  });

  test("with games known three days ahead, at most 2 conference records are wrong on any day", () => {
    const wrongCounts = replaySeason(season, 3).map(({ wrongTeamIds }) => wrongTeamIds.length);
    expect(Math.max(...wrongCounts)).toBeLessThanOrEqual(2);
  }, 120_000);
});

describe.skipIf(!hasSharedFiles)("unlabelled softball", () => {
  test("Kansas is 14-10 in its conference in 2026", () => {
    expect(calculateConferenceRecords(inferGameLabels(readSoftball2026())).get("kansas")).toBe(
      "14-10",
    );
  });

  test("teams' counts of neutral games in 2026 are within 2 of the NCAA's on average", () => {
    const games = inferGameLabels(readSoftball2026());
    expect(measureNeutralCountError(games, readNeutralCounts())).toBeLessThan(2);
  });

  test("LSU, eliminated in its second game of May 17, 2025, ends on a loss", () => {
    const season = readSoftball2025();
    const reversedGames = season.games.map((game) => ({ ...game, sourceOrder: -game.sourceOrder }));
    const finals = inferGameLabels({ ...season, games: reversedGames }).filter(isCountedFinal);
    expect(
      calculateStandings(finals, new Map()).find(({ teamId }) => teamId === "lsu").streak,
    ).toBe("L1");
  });
});
