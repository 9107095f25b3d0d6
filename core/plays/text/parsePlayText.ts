import {
  FIELD_POSITIONS,
  HOME_PLATE,
  type FieldPosition,
  type PlateAppearance,
} from "../playDetails";
import type { Clause } from "./clause";
import {
  parsePlacedRunner,
  parseSubstitution,
  type ParsedPlacedRunner,
  type ParsedSubstitution,
} from "./lineupChanges";
import { classifyFreeText } from "./notes";
import { parseClause } from "./parseClause";
import { buildPlateAppearance, COUNT_PATTERN } from "./plateAppearance";

export interface ParsedAction {
  kind: "action";
  /** If set, the first of `clauses` is the batter's. */
  plateAppearance: PlateAppearance | null;
  clauses: Clause[];
  /** Whether part of the text could not be read. */
  isPartial: boolean;
}

export type ParsedPlay =
  | ParsedAction
  | ParsedSubstitution
  | ParsedPlacedRunner
  | { kind: "dropped_foul"; position: FieldPosition | null }
  | { kind: "mound_visit" | "note" | "unreadable" };

/** Whether the player called `name` is on base. */
type RunnerPredicate = (name: string) => boolean;

/** The feed's limit. It bounds the cost of every pattern. */
const MAX_TEXT_LENGTH = 1000;

/** "3a" is what remains of a percent-encoded colon. */
const CLAUSE_SEPARATOR = /; ?|: |3a /;
const DROPPED_FOUL = /[Dd]ropped foul ball(?:, E([1-9]))?/;
const MOVEMENT_WORDS =
  /\b(?:out|safe|scor\w+|advanc\w+|stole|steals|first|second|third|home)\b(?! base(?:man)?\b)/;

/** "Doe out at first 1b to p" is a ground ball, unless Doe was on base. */
function convertOutAtFirst(clause: Clause, hasCount: boolean, isOnBase: RunnerPredicate): void {
  const step = clause.steps[0];
  if (clause.result || !step?.isOut || step.base !== 1) return;
  const hasRunnerCause = step.cause !== null && step.cause !== "interference";
  if (!hasCount && (hasRunnerCause || isOnBase(clause.name))) return;
  clause.result = "out";
  clause.battedBall = "ground";
  clause.fielders = step.fielders;
  clause.steps = [];
}

function hasScored({ steps }: Clause): boolean {
  const lastStep = steps.at(-1);
  return lastStep?.base === HOME_PLATE && !lastStep.isOut;
}

function parseAction(text: string, isOnBase: RunnerPredicate): ParsedAction | null {
  const countMatch = COUNT_PATTERN.exec(text);
  const clauses: Clause[] = [];
  let unknownText = "";
  let isPartial = false;
  for (const clauseText of text.replace(countMatch?.[0] ?? "", "").split(CLAUSE_SEPARATOR)) {
    const clause = parseClause(clauseText);
    if (clause) {
      clauses.push(clause);
      unknownText += clause.unknownWords;
      isPartial ||= clause.unknownWords !== "" && MOVEMENT_WORDS.test(clause.unknownWords);
    } else if (clauses.length === 0) {
      return null;
    } else {
      unknownText += ` ${clauseText}`;
      isPartial ||= classifyFreeText(clauseText) === "unreadable";
    }
  }

  const first = clauses[0];
  if (!first || (first.resultBase && !first.result)) return null;
  // A remark such as "Doe stole second on the first pitch" repeats a play of its own.
  if (unknownText && !countMatch && classifyFreeText(unknownText) !== "unreadable") return null;

  convertOutAtFirst(first, countMatch !== null, isOnBase);
  if (unknownText && !first.result) return null;
  const runnerRunCount = clauses.filter((clause) => clause !== first && hasScored(clause)).length;
  const plateAppearance = buildPlateAppearance(first, countMatch, runnerRunCount);
  return { kind: "action", plateAppearance, clauses, isPartial };
}

function parseDroppedFoul(text: string): ParsedPlay | null {
  const match = DROPPED_FOUL.exec(text);
  return match && { kind: "dropped_foul", position: FIELD_POSITIONS[Number(match[1]) - 1] ?? null };
}

export function parsePlayText(text: string, isOnBase: RunnerPredicate): ParsedPlay {
  if (text.length > MAX_TEXT_LENGTH) return { kind: "unreadable" };
  return (
    parseAction(text, isOnBase) ??
    parseSubstitution(text) ??
    parsePlacedRunner(text) ??
    parseDroppedFoul(text) ?? { kind: classifyFreeText(text) }
  );
}
