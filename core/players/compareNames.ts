import { areGivenNameVariants } from "./givenNames";
import type { NameSplit, PlayerName } from "./playerName";

/** The length to which scoring programs cut a name. */
const TRUNCATED_LENGTH = 12;
const MAX_INITIAL_LENGTH = 2;
const MIN_MISSPELLED_LENGTH = 5;

/**
 * How two spellings may be one name, from the strongest evidence to the weakest.
 * - `same`: they differ in case, accents, punctuation or the presence of a suffix.
 * - `abbreviated`: one is cut short, or has an initial or nothing for its given name.
 * - `similar`: they differ by a nickname, half of a double surname, or one typing error.
 */
export type NameRelation = "same" | "abbreviated" | "similar";

interface NameMatch {
  relation: NameRelation;
  /** How the first and the second name divide for the relation to hold. */
  splits: [NameSplit, NameSplit];
}

type PartRelation = Exclude<NameRelation, "same"> | null;

interface SplitName {
  name: PlayerName;
  split: NameSplit;
}

/** Whether one inserted, replaced or transposed letter turns `shorter` into `longer`. */
function isMisspelling(shorter: string, longer: string): boolean {
  if (longer.length < MIN_MISSPELLED_LENGTH || longer.length - shorter.length > 1) return false;
  let index = 0;
  while (index < shorter.length && shorter[index] === longer[index]) index++;
  const rest = longer.slice(index + 1);
  const transposedRest = longer.charAt(index + 1) + longer.charAt(index) + longer.slice(index + 2);
  return [rest, transposedRest].includes(shorter.slice(index)) || shorter.slice(index + 1) === rest;
}

function compareGivenNames(first: NameSplit, second: NameSplit): PartRelation {
  if (first.given.length > second.given.length) return compareGivenNames(second, first);
  const [shorter, longer] = [first.given, second.given];
  if (shorter === longer || shorter === second.initials) return "abbreviated";
  if (shorter.length <= MAX_INITIAL_LENGTH)
    return longer.startsWith(shorter) ? "abbreviated" : null;
  return areGivenNameVariants(shorter, longer) || isMisspelling(shorter, longer) ? "similar" : null;
}

function compareSurnames(first: SplitName, second: SplitName): PartRelation {
  const [shorter, longer] = [first.split.surname, second.split.surname];
  if (shorter.length > longer.length) return compareSurnames(second, first);
  if (shorter === longer) return "abbreviated";
  // "Christina Ma" is not short for "Madi Hays" read as one surname.
  const isWholeName = second.split.surnameIndex === 0 && second.name.words.length > 1;
  if (shorter === "" || (isWholeName && first.split.surnameIndex > 0)) return null;

  if (longer.startsWith(shorter) && first.name.text.length >= TRUNCATED_LENGTH - 1) {
    return first.name.text.length === TRUNCATED_LENGTH ? "abbreviated" : "similar";
  }
  if (second.split.surnameParts.includes(shorter)) return "similar";
  const hasSameGivenName = first.split.given.length > 1 && first.split.given === second.split.given;
  const isVariant =
    longer.startsWith(shorter) || longer.endsWith(shorter) || isMisspelling(shorter, longer);
  return hasSameGivenName && isVariant ? "similar" : null;
}

/** Returns the strongest relation between two names, or null if they are different names. */
export function compareNames(first: PlayerName, second: PlayerName): NameMatch | null {
  if (first.suffix && second.suffix && first.suffix !== second.suffix) return null;
  // A placeholder such as "Player 12" has no other form.
  if (first.letters !== second.letters && /\d/.test(first.letters + second.letters)) return null;
  let similarMatch: NameMatch | null = null;
  for (const firstSplit of first.splits) {
    for (const secondSplit of second.splits) {
      const splits: NameMatch["splits"] = [firstSplit, secondSplit];
      if (first.letters === second.letters) return { relation: "same", splits };
      const surnames = compareSurnames(
        { name: first, split: firstSplit },
        { name: second, split: secondSplit },
      );
      const givenNames = surnames && compareGivenNames(firstSplit, secondSplit);
      if (surnames === "abbreviated" && givenNames === "abbreviated") {
        return { relation: "abbreviated", splits };
      }
      if (givenNames) similarMatch ??= { relation: "similar", splits };
    }
  }
  return similarMatch;
}
