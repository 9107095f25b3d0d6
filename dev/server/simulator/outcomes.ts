import { advanceForcedRunners, advanceRunners, scoreRun } from "./baserunning";
import { getFieldingStats, recordOut } from "./fielding";
import type { GameState, Runner } from "./gameState";
import { pickItem, pickWeighted } from "./random";

/** Applies one result of a plate appearance, and returns the batter's clause, then the runners'. */
export type Outcome = (game: GameState, runner: Runner) => [string, ...string[]];

const GROUND_BALL_WEIGHTS = { SS: 32, "2B": 28, "3B": 22, "1B": 10, P: 8 };
const POP_UP_WEIGHTS = { SS: 3, "2B": 3, "3B": 2, "1B": 2 };
const FLY_BALL_WEIGHTS = { LF: 3, CF: 4, RF: 3 };

const OUTFIELD_DIRECTIONS = ["to left field", "to center field", "to right field"];
const GAP_DIRECTIONS = ["to left center", "to right center"];
const SINGLE_DIRECTIONS = [
  ...OUTFIELD_DIRECTIONS,
  "up the middle",
  "through the left side",
  "through the right side",
];
const DOUBLE_DIRECTIONS = [...GAP_DIRECTIONS, "down the lf line", "down the rf line"];

function recordHit({ batter, pitcher }: Runner): void {
  batter.stats.AB += 1;
  batter.stats.H += 1;
  pitcher.stats.H += 1;
}

export const applyWalk: Outcome = (game, runner) => {
  runner.batter.stats.BB += 1;
  runner.pitcher.stats.BB += 1;
  const clauses = advanceForcedRunners(game);
  game.bases[0] = runner;
  return ["walked", ...clauses];
};

export const applyHitByPitch: Outcome = (game, runner) => {
  runner.batter.stats.HBP += 1;
  runner.pitcher.stats.HBP += 1;
  const clauses = advanceForcedRunners(game);
  game.bases[0] = runner;
  return ["hit by pitch", ...clauses];
};

export const applyStrikeout: Outcome = (game, { batter, pitcher }) => {
  batter.stats.AB += 1;
  batter.stats.SO += 1;
  pitcher.stats.SO += 1;
  recordOut(game, "C");
  return [`struck out ${game.pitchSequence.endsWith("K") ? "looking" : "swinging"}`];
};

export const applySingle: Outcome = (game, runner) => {
  recordHit(runner);
  // The trailing runner takes an extra base only if the runner ahead does too.
  const depth = game.random();
  const clauses = advanceRunners(game, (baseIndex) => (depth > (baseIndex ? 0.4 : 0.7) ? 2 : 1));
  game.bases[0] = runner;
  return [`singled ${pickItem(game.random, SINGLE_DIRECTIONS)}`, ...clauses];
};

export const applyDouble: Outcome = (game, runner) => {
  recordHit(runner);
  runner.batter.stats["2B"] += 1;
  const baseCount = game.random() < 0.4 ? 3 : 2;
  const clauses = advanceRunners(game, () => baseCount);
  game.bases[1] = runner;
  return [`doubled ${pickItem(game.random, DOUBLE_DIRECTIONS)}`, ...clauses];
};

export const applyTriple: Outcome = (game, runner) => {
  recordHit(runner);
  runner.batter.stats["3B"] += 1;
  const clauses = advanceRunners(game, () => 3);
  game.bases[2] = runner;
  return [`tripled ${pickItem(game.random, GAP_DIRECTIONS)}`, ...clauses];
};

export const applyHomeRun: Outcome = (game, runner) => {
  recordHit(runner);
  runner.batter.stats.HR += 1;
  runner.pitcher.stats.HR += 1;
  const clauses = advanceRunners(game, () => 4);
  scoreRun(game, runner);
  const direction = pickItem(game.random, [...OUTFIELD_DIRECTIONS, ...GAP_DIRECTIONS]);
  return [`homered ${direction}`, ...clauses];
};

export const applyError: Outcome = (game, runner) => {
  const position = pickWeighted(game.random, POP_UP_WEIGHTS);
  runner.batter.stats.AB += 1;
  getFieldingStats(game, position).E += 1;
  const clauses = advanceRunners(game, () => 1);
  game.bases[0] = { ...runner, isEarned: false };
  return [`reached on a fielding error by ${position.toLowerCase()}`, ...clauses];
};

export const applyGroundout: Outcome = (game, { batter }) => {
  const position = pickWeighted(game.random, GROUND_BALL_WEIGHTS);
  batter.stats.AB += 1;
  recordOut(game, "1B", position === "1B" ? undefined : position);
  const clauses = game.outs < 3 ? advanceRunners(game, () => 1) : [];
  const fielder = position === "1B" ? "1b unassisted" : position.toLowerCase();
  return [`grounded out to ${fielder}`, ...clauses];
};

/** Needs a runner on first base and fewer than two outs. */
export const applyDoublePlay: Outcome = (game, { batter }) => {
  batter.stats.AB += 1;
  const runnerClause = `${game.bases[0]?.batter.player.shortName} out on the play`;
  game.bases[0] = null;
  recordOut(game, "2B", "SS");
  recordOut(game, "1B", "2B");
  const clauses = game.outs < 3 ? advanceRunners(game, () => 1) : [];
  return ["grounded into double play ss to 2b to 1b", runnerClause, ...clauses];
};

/** Needs a runner and no outs. */
export const applySacrificeBunt: Outcome = (game, { batter }) => {
  batter.stats.SH += 1;
  recordOut(game, "1B", "P");
  return ["grounded out to p, SAC, bunt", ...advanceRunners(game, () => 1)];
};

export const applyFlyout: Outcome = (game, { batter }) => {
  const position = pickWeighted(game.random, FLY_BALL_WEIGHTS);
  recordOut(game, position);
  if (game.bases[2] && game.outs < 3) {
    batter.stats.SF += 1;
    const clauses = advanceRunners(game, (baseIndex) => (baseIndex === 2 ? 1 : 0));
    return [`flied out to ${position.toLowerCase()}, SF`, ...clauses];
  }
  batter.stats.AB += 1;
  return [`flied out to ${position.toLowerCase()}`];
};

export const applyInfieldCatch: Outcome = (game, { batter }) => {
  const position = pickWeighted(game.random, POP_UP_WEIGHTS);
  batter.stats.AB += 1;
  recordOut(game, position);
  return [`${pickItem(game.random, ["popped up", "lined out"])} to ${position.toLowerCase()}`];
};
