import { HOME_PLATE, type MoveCause, type RunnerStep } from "../playDetails";
import type { PlayEvent, RunnerMove } from "../types";
import { BASE_NAMES, POSITION_NAMES } from "./positionNames";

const CAUSE_PHRASES: Partial<Record<MoveCause, string>> = {
  pickoff: " on a pickoff attempt",
  wild_pitch: " on a wild pitch",
  passed_ball: " on a passed ball",
  balk: " on a balk",
  illegal_pitch: " on an illegal pitch",
  throw: " on the throw",
  fielders_choice: " on a fielder’s choice",
  indifference: " without a throw",
  interference: " on interference",
  obstruction: " on obstruction",
  left_early: " for leaving the base early",
  appeal: " on appeal",
};

/** A charged steal attempt on which the runner was safe, or a base passed on the way to the next. */
function isRedundantStep({ isOut, cause }: RunnerStep, nextStep: RunnerStep | undefined): boolean {
  if (isOut) return false;
  if (cause !== null || !nextStep) return cause === "caught_stealing";
  return nextStep.isOut || (nextStep.base !== HOME_PLATE && nextStep.cause !== "caught_stealing");
}

/** Words the steps of one play, which must come in reading order: it names each cause once. */
export class StepWording {
  private readonly mentionedCauses = new Set<MoveCause>();

  constructor(private readonly event: PlayEvent) {
    const batterOutcome = event.plateAppearance?.batterOutcome;
    if (batterOutcome === "error" || batterOutcome === "fielders_choice") {
      this.mentionedCauses.add(batterOutcome);
    }
  }

  /** The predicates of `move`, such as "stole second" and "scored on a wild pitch". */
  listPredicates(move: RunnerMove): string[] {
    return move.steps
      .filter((step, index) => !isRedundantStep(step, move.steps[index + 1]))
      .map((step) => (step.isOut ? this.describeOut(step, move) : this.describeAdvance(step)));
  }

  private describeOut(step: RunnerStep, { from }: RunnerMove): string {
    const base = step.base === null ? "" : ` ${BASE_NAMES[step.base]}`;
    if (step.cause === "caught_stealing")
      return `was caught stealing${step.base === from ? "" : base}`;
    if (step.cause === "pickoff") return `was picked off${step.base === from ? base : ""}`;
    const circumstances = (base && ` at${base}`) + this.describeCause(step);
    return `was out${circumstances || " on the play"}`;
  }

  private describeAdvance(step: RunnerStep): string {
    const { base, cause } = step;
    if (base === null) return `was safe${this.describeCause(step)}`;
    if (cause === "stolen_base") return `stole ${BASE_NAMES[base]}`;
    if (base === HOME_PLATE) return `scored${this.describeCause(step)}`;
    return `${base === 1 ? "reached" : "advanced to"} ${BASE_NAMES[base]}${this.describeCause(step)}`;
  }

  private describeCause(step: RunnerStep): string {
    const { cause } = step;
    if (cause === null) return "";
    const isRepeat = this.mentionedCauses.has(cause);
    this.mentionedCauses.add(cause);
    if (cause === "error") return this.describeError(step, isRepeat);
    return isRepeat ? "" : (CAUSE_PHRASES[cause] ?? "");
  }

  private describeError({ fielders }: RunnerStep, isRepeat: boolean): string {
    const { errors } = this.event;
    const isOnlyError = errors.length <= 1;
    const position = isOnlyError ? errors[0]?.position : fielders[0];
    if (isRepeat && (isOnlyError || !position)) return " on the error";
    return position ? ` on an error by ${POSITION_NAMES[position].fielder}` : " on an error";
  }
}
