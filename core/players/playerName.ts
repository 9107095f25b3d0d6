import { buildSearchKey } from "../search/searchKey";

const NAME_SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;
const MAX_GIVEN_WORD_COUNT = 2;

function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

/** Puts the given name first: "Doe, Sam" is "Sam Doe", and "Doe, Jr., Sam" is "Sam Doe Jr.". */
export function normalizePlayerName(name: string): string {
  if (!name.includes(",")) return collapseSpaces(name) || name;
  const [surname, ...parts] = name.split(",").map((part) => part.trim());
  // "JR" in capitals is a given name.
  const isSuffix = (part: string) => NAME_SUFFIX.test(part) && part !== "JR";
  const orderedParts = [
    ...parts.filter((part) => !isSuffix(part)),
    surname,
    ...parts.filter(isSuffix),
  ];
  return collapseSpaces(orderedParts.join(" ")) || name;
}

/** One way to divide a name. Its strings are search keys without spaces. */
export interface NameSplit {
  /** The index in `words` at which the surname starts. */
  surnameIndex: number;
  /** Empty if the whole name is the surname. */
  given: string;
  /** The first letter of each word of the given name. */
  initials: string;
  surname: string;
  surnameParts: string[];
}

export interface PlayerName {
  text: string;
  /** The words of `text` before the suffix, each with the periods and spaces that follow it. */
  words: string[];
  /** "jr", "sr", "iii", "iv" or empty. */
  suffix: string;
  /** The letters and digits of `words`, in lower case and without accents. */
  letters: string;
  /** Nothing marks where the surname starts in "Max De La Rue" or "Mary Kate Doe". */
  splits: NameSplit[];
  /** Whether the name has more than an initial before its last word. */
  hasGivenName: boolean;
}

function buildSplit(surnameIndex: number, givenParts: string[], surnameParts: string[]): NameSplit {
  return {
    surnameIndex,
    given: givenParts.join(""),
    initials: givenParts.map((part) => part.charAt(0)).join(""),
    surname: surnameParts.join(""),
    surnameParts,
  };
}

function listSplits(partsByWord: string[][]): NameSplit[] {
  // The "Ann" of "Ann Doe" is not half of a double surname, unlike the "Roe" of "Roe-Doe".
  const wholeName = partsByWord.length > 1 ? [partsByWord.flat().join("")] : partsByWord.flat();
  const splits = [buildSplit(0, [], wholeName)];
  for (let count = 1; count < partsByWord.length && count <= MAX_GIVEN_WORD_COUNT; count++) {
    splits.push(
      buildSplit(count, partsByWord.slice(0, count).flat(), partsByWord.slice(count).flat()),
    );
  }
  return splits;
}

/** Parses a name that has its given name first. */
export function parsePlayerName(text: string): PlayerName {
  const words = text.match(/[^\s.]+[\s.]*/g) ?? [text];
  const hasSuffix = words.length > 1 && NAME_SUFFIX.test(words.at(-1) ?? "");
  const suffix = hasSuffix ? buildSearchKey(words.pop() ?? "") : "";
  const partsByWord = words.map((word) => buildSearchKey(word).split(" "));
  const letters = partsByWord.flat().join("");
  return {
    text,
    words,
    suffix: suffix === "ii" ? "jr" : suffix,
    letters,
    splits: listSplits(partsByWord),
    hasGivenName: partsByWord.slice(0, -1).flat().join("").length > 1,
  };
}
