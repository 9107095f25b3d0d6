import { FIELD_POSITIONS, type Base, type LineupPosition } from "../playDetails";
import { isPlausibleName } from "./notes";
import { BASE_PATTERN, parseBase } from "./runnerPhrases";

export interface ParsedSubstitution {
  kind: "substitution";
  incomingName: string | null;
  outgoingName: string | null;
  position: LineupPosition | null;
}

export interface ParsedPlacedRunner {
  kind: "placed_runner";
  name: string;
  base: Base;
}

/** What scoring programs write for a lineup slot that nobody fills. */
export const VACANT_NAME = "/";

const POSITION = `(${FIELD_POSITIONS.join("|")}|dh|dp|flex|ph|pr)`;

/** Each pattern follows the incoming name. Its groups are the position and the outgoing name. */
const SUBSTITUTION_FORMS: { pattern: RegExp; position?: LineupPosition }[] = [
  { pattern: new RegExp(` to ${POSITION}(?: for(?: (.+))?)?$`) },
  { pattern: / pinch (hit|hitting)(?: for (.+))?$/, position: "ph" },
  { pattern: / (?:pinch|courtesy) (ran|running)(?: for (.+))?$/, position: "pr" },
  { pattern: / came in to (pitch)(?: for (.+))?$/, position: "p" },
  { pattern: new RegExp(` (?:now playing|remains in the game at) ${POSITION}\\b`) },
  { pattern: new RegExp(` re-?enter\\w*(?: the game)?(?: (?:at|as) ${POSITION})?(?: for (.+))?$`) },
];
const REPLACEMENT = new RegExp(` replaces (.+?)(?: at ${POSITION})?$`);
const REMOVAL = /^\/ +for (.+)$/;
const HEADING = /^[^:]{0,60}(?:substitution|(pitching) change|position change): /;
const ENDING = /(?:, batting \w+)?\.?$/;
const PLACED_RUNNER = new RegExp(` (?:placed|starts(?: the inning)?) (?:on|at) ${BASE_PATTERN}`);

function buildSubstitution(
  incomingText: string,
  outgoingText: string | undefined,
  position: string | undefined,
): ParsedSubstitution | null {
  const incomingName = incomingText.trim();
  const outgoingName = outgoingText?.trim() ?? VACANT_NAME;
  if (!isPlausibleName(incomingName) || !isPlausibleName(outgoingName)) return null;
  return {
    kind: "substitution",
    incomingName: incomingName === VACANT_NAME ? null : incomingName,
    outgoingName: outgoingName === VACANT_NAME ? null : outgoingName,
    position: (position as LineupPosition | undefined) ?? null,
  };
}

export function parseSubstitution(text: string): ParsedSubstitution | null {
  const heading = text.includes(":") ? HEADING.exec(text) : null;
  const body = text.slice(heading?.[0].length).replace(ENDING, "");
  for (const { pattern, position } of SUBSTITUTION_FORMS) {
    const match = pattern.exec(body);
    if (match) return buildSubstitution(body.slice(0, match.index), match[2], position ?? match[1]);
  }
  const replacement = heading && REPLACEMENT.exec(body);
  if (replacement) {
    const position = heading[1] ? "p" : replacement[2];
    return buildSubstitution(body.slice(0, replacement.index), replacement[1], position);
  }
  const removal = REMOVAL.exec(body);
  return removal && buildSubstitution(VACANT_NAME, removal[1], undefined);
}

export function parsePlacedRunner(text: string): ParsedPlacedRunner | null {
  const match = PLACED_RUNNER.exec(text);
  const name = text.slice(0, match?.index).trim();
  const base = parseBase(match?.[1]);
  return base && base <= 3 && isPlausibleName(name) ? { kind: "placed_runner", name, base } : null;
}
