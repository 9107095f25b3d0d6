import type { NameReading } from "./nameReadings";

const MIN_PARTIAL_SURNAME_LENGTH = 4;
const MIN_MISSPELLED_SURNAME_LENGTH = 5;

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

/** Accepts the last part of a double surname, and a whole given name whose surname is cut off. */
export function isLooseMatch(written: NameReading, player: NameReading): boolean {
  const hasWholeGivenName = written.given.length > 1 && written.given === player.given;
  if (hasWholeGivenName && player.surname.startsWith(written.surname)) return true;
  const isSurname = written.surname === player.surname || written.surname === player.lastWord;
  return isSurname && player.given.startsWith(written.given);
}
