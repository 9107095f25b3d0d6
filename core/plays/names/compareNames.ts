import { buildSearchKey } from "../../search/searchKey";

/** One way to divide a name. Both parts are lower-case, without spaces or punctuation. */
export interface NameReading {
  given: string;
  surname: string;
}

const SUFFIXES = new Set(["jr", "sr", "ii", "iii", "iv", "lll"]);
const MIN_PARTIAL_SURNAME_LENGTH = 4;
const MIN_MISSPELLED_SURNAME_LENGTH = 6;

function splitWords(text: string): string[] {
  const words = buildSearchKey(text).split(" ");
  // As the first word, "JR" is a given name.
  return words.filter((word, index) => index === 0 || !SUFFIXES.has(word));
}

/** Lists the ways to read `name`: "Doe, Jo" has one, and "Jo Van Doe" and "Doe J" have several. */
export function listNameReadings(name: string): NameReading[] {
  const commaIndex = name.indexOf(",");
  const words = splitWords(commaIndex === -1 ? name : name.slice(0, commaIndex));
  if (commaIndex !== -1) {
    const given = splitWords(name.slice(name.lastIndexOf(",") + 1)).join("");
    const isSuffix = SUFFIXES.has(given) && !/J\.?R/.test(name.slice(commaIndex));
    if (!isSuffix) return [{ given, surname: words.join("") }];
  }

  const readings = [{ given: "", surname: words.join("") }];
  for (let index = 1; index < words.length; index++) {
    const head = words.slice(0, index).join("");
    const tail = words.slice(index).join("");
    if (tail.length > 1) readings.push({ given: head, surname: tail });
    if (tail.length <= 2) readings.push({ given: tail, surname: head });
  }
  return readings;
}

/** Whether one insertion, deletion, replacement or swap turns `shorter` into `longer`. */
function isOneEditApart(shorter: string, longer: string): boolean {
  if (longer.length - shorter.length > 1) return false;
  let index = 0;
  while (index < shorter.length && shorter[index] === longer[index]) index++;
  if (shorter.length < longer.length) return longer.endsWith(shorter.slice(index));
  const isSwap = shorter[index] === longer[index + 1] && shorter[index + 1] === longer[index];
  return longer.endsWith(shorter.slice(index + (isSwap ? 2 : 1)));
}

function isSubsequence(shorter: string, longer: string): boolean {
  let matchedCount = 0;
  for (const letter of longer) if (letter === shorter[matchedCount]) matchedCount++;
  return matchedCount === shorter.length;
}

export const NO_MATCH = 0;
const WEAK_MATCH = 1;
const PARTIAL_MATCH = 2;
const FULL_MATCH = 3;

/** The score of two names that differ at most by a shortened or omitted given name. */
export const BEST_SCORE = FULL_MATCH * FULL_MATCH;

function compareSurnames(a: string, b: string): number {
  if (a === b) return FULL_MATCH;
  if (a.length > b.length) return compareSurnames(b, a);
  if (a.length >= MIN_PARTIAL_SURNAME_LENGTH && b.startsWith(a)) return PARTIAL_MATCH;
  return b.length >= MIN_MISSPELLED_SURNAME_LENGTH && isOneEditApart(a, b) ? WEAK_MATCH : NO_MATCH;
}

/** "Jo" fully matches "Josh", "Js" partly, and a nickname with the same initial weakly. */
function compareGivenNames(a: string, b: string): number {
  if (a.length > b.length) return compareGivenNames(b, a);
  if (b.startsWith(a)) return FULL_MATCH;
  if (a[0] !== b[0]) return NO_MATCH;
  return isSubsequence(a, b) ? PARTIAL_MATCH : WEAK_MATCH;
}

/** Scores how well a reading of a name in a play fits a reading of a player's name. */
export function compareReadings(written: NameReading, player: NameReading): number {
  const surnameScore = compareSurnames(written.surname, player.surname);
  const score = surnameScore && surnameScore * compareGivenNames(written.given, player.given);
  // An inexact surname needs a given name that fits.
  return score >= FULL_MATCH ? score : NO_MATCH;
}
