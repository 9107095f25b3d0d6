import { HOME_PLATE, type Base, type PlateAppearance } from "../playDetails";
import type { Clause } from "./clause";
import { classifyFreeText } from "./notes";
import { parseClause } from "./parseClause";
import { buildPlateAppearance } from "./plateAppearance";

/** A play on which the batter or a runner moves. */
export interface ParsedAction {
  kind: "action";
  /** If set, the first of `clauses` is the batter's. */
  plateAppearance: PlateAppearance | null;
  clauses: Clause[];
  /** Whether part of the text could not be read. */
  isPartial: boolean;
}

/** Returns the base of the runner called `name`, or 0 if no such runner is known. */
export type BaseLookup = (name: string) => Base;

/** "3a" is what remains of a percent-encoded colon. */
const CLAUSE_SEPARATOR = /; ?|: |3a /g;
const MOVEMENT_WORDS =
  /\b(?:out|safe|scor\w+|advanc\w+|stole|steals|first|second|third|home)\b(?! base(?:man)?\b)/;

/** "Doe out at first 1b to p" is a ground ball, unless Doe was on base. */
function convertOutAtFirst(clause: Clause, findBase: BaseLookup): void {
  const step = clause.steps[0];
  if (clause.result || !step?.isOut || step.base !== 1) return;
  const hasRunnerCause = step.cause !== null && step.cause !== "interference";
  if (!clause.count && (hasRunnerCause || findBase(clause.name))) return;
  clause.result = "out";
  clause.battedBall = "ground";
  clause.fielders = step.fielders;
  clause.steps = [];
}

function hasScored({ steps }: Clause): boolean {
  const lastStep = steps.at(-1);
  return lastStep?.base === HOME_PLATE && !lastStep.isOut;
}

/** Some sources lose the "scored" after a name. Lists those of `names` whom the RBI show to have scored. */
function listUnmarkedScorers(clauses: Clause[], names: string[], findBase: BaseLookup): string[] {
  const runCount = clauses.filter(hasScored).length + (clauses[0]?.result === "home_run" ? 1 : 0);
  return names
    .filter(findBase)
    .sort((a, b) => findBase(b) - findBase(a))
    .slice(0, Math.max((clauses[0]?.rbi ?? 0) - runCount, 0));
}

/** Faster than `text.split(CLAUSE_SEPARATOR)`. */
function splitClauses(text: string): string[] {
  const clauseTexts: string[] = [];
  let start = 0;
  for (let match = CLAUSE_SEPARATOR.exec(text); match; match = CLAUSE_SEPARATOR.exec(text)) {
    clauseTexts.push(text.slice(start, match.index));
    start = CLAUSE_SEPARATOR.lastIndex;
  }
  clauseTexts.push(text.slice(start));
  return clauseTexts;
}

export function parseAction(text: string, findBase: BaseLookup): ParsedAction | null {
  const clauses: Clause[] = [];
  const unparsedTexts: string[] = [];
  let unknownWords = "";
  for (const clauseText of splitClauses(text)) {
    const clause = parseClause(clauseText);
    if (clause) clauses.push(clause);
    else if (clauses.length > 0) unparsedTexts.push(clauseText);
    else return null;
    unknownWords += clause?.unknownWords ?? "";
  }

  const first = clauses[0];
  if (!first || (first.resultBase && !first.result)) return null;
  convertOutAtFirst(first, findBase);

  let isPartial = false;
  if (unknownWords || unparsedTexts.length > 0) {
    // A remark such as "Doe stole second on the first pitch" repeats a play of its own.
    const isRemark = classifyFreeText([unknownWords, ...unparsedTexts].join(" ")) !== "unreadable";
    if ((isRemark && !first.count) || (unknownWords && !first.result)) return null;
    const scorers = listUnmarkedScorers(clauses, unparsedTexts, findBase);
    clauses.push(...scorers.flatMap((name) => parseClause(`${name} scored`) ?? []));
    const isUnread = (part: string) =>
      !scorers.includes(part) && classifyFreeText(part) === "unreadable";
    isPartial = MOVEMENT_WORDS.test(unknownWords) || unparsedTexts.some(isUnread);
  }

  const runnerRunCount = clauses.filter((clause) => clause !== first && hasScored(clause)).length;
  const plateAppearance = buildPlateAppearance(first, runnerRunCount);
  return { kind: "action", plateAppearance, clauses, isPartial };
}
