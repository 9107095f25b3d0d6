import { BATTER_DETAIL_PHRASES, BATTER_VERB_PHRASES } from "./batterPhrases";
import { createClause, type Clause, type Phrase } from "./clause";
import { FIELD_PHRASES } from "./fieldPhrases";
import { isPlausibleName } from "./notes";
import { RUNNER_DETAIL_PHRASES, RUNNER_VERB_PHRASES } from "./runnerPhrases";

type PhraseIndex = Map<string, Phrase[]>;

function indexByFirstWord(phrases: Phrase[]): PhraseIndex {
  const index: PhraseIndex = new Map();
  for (const phrase of phrases) {
    for (const word of phrase.firstWords) index.set(word, [...(index.get(word) ?? []), phrase]);
  }
  return index;
}

const VERB_PHRASES = [...BATTER_VERB_PHRASES, ...RUNNER_VERB_PHRASES];
const VERB_INDEX = indexByFirstWord(VERB_PHRASES);
const PHRASE_INDEX = indexByFirstWord([
  ...VERB_PHRASES,
  ...FIELD_PHRASES,
  ...BATTER_DETAIL_PHRASES,
  ...RUNNER_DETAIL_PHRASES,
]);

function isWordSeparator(character: string | undefined): boolean {
  return character === " " || character === "," || character === "." || character === "-";
}

function findWordEnd(text: string, offset: number): number {
  let end = offset;
  while (end < text.length && !isWordSeparator(text[end])) end++;
  return end;
}

/** Applies the first of `phrases` that matches at `offset`, and returns the offset after it. */
function applyPhrase(clause: Clause, text: string, offset: number, phrases: Phrase[]) {
  for (const { pattern, apply } of phrases) {
    pattern.lastIndex = offset;
    const match = pattern.exec(text);
    if (!match) continue;
    apply(clause, match);
    return pattern.lastIndex;
  }
  return undefined;
}

/** Parses a name, a verb phrase and any further phrases. Returns null if `text` is not that. */
export function parseClause(text: string): Clause | null {
  const clause = createClause("");
  let hasVerb = false;
  let offset = 0;
  while (offset < text.length) {
    const wordEnd = findWordEnd(text, offset);
    if (wordEnd === offset) {
      offset += 1;
      continue;
    }
    const word = text.slice(offset, wordEnd);
    const phrases = (hasVerb ? PHRASE_INDEX : VERB_INDEX).get(word);
    const phraseEnd = phrases && applyPhrase(clause, text, offset, phrases);
    if (hasVerb && !phraseEnd) clause.unknownWords += ` ${word}`;
    if (!hasVerb && phraseEnd) {
      hasVerb = true;
      clause.name = text.slice(0, offset).trim();
    }
    offset = phraseEnd ?? wordEnd;
  }
  return hasVerb && isPlausibleName(clause.name) ? clause : null;
}
