import { describe, expect, test } from "vitest";

import { buildFinalSnapshot, convertToRecapInput } from "../../../../test/support/recaps";
import {
  buildPlays,
  listScorelessHalfInnings,
  THREE_OUTS,
} from "../../../../test/support/scorebook";
import { writeRecap } from "./writeRecap";

const NEXT_GAME = {
  gameId: "next",
  date: "2025-03-04",
  opponentName: "Rice",
  site: "home",
  event: null,
};

/** Texas, at home, beats UC Davis 3-1. */
function writeStory({ pregameProbability, nextGame = null, ...overrides }) {
  const snapshot = buildFinalSnapshot({
    home: "Texas",
    away: "UC Davis",
    season: 2025,
    ...overrides,
  });
  const input = convertToRecapInput(snapshot, pregameProbability);
  Object.assign(input.teams.home, { nextGame, record: { wins: 53, losses: 15, ties: 0 } });
  input.teams.away.record = { wins: 56, losses: 13, ties: 0 };
  const { title, body } = writeRecap(input);
  const paragraphs = body.split("\n\n");
  return { title, body, opening: paragraphs[0], ending: paragraphs.at(-1) };
}

function buildSeries(homeWins, awayWins, gameCount = 3) {
  return { gameNumber: homeWins + awayWins + 1, gameCount, homeWins, awayWins };
}

describe("a regular-season series", () => {
  test.each([
    [[0, 0], "in the series opener."],
    [[1, 0], "Texas clinched the three-game series."],
    [[0, 1], "Texas evened the series at 1-1."],
    [[2, 0], "Texas swept the three-game series."],
    [[1, 1], "Texas took the series 2-1."],
    [[0, 2], "Texas avoided a sweep, but UC Davis took the series 2-1."],
    [[1, 0, 4], "Texas took a 2-0 lead in the series."],
    [[0, 2, 4], "UC Davis still leads the series 2-1."],
    [[1, 2, 4], "The teams split the four-game series."],
  ])("from %j: %s", (standing, expected) => {
    expect(writeStory({ series: buildSeries(...standing) }).opening).toContain(expected);
  });

  test("two wins are a sweep only once another game shows that the series is over", () => {
    const series = buildSeries(1, 0, 2);
    expect(writeStory({ series }).opening).toContain("Texas took a 2-0 lead in the series.");
    expect(writeStory({ series, nextGame: NEXT_GAME }).opening).toContain(
      "swept the two-game series",
    );
  });
});

describe("a tournament", () => {
  const REGIONAL = { event: "Austin Regional", prize: "super_regional" };
  const TITLE_GAME = {
    stage: "world_series",
    series: buildSeries(1, 0),
    stakes: {
      event: "World Series",
      prize: "national_title",
      clinching: "home",
      facingElimination: "away",
    },
  };

  test("the title game leads with the title", () => {
    expect(writeStory(TITLE_GAME)).toMatchObject({
      title: expect.stringMatching(/3-1 to win national title$/),
      opening: expect.stringMatching(/^Texas won the 2025 national championship on Saturday/),
    });
  });

  test("the title game ends with both teams' seasons", () => {
    expect(writeStory(TITLE_GAME).ending).toBe(
      "Texas finishes the season 53-15 as national champion. UC Davis finishes the season 56-13.",
    );
  });

  test("a regional's winner moves on before its next game is scheduled", () => {
    const stakes = { ...REGIONAL, clinching: "home", facingElimination: "away" };
    expect(writeStory({ stage: "regional", stakes }).ending).toBe(
      "Up next: Texas moves on to the super regionals. UC Davis finishes the season 56-13.",
    );
  });

  test("a loss by the team that could clinch forces a deciding game", () => {
    const stakes = { ...REGIONAL, clinching: "away", facingElimination: "home" };
    expect(writeStory({ stage: "regional", stakes })).toMatchObject({
      opening: expect.stringContaining("in the Austin Regional. Texas forced a deciding game."),
      ending: "Up next: UC Davis and Texas meet again in the deciding game.",
    });
  });

  test.each([
    ["regional", "Texas stayed alive and ended UC Davis' season."],
    ["conference_tournament", "Texas stayed alive and eliminated UC Davis."],
  ])("an elimination in a %s", (stage, expected) => {
    const stakes = { event: "Tournament", facingElimination: "both" };
    expect(writeStory({ stage, stakes }).opening).toContain(expected);
  });
});

describe("the turning point", () => {
  test("follows the play that the story has just told", () => {
    expect(writeStory({}).body).toMatch(
      /three-run homer\. That homer was the turning point, raising Texas' chance of winning from \d+% to \d+%\./,
    );
  });

  test("can be an out", () => {
    const rally = [
      "Loe walked.",
      "Noe singled; Loe advanced to third.",
      "Xa struck out.",
      "Poe grounded into double play ss to 2b to 1b; Noe out on the play.",
    ];
    const plays = buildPlays([
      THREE_OUTS,
      ["Roe homered, RBI.", ...THREE_OUTS],
      ...listScorelessHalfInnings(12),
      rally,
      ...listScorelessHalfInnings(2),
    ]);
    expect(writeStory({ homeRuns: 1, awayRuns: 0, plays }).body).toContain(
      "The turning point came in the eighth when UC Davis' Ty Poe hit into a double play with two on",
    );
  });

  test("gives way to the winner's low point after a walk-off", () => {
    const plays = buildPlays([
      ["Poe homered, RBI.", ...THREE_OUTS],
      ...listScorelessHalfInnings(16),
      ["Xa struck out.", "Loe walked.", "Roe homered, 2 RBI; Loe scored."],
    ]);
    expect(writeStory({ homeRuns: 2, plays }).body).toMatch(
      /chance of winning had fallen to \d+% in the ninth/,
    );
  });

  test("is left out where the plays miss the score", () => {
    expect(writeStory({ homeRuns: 5 }).body).not.toContain("chance of winning");
  });
});

test("a long shot's win is an upset without any poll", () => {
  expect(writeStory({ pregameProbability: 0.1 }).opening).toContain("upset");
});
