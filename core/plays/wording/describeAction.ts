import { HOME_PLATE } from "../playDetails";
import type { PlayEvent, RunnerMove } from "../types";
import { describeBatter } from "./describeBatter";
import { StepWording } from "./describeSteps";
import type { RunnerNames } from "./runnerNames";
import { insertListSeparators, type Sentence } from "./sentence";

function joinPredicates(predicates: string[]): string {
  return insertListSeparators(predicates).join("");
}

/** Runs come first, then outs, then the other runners from the lead runner back. */
function rankMove({ to }: RunnerMove): number {
  if (to === HOME_PLATE) return 0;
  return to === null ? 1 : 1 + HOME_PLATE - to;
}

/** Runners who did the same share a clause: "Doe and Roe scored". */
function listRunnerClauses(
  moves: RunnerMove[],
  wording: StepWording,
  runnerNames: RunnerNames,
): Sentence[] {
  const clauses: { subjects: Sentence; predicate: string }[] = [];
  for (const move of [...moves].sort((first, second) => rankMove(first) - rankMove(second))) {
    const predicate = joinPredicates(wording.listPredicates(move));
    const subject = move.runner ? (runnerNames.get(move.runner) ?? move.runner) : "a runner";
    const lastClause = clauses.at(-1);
    if (lastClause?.predicate === predicate) lastClause.subjects.push(subject);
    else clauses.push({ subjects: [subject], predicate });
  }
  return clauses.map(({ subjects, predicate }) => [
    ...insertListSeparators(subjects),
    ` ${subjects.length > 1 ? predicate.replace(/\bwas\b/, "were") : predicate}`,
  ]);
}

function buildBatterClause(event: PlayEvent, wording: StepWording): Sentence | null {
  const {
    plateAppearance,
    batter,
    moves: [move],
  } = event;
  const result = plateAppearance && describeBatter(plateAppearance, event);
  if (!result || !batter || !move) return null;
  const predicates = wording.listPredicates(move);
  const isSafeOnStrikeout = event.result === "strikeout" && move.steps[0]?.isOut === false;
  return isSafeOnStrikeout
    ? [batter, ` ${result} but ${joinPredicates(predicates)}`]
    : [batter, ` ${joinPredicates([result, ...predicates])}`];
}

/** Words a plate appearance or a baserunning play. Null if its events do not tell all of it. */
export function describeAction(event: PlayEvent, runnerNames: RunnerNames): Sentence | null {
  if (event.isPartial) return null;
  const wording = new StepWording(event);
  const clauses: Sentence[] = [];
  if (event.plateAppearance) {
    const batterClause = buildBatterClause(event, wording);
    if (!batterClause) return null;
    clauses.push(batterClause);
  }
  const runnerMoves = event.moves.filter(({ from }) => from !== 0);
  clauses.push(...listRunnerClauses(runnerMoves, wording, runnerNames));
  return clauses.flatMap((clause, index) => [...clause, index < clauses.length - 1 ? "; " : "."]);
}
