import { round, zipObject } from "es-toolkit";
import { levenbergMarquardt } from "ml-levenberg-marquardt";

import { isCountedFinal } from "../../games/results";
import type { Sport } from "../../games/sports";
import type { StrengthParameters } from "../model";
import {
  calculatePriorStrengths,
  forecastSeason,
  type ForecastGame,
  type RatedTeam,
  type Strength,
} from "../strength";
import type { Prediction } from "./accuracy";

const BOUNDS: Record<keyof StrengthParameters, [number, number]> = {
  homeAdvantage: [0, 3],
  priorVariance: [0.05, 3],
  nonDivisionOneMean: [-10, 0],
  carryOver: [0, 1],
  offseasonVariance: [0.01, 1],
  logOddsPerRun: [0.05, 1.5],
};
const PARAMETER_NAMES = Object.keys(BOUNDS) as (keyof StrengthParameters)[];

export interface SeasonResults {
  season: number;
  teams: RatedTeam[];
  /** In playing order. */
  games: ForecastGame[];
}

/** Forecasts each game with a winner from the games before it. `seasons` are oldest first. */
export function listPregamePredictions(
  sport: Sport,
  seasons: SeasonResults[],
  parameters: StrengthParameters,
): (Prediction & { game: ForecastGame })[] {
  let latest: { season: number; strengths: Map<string, Strength> } | undefined;
  return seasons.flatMap(({ season, teams, games }) => {
    const previous = latest && { seasonGap: season - latest.season, strengths: latest.strengths };
    const priors = calculatePriorStrengths(parameters, teams, previous);
    const { homeWinProbabilities, strengths } = forecastSeason(sport, games, priors, parameters);
    latest = { season, strengths };
    return games.filter(isCountedFinal).flatMap((game) => {
      const probability = homeWinProbabilities.get(game.id);
      if (probability === undefined || game.homeRuns === game.awayRuns) return [];
      return { game, probability, outcome: Number(game.homeRuns > game.awayRuns) };
    });
  });
}

/**
 * Minimizes the Brier score of the pregame forecasts. A parameter that `seasons` say nothing about,
 * such as `carryOver` with one season, keeps its `initial` value.
 */
export function fitStrength(
  sport: Sport,
  seasons: SeasonResults[],
  initial: StrengthParameters,
): StrengthParameters {
  const outcomes = listPregamePredictions(sport, seasons, initial).map(({ outcome }) => outcome);
  function createPredictor(values: number[]) {
    const predictions = listPregamePredictions(sport, seasons, zipObject(PARAMETER_NAMES, values));
    return (index: number) => predictions[index]?.probability ?? NaN;
  }
  const { parameterValues } = levenbergMarquardt(
    { x: [...outcomes.keys()], y: outcomes },
    createPredictor,
    {
      initialValues: PARAMETER_NAMES.map((name) => initial[name]),
      minValues: PARAMETER_NAMES.map((name) => BOUNDS[name][0]),
      maxValues: PARAMETER_NAMES.map((name) => BOUNDS[name][1]),
      gradientDifference: 1e-4,
      maxIterations: 12,
    },
  );
  return zipObject(
    PARAMETER_NAMES,
    parameterValues.map((value) => round(value, 3)),
  );
}
