import type { RunnerStep } from "../playDetails";
import type { RunnerMove } from "../types";
import type { BaseRunner } from "./inningState";

/** Picks the runner who can have taken `step`: none passes a runner who stays. */
function pickRunner(candidates: BaseRunner[], step: RunnerStep | undefined) {
  if (candidates.length <= 1) return candidates[0];
  const destination = step?.base;
  if (!destination) return undefined;
  const runnerOnBase = candidates.find(({ base }) => base === destination);
  const nearestRunner = candidates
    .filter(({ base }) => base < destination)
    .sort((a, b) => b.base - a.base)[0];
  const isReturning = step.cause === "pickoff" || step.cause === "left_early";
  return isReturning ? (runnerOnBase ?? nearestRunner) : (nearestRunner ?? runnerOnBase);
}

/** Gives `move` the base of one of `candidates`, and removes that runner from `remaining`. */
function assignRunner(move: RunnerMove, candidates: BaseRunner[], remaining: BaseRunner[]): void {
  const runner = pickRunner(candidates, move.steps[0]);
  if (!runner) return;
  move.from = runner.base;
  remaining.splice(remaining.indexOf(runner), 1);
}

function getNextBase(move: RunnerMove): number {
  return move.steps[0]?.base ?? 0;
}

/**
 * Sets `from` on each of `moves` that it can, and returns the runners who have no move. A name that
 * is not on base is a pinch runner whom the source did not announce.
 */
export function locateRunners(moves: RunnerMove[], runners: BaseRunner[]): BaseRunner[] {
  if (moves.every(({ from }) => from !== null)) return runners;
  const remaining = [...runners];
  const leadRunnerFirst = moves
    .filter((move) => move.from === null)
    .sort((a, b) => getNextBase(b) - getNextBase(a));
  for (const move of leadRunnerFirst) {
    const namesakes = remaining.filter(({ player }) => player === move.runner);
    assignRunner(move, namesakes, remaining);
  }
  for (const move of leadRunnerFirst)
    if (move.from === null) assignRunner(move, remaining, remaining);
  return remaining;
}
