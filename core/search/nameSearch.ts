import { buildExpandedKey, buildLiteralKey } from "./schoolKeys";
import { buildSearchKey } from "./searchKey";

const FILLER_WORDS = new Set(["the", "university", "college", "of", "at", "conference", "league"]);
const MAX_SPLIT_WORD_COUNT = 6;

/** What a team or a conference is found by, as keys. */
export interface SearchTerms {
  /** The first is the name that is shown. */
  names: string[];
  /** Abbreviations and nicknames, which several may share. */
  labels: string[];
  /** Initials derived from the names, which match only whole. */
  initials: string[];
  /** Every word of `names` and `labels`, each after a space. */
  words: string;
}

function listKeys(texts: string[]): string[] {
  return [...new Set(texts.flatMap((text) => [buildLiteralKey(text), buildExpandedKey(text)]))];
}

export function buildSearchTerms(
  names: string[],
  labels: string[] = [],
  initials: string[] = [],
): SearchTerms {
  const nameKeys = listKeys(names);
  const labelKeys = listKeys(labels);
  const words = new Set([...nameKeys, ...labelKeys].flatMap((key) => key.split(" ")));
  const addUnspacedForms = (keys: string[]) => [
    ...new Set([...keys, ...keys.map((key) => key.replaceAll(" ", ""))]),
  ];
  return {
    names: addUnspacedForms(nameKeys),
    labels: addUnspacedForms(labelKeys),
    initials,
    words: ` ${[...words].join(" ")}`,
  };
}

function createKeyScorer(key: string): (terms: SearchTerms) => number {
  const prefixes = key.split(" ").map((word) => ` ${word}`);
  return ({ names, labels, initials, words }) => {
    if (names.includes(key)) return 6;
    if (labels.includes(key)) return 5;
    if (initials.includes(key)) return 4;
    if (names[0]?.startsWith(key)) return 3;
    if (names.some((name) => name.startsWith(key))) return 2;
    return prefixes.every((prefix) => words.includes(prefix)) ? 1 : 0;
  };
}

/**
 * Creates a function that scores how well `searchText` matches: higher is better, and 0 is no
 * match. Blank text matches everything equally.
 */
export function createScorer(searchText: string): (terms: SearchTerms) => number {
  const keys = listKeys([searchText]);
  const keysWithoutFillers = keys
    .map((key) => key.split(" ").filter((word) => !FILLER_WORDS.has(word)))
    .map((words) => words.join(" "))
    .filter((key) => key !== "" && !keys.includes(key));
  const scorers = [...keys, ...keysWithoutFillers].map(createKeyScorer);
  // "Miami University" is one school, although "Miami" is another's whole name.
  const getWeight = (index: number) => (index < keys.length ? 1 : 0.9);
  return (terms) =>
    scorers.reduce((best, score, index) => Math.max(best, score(terms) * getWeight(index)), 0);
}

/** Every way to read `searchText` as two things in either order, as in "Doe Texas Tech". */
export function listTextSplits(searchText: string): [string, string][] {
  const words = buildSearchKey(searchText).split(" ");
  if (words.length > MAX_SPLIT_WORD_COUNT) return [];
  return words.slice(1).flatMap((_word, index): [string, string][] => {
    const head = words.slice(0, index + 1).join(" ");
    const tail = words.slice(index + 1).join(" ");
    return [
      [head, tail],
      [tail, head],
    ];
  });
}
