import { OUTS_PER_HALF_INNING } from "../halfInnings";
import type { TeamPlayers } from "../names/teamPlayers";
import { HOME_PLATE } from "../playDetails";
import type { ParsedAction } from "../text/parseAction";
import type { FieldingError, PlayEvent, RunnerMove } from "../types";
import type { BaseRunner, InningState } from "./inningState";
import { locateRunners } from "./locateRunners";
import {
  countOuts,
  listImpliedMoves,
  listStatedMoves,
  mergeRepeatedMoves,
  settleBatterInDoublePlay,
} from "./runnerMoves";

export function listErrors(action: ParsedAction, defense: TeamPlayers): FieldingError[] {
  const errors: FieldingError[] = [];
  for (const clause of action.clauses) {
    for (const { position, fielderName } of clause.errors) {
      const fielder = fielderName ? defense.resolveName(fielderName, "field") : null;
      errors.push({ position, fielder });
    }
  }
  if (action.plateAppearance?.result === "interference" && errors.length === 0) {
    errors.push({ position: "c", fielder: null });
  }
  return errors;
}

/** Returns the runners after `moves`, or null if the moves contradict `runners`. */
function moveRunners(moves: RunnerMove[], runners: BaseRunner[]): BaseRunner[] | null {
  const runnersAfter = runners.filter(({ base }) => !moves.some(({ from }) => from === base));
  for (const { runner, from, to, run } of moves) {
    if (from === null) return null;
    const isPlaced = runners.some((other) => other.base === from && other.isPlaced);
    if (run && isPlaced) run.isEarned = false;
    if (to === null || to === HOME_PLATE) continue;
    if (runnersAfter.some(({ base }) => base === to)) return null;
    runnersAfter.push({ base: to, player: runner, isPlaced });
  }
  return runnersAfter;
}

/** Records the moves, outs and runs of `action` in `event`, and advances `state` past it. */
export function applyAction(
  state: InningState,
  event: PlayEvent,
  action: ParsedAction,
  offense: TeamPlayers,
): void {
  const { runners } = state;
  const moves = mergeRepeatedMoves(listStatedMoves(action, event.batter, offense), runners ?? []);
  settleBatterInDoublePlay(action, moves);
  if (runners?.length) {
    const idleRunners = locateRunners(moves, runners);
    if (!action.isPartial) moves.push(...listImpliedMoves(action, moves, runners, idleRunners));
  }

  const outCount = countOuts(moves);
  event.moves = moves;
  event.outsRecorded = Math.max(outCount, action.clauses[0]?.statedOutCount ?? 0);
  event.runsScored = moves.reduce((count, { run }) => count + (run ? 1 : 0), 0);

  const areMovesComplete = !action.isPartial && outCount === event.outsRecorded;
  state.runners = runners && areMovesComplete ? moveRunners(moves, runners) : null;
  const outs = state.outs === null || action.isPartial ? null : state.outs + event.outsRecorded;
  state.outs = outs !== null && outs <= OUTS_PER_HALF_INNING ? outs : null;
}
