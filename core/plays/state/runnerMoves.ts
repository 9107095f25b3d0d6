import type { TeamPlayers } from "../names/teamPlayers";
import { HOME_PLATE, type Base, type MoveCause, type RunnerStep } from "../playDetails";
import type { ParsedAction } from "../text/parseAction";
import type { Player, RunnerMove } from "../types";
import type { BaseRunner } from "./inningState";

const PITCH_CAUSES: (MoveCause | null)[] = ["wild_pitch", "passed_ball", "balk", "illegal_pitch"];

function createMove(runner: Player | null, from: Base | null, to: Base | null): RunnerMove {
  const run = to === HOME_PLATE ? { pitcher: null, isEarned: true } : null;
  return { runner, from, to, steps: [], run };
}

function addStep(move: RunnerMove, step: RunnerStep): void {
  move.steps.push(step);
  move.to = step.isOut ? null : step.base;
  move.run = move.to === HOME_PLATE ? { pitcher: null, isEarned: true } : null;
}

function createImpliedMove({ player, base }: BaseRunner, to: Base | null): RunnerMove {
  const move = createMove(player, base, base);
  addStep(move, { base: to, isOut: to === null, cause: null, fielders: [] });
  return move;
}

/** Scorers name a wild pitch once, however many runners it moves. */
function sharePitchCause(moves: RunnerMove[]): void {
  const firstSteps = moves.flatMap(({ steps }) => steps[0] ?? []);
  const cause = firstSteps.find((step) => PITCH_CAUSES.includes(step.cause))?.cause ?? null;
  for (const step of firstSteps) if (!step.isOut) step.cause ??= cause;
}

/** Lists the moves that the text states. Only the batter's has a `from` yet. */
export function listStatedMoves(action: ParsedAction, batter: Player | null, offense: TeamPlayers) {
  const batterClause = action.plateAppearance ? action.clauses[0] : undefined;
  const batterMove = batterClause && createMove(batter, 0, batterClause.resultBase);
  const moves = batterMove ? [batterMove] : [];
  for (const clause of action.clauses) {
    let move = batterMove;
    if (!move || clause !== batterClause) {
      if (clause.steps.length === 0) continue;
      move = createMove(offense.resolveName(clause.name, "bat"), null, null);
      moves.push(move);
    }
    for (const step of clause.steps) addStep(move, step);
    if (move.run && clause.isUnearned) move.run.isEarned = false;
  }
  if (!batterMove && moves.length > 1) sharePitchCause(moves);
  return moves;
}

/** One dialect gives a player's further advance a clause of its own. Namesakes stay apart. */
export function mergeRepeatedMoves(moves: RunnerMove[], runners: BaseRunner[]): RunnerMove[] {
  if (moves.length < 2) return moves;
  return moves.filter((move) => {
    const first = moves.find(({ runner }) => runner === move.runner);
    if (!first || first === move) return true;
    const onBaseCount = runners.filter(({ player }) => player === move.runner).length;
    if (onBaseCount > (first.from === 0 ? 0 : 1)) return true;
    for (const step of move.steps) addStep(first, step);
    first.run = move.run;
    return false;
  });
}

export function countOuts(moves: RunnerMove[]): number {
  return moves.reduce((count, { to }) => count + (to === null ? 1 : 0), 0);
}

/** Lists the moves that the rules require of `idleRunners`, whom the text does not mention. */
export function listImpliedMoves(
  action: ParsedAction,
  moves: RunnerMove[],
  runners: BaseRunner[],
  idleRunners: BaseRunner[],
): RunnerMove[] {
  const result = action.plateAppearance?.result;
  if (result === "home_run") {
    return idleRunners.map((runner) => createImpliedMove(runner, HOME_PLATE));
  }
  if (result === "walk" || result === "hit_by_pitch" || result === "interference") {
    const isForced = ({ base }: BaseRunner) =>
      runners.filter((runner) => runner.base <= base).length === base;
    return idleRunners
      .filter(isForced)
      .map((runner) => createImpliedMove(runner, (runner.base + 1) as Base));
  }
  const missingOutCount = (action.clauses[0]?.statedOutCount ?? 0) - countOuts(moves);
  if (missingOutCount !== idleRunners.length) return [];
  return idleRunners.map((runner) => createImpliedMove(runner, null));
}

/** A double play's text can leave the batter's fate to be told from the runners who are out. */
export function settleBatterInDoublePlay(action: ParsedAction, moves: RunnerMove[]): void {
  const statedOutCount = action.clauses[0]?.statedOutCount;
  const batterMove = moves[0];
  if (!statedOutCount || batterMove?.from !== 0) return;
  const runnerOutCount = countOuts(moves.slice(1));
  if (runnerOutCount === statedOutCount - 1 && batterMove.to !== null) {
    addStep(batterMove, { base: null, isOut: true, cause: null, fielders: [] });
  } else if (runnerOutCount === statedOutCount && batterMove.steps.length === 0) {
    batterMove.to ??= 1;
  }
}
