import { FIELD_POSITIONS, type FieldPosition } from "../playDetails";
import { definePhrase, type Phrase } from "./clause";

export const POSITION_PATTERN = `(?:${FIELD_POSITIONS.join("|")})\\b`;

const FOUL_LINES: Record<string, string> = {
  lf: "left field",
  rf: "right field",
  "1b": "first base",
  "3b": "third base",
};

const INFIELDERS: Record<string, FieldPosition> = {
  pitcher: "p",
  catcher: "c",
  first: "1b",
  second: "2b",
  third: "3b",
  shortstop: "ss",
};
const INFIELDER_PATTERN = `(?:${Object.keys(INFIELDERS).join("|")})`;

const OUTFIELD_PATTERN = "(?:deep |shallow )?(?:left|right|center)(?: center)?(?: field)?";
const INFIELD_PATTERN = "(?:first|second|third) base|shortstop|(?:the )?(?:pitcher|catcher)";

/** Where the ball went, and who fielded it. */
export const FIELD_PHRASES: Phrase[] = [
  definePhrase(
    `to putout ${FIELD_POSITIONS.join(" ")}`,
    `(?:to |putout by )?(${POSITION_PATTERN}( to ${POSITION_PATTERN})*)`,
    (clause, match) => {
      const positions = match[2] ? match[1]?.split(" to ") : [match[1]];
      (clause.steps.at(-1) ?? clause).fielders = positions as FieldPosition[];
    },
  ),
  definePhrase(
    "to through up in",
    `(to (?:${OUTFIELD_PATTERN}|${INFIELD_PATTERN})|through the (?:left|right) side|up the middle|in the infield)(?: of the infield)?`,
    (clause, match) => {
      clause.direction ??= match[1] ?? null;
    },
  ),
  definePhrase(
    Object.keys(INFIELDERS).join(" "),
    `${INFIELDER_PATTERN}(?: to ${INFIELDER_PATTERN})+`,
    (clause, match) => {
      const positions = match[0].split(" to ").flatMap((word) => INFIELDERS[word] ?? []);
      (clause.steps.at(-1) ?? clause).fielders = positions;
    },
  ),
  definePhrase("to", "to short", (clause) => {
    clause.direction ??= "to shortstop";
  }),
  definePhrase("down", "down the ([lr]f|[13]b|\\w+ field|\\w+ base) line", (clause, match) => {
    clause.direction ??= `down the ${FOUL_LINES[match[1] ?? ""] ?? match[1]} line`;
  }),
  definePhrase("in", "in (?:\\w+ ){0,3}foul territory", (clause) => {
    clause.direction ??= "in foul territory";
  }),
  definePhrase("unassisted assist", `unassisted|assist by ${POSITION_PATTERN}`),
  definePhrase("in double triple", "(?:in a )?(?:double|triple) play"),
];
