import type { FieldPosition } from "../playDetails";
import { POSITION_PATTERN } from "../text/fieldPhrases";
import { POSITION_NAMES } from "./positionNames";

const COUNT_AND_PITCHES = / ?\(\d-\d ?[A-Z]*\)/g;
/** What remains of a percent-encoded colon. */
const ENCODED_SEPARATOR = /3a (?=\S)/g;
const POSITION_CODE = new RegExp(`(?<= )(by )?(${POSITION_PATTERN})`, "g");

/** Removes or spells out the scorer's codes in text that the scorebook could not fully read. */
export function expandScorerText(text: string): string {
  const expandedText = text
    .replace(COUNT_AND_PITCHES, "")
    .replace(ENCODED_SEPARATOR, "; ")
    .replace(POSITION_CODE, (_match, preposition: string | undefined, position: FieldPosition) => {
      const { location, fielder } = POSITION_NAMES[position];
      return preposition ? preposition + fielder : location;
    });
  return /[\p{L}\d]/u.test(expandedText) ? expandedText.trim() : "";
}
