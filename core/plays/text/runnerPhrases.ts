import {
  HOME_PLATE,
  type Base,
  type FieldPosition,
  type MoveCause,
  type PlayResult,
} from "../playDetails";
import { definePhrase, type Clause, type Phrase } from "./clause";
import { POSITION_PATTERN } from "./fieldPhrases";

const BASES: Record<string, Base> = {
  first: 1,
  second: 2,
  third: 3,
  home: 4,
  "1B": 1,
  "2B": 2,
  "3B": 3,
  HP: 4,
};
export const BASE_PATTERN = `(${Object.keys(BASES).join("|")})(?: base| plate)?`;

export function parseBase(word: string | undefined): Base | null {
  return BASES[word ?? ""] ?? null;
}

const CAUSES: Record<string, MoveCause> = {
  "wild pitch": "wild_pitch",
  "passed ball": "passed_ball",
  balk: "balk",
  "illegal pitch": "illegal_pitch",
  error: "error",
  throw: "throw",
  "fielder's choice": "fielders_choice",
  "defensive indifference": "indifference",
  "catcher's interference": "interference",
  interference: "interference",
  obstruction: "obstruction",
  appeal: "appeal",
};

const RESULTS_BY_CAUSE: Partial<Record<MoveCause, PlayResult>> = {
  error: "error",
  fielders_choice: "fielders_choice",
  interference: "interference",
  obstruction: "interference",
};

function addAdvance(clause: Clause, base: Base | null, cause: MoveCause | null = null): void {
  clause.steps.push({ base, isOut: false, cause, fielders: [] });
}

/** A clause can state its one out twice: "out on the play, out at home". */
function addOut(clause: Clause, base: Base | null): void {
  const lastStep = clause.steps.at(-1);
  if (lastStep?.isOut) lastStep.base ??= base;
  else clause.steps.push({ base, isOut: true, cause: clause.pendingCause, fielders: [] });
}

/** Gives `cause` to the last step. After a batter's "reached", it decides the result. */
function setCause(clause: Clause, cause: MoveCause): void {
  const lastStep = clause.steps.at(-1);
  if (lastStep) lastStep.cause ??= cause;
  else if (clause.resultBase) clause.result ??= RESULTS_BY_CAUSE[cause] ?? null;
  else clause.pendingCause = cause;
}

function applyReached(clause: Clause, match: RegExpExecArray): void {
  const base = parseBase(match[1]) ?? 1;
  if (clause.result) return addAdvance(clause, base);
  // In "out at first ss to 2b, reached on a fielder's choice", the out is another runner's.
  clause.fielders = clause.steps.pop()?.fielders ?? [];
  clause.resultBase = base;
}

function applyCaughtStealing(clause: Clause, match: RegExpExecArray): void {
  if (clause.steps.length === 0 || match[1]) addOut(clause, parseBase(match[1]));
  const lastStep = clause.steps.at(-1);
  if (lastStep?.isOut) lastStep.cause = "caught_stealing";
  // A runner who is safe on an error is still charged with the attempt.
  else addAdvance(clause, lastStep?.base ?? null, "caught_stealing");
}

function applyError(clause: Clause, match: RegExpExecArray): void {
  const position = (match[1] as FieldPosition | undefined) ?? null;
  clause.errors.push({ position, fielderName: match[2] ?? null });
  setCause(clause, "error");
  const target = clause.steps.at(-1) ?? clause;
  if (position && target.fielders.length === 0) target.fielders = [position];
}

/** The phrases that can follow a runner's name. */
export const RUNNER_VERB_PHRASES: Phrase[] = [
  definePhrase(
    "advanced",
    `advanced (?:from \\w+(?: base)? )?to ${BASE_PATTERN}`,
    (clause, match) => addAdvance(clause, parseBase(match[1])),
  ),
  definePhrase("scored", `scored(?: from ${BASE_PATTERN})?`, (clause) =>
    addAdvance(clause, HOME_PLATE),
  ),
  definePhrase("stole", `stole ${BASE_PATTERN}`, (clause, match) =>
    addAdvance(clause, parseBase(match[1]), "stolen_base"),
  ),
  definePhrase("reached", `reached(?: ${BASE_PATTERN})?`, applyReached),
  definePhrase("out", `out (?:at ${BASE_PATTERN}|on (?:the|double|triple) play)`, (clause, match) =>
    addOut(clause, parseBase(match[1])),
  ),
  definePhrase(
    "caught out was",
    `(?:out |was )?caught stealing(?: (?:at )?${BASE_PATTERN})?`,
    applyCaughtStealing,
  ),
  definePhrase(
    "picked out was",
    `(out |was )?picked off(?: (?:at )?${BASE_PATTERN})?`,
    (clause, match) => {
      if (match[1] ?? match[2]) addOut(clause, parseBase(match[2]));
      setCause(clause, "pickoff");
    },
  ),
  definePhrase("unearned", "unearned", (clause, match) => {
    // A source that loses the word "scored" leaves "Doe, unearned" or "to third,, unearned".
    const followsName = !clause.result && clause.steps.length === 0;
    if (followsName || match.input.endsWith(",, ", match.index)) addAdvance(clause, HOME_PLATE);
    clause.isUnearned = true;
  }),
  definePhrase("runner", "runner left early", (clause) => setCause(clause, "left_early")),
  definePhrase("no did failed Failed", "no advance|did not advance|[Ff]ailed pickoff attempt"),
];

export const RUNNER_DETAIL_PHRASES: Phrase[] = [
  definePhrase(
    "on advanced",
    "(?:advanced )?on an? (?:(?:\\w+ ){0,2}error(?: \\w+ing)?|dropped fly|muffed throw)" +
      `(?: by (${POSITION_PATTERN}))?(?: by ([^()]{1,60}) \\(E\\d\\))?`,
    applyError,
  ),
  definePhrase(
    "on interference obstruction",
    `(?:on (?:an? |the )?)?(${Object.keys(CAUSES).join("|")})`,
    (clause, match) => setCause(clause, CAUSES[match[1] ?? ""] ?? "error"),
  ),
  // A run that is unearned only for the team is earned against the pitcher.
  definePhrase("team on", "team unearned|on the play"),
];
