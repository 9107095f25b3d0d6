import { getWinningSide, isInningBreak } from "../games/gameStatus";
import type { Game } from "../schemas/games";
import { GameModel, INITIAL_STATE, type GameState } from "./gameModel";
import { roundProbability } from "./model";

const MAX_ADVANTAGE = 2;
const BISECTION_STEP_COUNT = 12;
/** Two sports, at their usual lengths, need about 300. */
const MAX_CACHED_MODEL_COUNT = 400;

type GameRules = Pick<Game, "sport" | "scheduledInnings">;

const models = new Map<string, GameModel>();

/** Finds the model that gives `pregameProbability` before the first pitch. */
function calibrateModel({ sport, scheduledInnings }: GameRules, pregameProbability: number) {
  let advantage = 0;
  for (let step = 1; step <= BISECTION_STEP_COUNT; step++) {
    const model = new GameModel(sport, scheduledInnings, advantage);
    const direction = Math.sign(pregameProbability - model.evaluateState(INITIAL_STATE));
    advantage += (direction * MAX_ADVANTAGE) / 2 ** step;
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
  const halves = game.half ? [game.half] : (["top", "bottom"] as const);
  const sum = halves.reduce((total, half) => total + model.evaluateState({ ...state, half }), 0);
  return roundProbability(sum / halves.length);
}
