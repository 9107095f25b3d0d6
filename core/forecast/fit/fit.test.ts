import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { buildTestScorebook, THREE_OUTS } from "../../../test/support/scorebook";
import { FORECAST_PARAMETERS } from "../parameters";
import { measureAccuracy } from "./accuracy";
import { fitScoring, listScoringSamples } from "./fitScoring";
import { fitStrength, listPregamePredictions } from "./fitStrength";

test("measureAccuracy gives the Brier score and the calibration error", () => {
  const predictions = [1, 0].map((outcome) => ({ probability: 0.75, outcome }));
  expect(measureAccuracy(predictions)).toEqual({
    count: 2,
    brierScore: 0.3125,
    calibrationError: 0.25,
  });
});

describe("fitStrength", () => {
  const initial = FORECAST_PARAMETERS.baseball.strength;
  // Each team plays once, and hosts win 70%.
  const games = range(100).map((index) => ({
    id: `${index}`,
    date: "2025-03-01",
    homeId: `${index}`,
    awayId: `${index + 100}`,
    status: "final",
    stage: "regular",
    homeRuns: index < 70 ? 2 : 0,
    awayRuns: 1,
  }));
  const seasons = [
    {
      season: 2025,
      games,
      teams: range(200).map((index) => ({ id: `${index}`, divisionOne: true })),
    },
  ];
  const fitted = fitStrength("baseball", seasons, initial);

  test("recovers the hosts' share of wins", () => {
    expect(listPregamePredictions("baseball", seasons, fitted)[0].probability).toBeCloseTo(0.7, 2);
  });

  test("keeps a parameter that the games say nothing about", () => {
    expect(fitted.carryOver).toBe(initial.carryOver);
  });
});

describe("fitScoring", () => {
  const listSamples = (halfInnings) =>
    listScoringSamples("baseball", buildTestScorebook(halfInnings).events);

  test("counts how often a runner scores from a base", () => {
    const samples = listSamples([
      ["Roe doubled.", "Doe homered, 2 RBI; Roe scored.", ...THREE_OUTS],
      ["Poe doubled.", ...THREE_OUTS],
    ]);
    const [, fromSecond] = fitScoring(samples).scoringProbabilities[0];
    expect(fromSecond).toBe(0.5);
  });

  test("leaves out an unfinished half inning", () => {
    expect(listSamples([["Roe doubled."]])).toEqual([]);
  });
});
