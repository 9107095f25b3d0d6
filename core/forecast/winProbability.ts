import { getWinningSide, isInningBreak } from "../games/gameStatus";
import type { Game, Half } from "../schemas/games";
import { GameModel, INITIAL_STATE, type GameState } from "./gameModel";
import { roundProbability } from "./model";

const TYPICAL_LOG_ODDS_PER_ADVANTAGE = 5;
const CALIBRATION_STEP_COUNT = 2;
/** Two sports, at their usual lengths, need about 300. */
const MAX_CACHED_MODEL_COUNT = 400;

type GameRules = Pick<Game, "sport" | "scheduledInnings">;

const models = new Map<string, GameModel>();

function calculateLogOdds(probability: number): number {
  return Math.log(probability / (1 - probability));
}

/**
 * Finds the model that gives `pregameProbability` before the first pitch. The log-odds of a win are
 * nearly proportional to the advantage, so rescaling it converges at once.
 */
function calibrateModel({ sport, scheduledInnings }: GameRules, pregameProbability: number) {
  const logOdds = calculateLogOdds(pregameProbability);
  let advantage = logOdds / TYPICAL_LOG_ODDS_PER_ADVANTAGE;
  for (let step = 0; step < CALIBRATION_STEP_COUNT && advantage !== 0; step++) {
    const model = new GameModel(sport, scheduledInnings, advantage);
    advantage *= logOdds / calculateLogOdds(model.evaluateState(INITIAL_STATE));
  }
  return new GameModel(sport, scheduledInnings, advantage);
}

/** Games share one model for each whole percent of `pregameProbability`. */
function getModel(rules: GameRules, pregameProbability: number): GameModel {
  const percent = Math.round(roundProbability(pregameProbability) * 100);
  const key = `${rules.sport} ${rules.scheduledInnings} ${percent}`;
  let model = models.get(key);
  if (!model) {
    if (models.size >= MAX_CACHED_MODEL_COUNT) models.clear();
    model = calibrateModel(rules, percent / 100);
    models.set(key, model);
  }
  return model;
}

/** The probability of a home win from `state`. It never rounds to 0% or 100%. */
export function calculateWinProbability(
  rules: GameRules,
  pregameProbability: number,
  state: GameState,
): number {
  return roundProbability(getModel(rules, pregameProbability).evaluateState(state));
}

/** 1 for a home win, 0 for a road win and 0.5 for a tie. */
export function getFinalProbability(game: Pick<Game, "status" | "homeRuns" | "awayRuns">): number {
  const winner = getWinningSide(game);
  return winner ? Number(winner === "home") : 0.5;
}

/**
 * The probability of a home win as `game` stands now. Null for a live game whose score or inning is
 * unknown. Without a pregame forecast, the teams count as equal.
 */
export function calculateCurrentWinProbability(
  game: Game,
  pregameProbability = game.pregame?.homeWinProbability ?? 0.5,
): number | null {
  const { status, homeRuns, awayRuns, inning, bases } = game;
  if (status === "final") return getFinalProbability(game);
  if (status !== "live") return pregameProbability;
  if (homeRuns === null || awayRuns === null || inning === null) return null;

  const outs = isInningBreak(game) ? 3 : game.outs;
  const state = { inning, homeLead: homeRuns - awayRuns, outs, bases };
  const model = getModel(game, pregameProbability);
  const halves: Half[] = game.half ? [game.half] : ["top", "bottom"];
  const sum = halves.reduce((total, half) => total + model.evaluateState({ ...state, half }), 0);
  return roundProbability(sum / halves.length);
}
