import { formatOrdinal } from "@chalkline/core/format/innings";

const NUMBERS = "no one two three four five six seven eight nine".split(" ");
const ORDINALS = "first second third fourth fifth sixth seventh eighth ninth".split(" ");

/** A phrase, or a falsy value where there is nothing to say. */
type OptionalPhrase = string | false | null | undefined;

function dropEmptyPhrases(phrases: OptionalPhrase[]): string[] {
  return phrases.filter((phrase): phrase is string => Boolean(phrase));
}

/** Wire style spells out numbers below 10. Zero is "no". */
export function spellNumber(value: number): string {
  return NUMBERS[value] ?? String(value);
}

export function spellOrdinal(value: number): string {
  return ORDINALS[value - 1] ?? formatOrdinal(value);
}

/** "no hits", "one hit", "12 hits" */
export function spellCount(count: number, noun: string): string {
  return `${spellNumber(count)} ${noun}${count === 1 ? "" : "s"}`;
}

/** "a double", "two doubles", or "" for none. */
export function spellTotal(count: number | undefined, noun: string): string {
  if (!count) return "";
  return count === 1 ? addArticle(noun) : spellCount(count, noun);
}

/** "once", "twice", "three times" */
export function spellTimes(count: number): string {
  return ["once", "twice"][count - 1] ?? spellCount(count, "time");
}

/** "seven innings", "4 2/3 innings", "two-thirds of an inning". `outs` is at least 1. */
export function spellInnings(outs: number, noun = "inning"): string {
  const innings = Math.floor(outs / 3);
  if (outs % 3 === 0) return spellCount(innings, noun);
  if (innings === 0) return `${outs === 1 ? "one-third" : "two-thirds"} of ${addArticle(noun)}`;
  return `${innings} ${outs % 3}/3 ${noun}s`;
}

/** "a 7-2 win", "an 8-2 win", "an RBI single", "a one-hitter" */
export function addArticle(phrase: string): string {
  return `${/^([aeiu]|8|1[18]\b|RBI)/.test(phrase) ? "an" : "a"} ${phrase}`;
}

export function addPossessive(name: string): string {
  return name.endsWith("s") ? `${name}'` : `${name}'s`;
}

/** "a", "a and b", "a, b and c" */
export function joinList(phrases: OptionalPhrase[]): string {
  const items = dropEmptyPhrases(phrases);
  return dropEmptyPhrases([items.slice(0, -1).join(", "), items.at(-1)]).join(" and ");
}

export function joinWords(...phrases: OptionalPhrase[]): string {
  return dropEmptyPhrases(phrases).join(" ");
}

/** Capitalizes and ends each sentence. One that ends in "Penn St." gets no second period. */
export function joinSentences(...sentences: OptionalPhrase[]): string {
  return dropEmptyPhrases(sentences)
    .map((text) => text.charAt(0).toUpperCase() + text.slice(1) + (text.endsWith(".") ? "" : "."))
    .join(" ");
}
