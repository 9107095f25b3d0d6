import { buildSearchKey } from "../../search/searchKey";

/** One way to divide a name. Both parts are lower-case, without spaces or punctuation. */
export interface NameReading {
  given: string;
  surname: string;
  /** The last word of a surname that precedes a comma. */
  lastWord?: string;
}

const SUFFIXES = new Set(["jr", "sr", "ii", "iii", "iv", "lll"]);
const MAX_INITIALS_LENGTH = 2;

/** An initial that is joined to the surname, as in "JDoe" and "DoeJ". */
const JOINED_INITIAL = /^[A-Z](?=[A-Z][a-z]{2})|[a-z]{2}(?=[A-Z]$)/;

const PLAIN_NAME = /^[A-Za-z .]*$/;
const WORD = /[^ .]+/g;

function splitWords(text: string): string[] {
  // Most names need no Unicode normalization, which is slow.
  const words =
    (PLAIN_NAME.test(text) ? text.toLowerCase() : buildSearchKey(text)).match(WORD) ?? [];
  // As the first word, "JR" is a given name.
  return words.filter((word, index) => index === 0 || !SUFFIXES.has(word));
}

function parseNameReadings(name: string): NameReading[] {
  const commaIndex = name.indexOf(",");
  const words = splitWords(
    commaIndex === -1 ? name.replace(JOINED_INITIAL, "$& ") : name.slice(0, commaIndex),
  );
  if (commaIndex !== -1) {
    const given = splitWords(name.slice(name.lastIndexOf(",") + 1)).join("");
    const isSuffix = SUFFIXES.has(given) && !/J\.?R/.test(name.slice(commaIndex));
    if (!isSuffix) return [{ given, surname: words.join(""), lastWord: words.at(-1) }];
  }

  const readings = [{ given: "", surname: words.join("") }];
  for (let index = 1; index < words.length; index++) {
    const head = words.slice(0, index).join("");
    const tail = words.slice(index).join("");
    readings.push({ given: head, surname: tail });
    if (tail.length <= MAX_INITIALS_LENGTH) readings.push({ given: tail, surname: head });
  }
  return readings;
}

/** Fits the names of a full day's games, which are read again after every pitch. */
const MAX_CACHED_NAME_COUNT = 30_000;
const readingsByName = new Map<string, NameReading[]>();

/** Lists the ways to read `name`: "Doe, Jo" has one, and "Jo Van Doe" and "Doe J" have several. */
export function listNameReadings(name: string): NameReading[] {
  let readings = readingsByName.get(name);
  if (!readings) {
    if (readingsByName.size >= MAX_CACHED_NAME_COUNT) readingsByName.clear();
    readings = parseNameReadings(name);
    readingsByName.set(name, readings);
  }
  return readings;
}

/** Lists the readings of a given name alone ("Jo"), and of a reversed surname ("Doe, Van"). */
export function listUnusualReadings(readings: NameReading[]): NameReading[] {
  return readings.map(({ given, surname }) =>
    given ? { given: "", surname: given + surname } : { given: surname, surname: "" },
  );
}
