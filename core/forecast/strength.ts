import { DAY_MS } from "../format/durations";
import { isCountedFinal } from "../games/results";
import { RUN_RULES, type Sport } from "../games/sports";
import type { Game } from "../schemas/games";
import { type StrengthParameters } from "./model";

const WEEK_MS = 7 * DAY_MS;
const SOLVER_ITERATION_COUNT = 10;
/** Without damping, two teams that have met only each other oscillate. */
const SOLVER_STEP_SIZE = 0.8;

/** The estimate of a team's run margin against an average Division I team at a neutral site. */
export interface Strength {
  mean: number;
  variance: number;
}

export interface RatedTeam {
  id: string;
  divisionOne: boolean;
}

type Site = Pick<Game, "neutral" | "hostBatsFirst">;

export type ForecastGame = Site &
  Pick<Game, "id" | "date" | "homeId" | "awayId" | "status" | "stage" | "homeRuns" | "awayRuns">;

export interface SeasonForecast {
  /** The unrounded probability of a home win before each game, by game id. */
  homeWinProbabilities: Map<string, number>;
  /** Each team's strength after the latest final. */
  strengths: Map<string, Strength>;
}

interface TeamEstimate extends Strength {
  prior: Strength;
  gameCount: number;
  residualSum: number;
}

interface Result {
  home: TeamEstimate;
  away: TeamEstimate;
  /** The home side's margin without the host's advantage. */
  margin: number;
}

/** The strengths of `teams` before a season: those from `seasonGap` seasons ago, regressed. */
export function calculatePriorStrengths(
  { priorVariance, nonDivisionOneMean, carryOver, offseasonVariance }: StrengthParameters,
  teams: RatedTeam[],
  previous?: { seasonGap: number; strengths: ReadonlyMap<string, Strength> },
): Map<string, Strength> {
  const seasonGap = previous?.seasonGap ?? 0;
  return new Map(
    teams.map(({ id, divisionOne }) => {
      const unknown = { mean: divisionOne ? 0 : nonDivisionOneMean, variance: priorVariance };
      const known = previous?.strengths.get(id) ?? unknown;
      const mean = unknown.mean + carryOver ** seasonGap * (known.mean - unknown.mean);
      const variance = Math.min(known.variance + seasonGap * offseasonVariance, priorVariance);
      return [id, { mean, variance }];
    }),
  );
}

function getHomeAdvantage({ homeAdvantage }: StrengthParameters, site: Site): number {
  if (site.neutral) return 0;
  return site.hostBatsFirst ? -homeAdvantage : homeAdvantage;
}

export function calculatePregameProbability(
  parameters: StrengthParameters,
  site: Site,
  home: Strength,
  away: Strength,
): number {
  const margin = home.mean - away.mean + getHomeAdvantage(parameters, site);
  const spread = Math.sqrt(1 + home.variance + away.variance);
  return 1 / (1 + Math.exp((-parameters.logOddsPerRun * margin) / spread));
}

/** One step of a Kalman filter, which changes only the two teams that played. */
function applyResult({ home, away, margin }: Result): void {
  const totalVariance = 1 + home.variance + away.variance;
  const residual = margin - (home.mean - away.mean);
  for (const team of [home, away]) {
    const gain = team.variance / totalVariance;
    team.mean += gain * (team === home ? residual : -residual);
    team.variance *= 1 - gain;
    team.gameCount += 1;
  }
}

/**
 * Fits all strengths to all `results` together, by Jacobi iteration on the ridge regression, so that
 * an early win counts by what the opponent has since turned out to be.
 */
function solveStrengths(teams: TeamEstimate[], results: Result[]): void {
  for (let iteration = 0; iteration < SOLVER_ITERATION_COUNT; iteration++) {
    for (const team of teams)
      team.residualSum = (team.prior.mean - team.mean) / team.prior.variance;
    for (const { home, away, margin } of results) {
      const residual = margin - (home.mean - away.mean);
      home.residualSum += residual;
      away.residualSum -= residual;
    }
    for (const team of teams) {
      team.variance = 1 / (team.gameCount + 1 / team.prior.variance);
      team.mean += SOLVER_STEP_SIZE * team.variance * team.residualSum;
    }
  }
}

/**
 * Forecasts each of `games`, which are in playing order, from `priors` and the finals before it.
 * Strengths are solved together only on Thursdays, so a weekend's final changes two teams' forecasts
 * rather than everyone's. A game of a team without a prior is skipped.
 */
export function forecastSeason(
  sport: Sport,
  games: ForecastGame[],
  priors: ReadonlyMap<string, Strength>,
  parameters: StrengthParameters,
): SeasonForecast {
  const strengths = new Map<string, TeamEstimate>();
  for (const [teamId, prior] of priors) {
    strengths.set(teamId, {
      mean: prior.mean,
      variance: prior.variance,
      prior,
      gameCount: 0,
      residualSum: 0,
    });
  }
  const teams = [...strengths.values()];
  const results: Result[] = [];
  const homeWinProbabilities = new Map<string, number>();
  // Runs beyond the run rule's margin say little about either team.
  const maxMargin = RUN_RULES[sport].margin;
  let unsolvedWeek: number | undefined;

  for (const game of games) {
    const home = strengths.get(game.homeId);
    const away = strengths.get(game.awayId);
    if (!home || !away) continue;
    // The Unix epoch is a Thursday.
    const week = Math.floor(Date.parse(game.date) / WEEK_MS);
    if (unsolvedWeek !== undefined && week > unsolvedWeek) {
      solveStrengths(teams, results);
      unsolvedWeek = undefined;
    }
    homeWinProbabilities.set(game.id, calculatePregameProbability(parameters, game, home, away));
    if (!isCountedFinal(game)) continue;

    const margin = Math.min(Math.max(game.homeRuns - game.awayRuns, -maxMargin), maxMargin);
    const result = { home, away, margin: margin - getHomeAdvantage(parameters, game) };
    applyResult(result);
    results.push(result);
    unsolvedWeek = week;
  }
  if (unsolvedWeek !== undefined) solveStrengths(teams, results);
  return { homeWinProbabilities, strengths };
}
