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

/** Only "Failed pickoff attempt" starts with a capital. */
const BEFORE_VERB = / (?=[a-z]|Failed)/g;
const WORD = /[^ ,.-]*/y;

function readWord(text: string, offset: number): string {
  WORD.lastIndex = offset;
  WORD.test(text);
  return text.slice(offset, WORD.lastIndex);
}

/** Applies the first of `phrases` that matches at `offset`, and returns the offset after it. */
function applyPhrase(clause: Clause, text: string, offset: number, phrases: Phrase[] = []) {
  for (const { pattern, apply } of phrases) {
    pattern.lastIndex = offset;
    const match = pattern.exec(text);
    if (!match) continue;
    apply(clause, match);
    return pattern.lastIndex;
  }
  return undefined;
}

/** Applies the name and the first verb phrase, and returns the offset after them. */
function applySubject(clause: Clause, text: string): number | undefined {
  BEFORE_VERB.lastIndex = 0;
  while (BEFORE_VERB.test(text)) {
    const offset = BEFORE_VERB.lastIndex;
    const end = applyPhrase(clause, text, offset, VERB_INDEX.get(readWord(text, offset)));
    if (end === undefined) continue;
    clause.name = text.slice(0, offset).trim();
    return end;
  }
  return undefined;
}

/** Parses a name, a verb phrase and any further phrases. Returns null if `text` is not that. */
export function parseClause(text: string): Clause | null {
  const clause = createClause();
  let offset = applySubject(clause, text);
  if (offset === undefined || !isPlausibleName(clause.name)) return null;
  // Each phrase or word is followed by a separator.
  for (offset += 1; offset < text.length; offset += 1) {
    const word = readWord(text, offset);
    if (!word) continue;
    const phraseEnd = applyPhrase(clause, text, offset, PHRASE_INDEX.get(word));
    if (phraseEnd === undefined) clause.unknownWords += ` ${word}`;
    offset = phraseEnd ?? offset + word.length;
  }
  return clause;
}
