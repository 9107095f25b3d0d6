import { FIELD_POSITIONS, type FieldPosition } from "../playDetails";
import {
  parsePlacedRunner,
  parseSubstitution,
  type ParsedPlacedRunner,
  type ParsedSubstitution,
} from "./lineupChanges";
import { classifyFreeText } from "./notes";
import { parseAction, type ParsedAction, type BaseLookup } from "./parseAction";

export type ParsedPlay =
  | ParsedAction
  | ParsedSubstitution
  | ParsedPlacedRunner
  | { kind: "dropped_foul"; position: FieldPosition | null }
  | { kind: "mound_visit" | "note" | "unreadable" };

/** The feed's limit. It bounds the cost of every pattern. */
const MAX_TEXT_LENGTH = 1000;

const LEADING_CAUSE = /^(Wild pitch|Passed ball|Balk|Illegal pitch)(?: by [^;]+)?; (.+)/;
const DROPPED_FOUL = /[Dd]ropped foul ball(?:, E([1-9]))?/;

function parseDroppedFoul(text: string): ParsedPlay | null {
  const match = DROPPED_FOUL.exec(text);
  return match && { kind: "dropped_foul", position: FIELD_POSITIONS[Number(match[1]) - 1] ?? null };
}

/** Parses "Wild pitch by Roe; Doe scored" as "Doe scored on a wild pitch". */
function parseLeadingCause(text: string, findBase: BaseLookup): ParsedAction | null {
  const [, cause, clauses] = LEADING_CAUSE.exec(text) ?? [];
  return cause ? parseAction(`${clauses} on a ${cause.toLowerCase()}`, findBase) : null;
}

export function parsePlayText(text: string, findBase: BaseLookup): ParsedPlay {
  if (text.length > MAX_TEXT_LENGTH) return { kind: "unreadable" };
  return (
    parseAction(text, findBase) ??
    parseSubstitution(text) ??
    parseLeadingCause(text, findBase) ??
    parsePlacedRunner(text) ??
    parseDroppedFoul(text) ?? { kind: classifyFreeText(text) }
  );
}
