import { buildSearchKey } from "./searchKey";

/** A word or state, and the short forms that stand for it anywhere in a school's name. */
const SHORT_FORMS = {
  alabama: "ala",
  arizona: "ariz",
  arkansas: "ark",
  california: "cal calif",
  carolina: "caro",
  central: "cent",
  college: "col",
  colorado: "colo",
  connecticut: "conn",
  delaware: "del",
  florida: "fla fl",
  fort: "ft",
  georgia: "ga",
  illinois: "ill",
  indiana: "ind",
  international: "intl",
  kansas: "kan",
  kentucky: "ky",
  maryland: "md",
  massachusetts: "mass",
  michigan: "mich",
  minnesota: "minn mn",
  mississippi: "miss",
  missouri: "mo",
  mount: "mt",
  nebraska: "neb",
  nevada: "nev",
  "new jersey": "nj",
  "new mexico": "nm",
  "new york": "ny",
  "north carolina": "nc",
  "north dakota": "nd",
  ohio: "oh",
  oklahoma: "okla",
  oregon: "ore",
  pennsylvania: "penn pa",
  "south carolina": "sc",
  tennessee: "tenn tn",
  texas: "tex tx",
  university: "univ u",
  virginia: "va",
  washington: "wash",
  wisconsin: "wis wisc",
};

const FULL_FORMS = new Map(
  Object.entries(SHORT_FORMS).flatMap(([fullForm, shortForms]) =>
    shortForms.split(" ").map((shortForm) => [shortForm, fullForm]),
  ),
);

/** These mean something else as a first word: "St. John's", "La Salle". */
const LATER_FULL_FORMS = new Map([
  ["st", "state"],
  ["la", "louisiana"],
  ["ca", "california"],
]);

/** Schools outside Division I whose names, without "University", are those of schools in it. */
const NAMESAKE_UNIVERSITIES = new Set([
  "california university",
  "pacific university",
  "saint marys university",
  "saint thomas university",
  "university of charleston",
  "university of northwestern",
  "university of providence",
  "university of saint francis",
  "washington university",
]);

/** "#5 ", "No. 5/7 ", "(5) " or "RV ". */
const RANK_PREFIX = /^[([]?(?:(?:#|no\.? ?)?\d{1,2}|#?rv)(?:\/#?(?:\d{1,2}|rv|nr))*[)\]]? +/i;
/** "(DH)", "(Game 2)" or a footnote's asterisk. */
const SCHEDULE_NOTE = /(?:\((?:dh|(?:game|gm|g)\.? ?\d)\)|\*)$/i;

/** Removes the rank and the note that schedules print around a name: "No. 5 LSU (DH)" is "LSU". */
export function cleanTeamName(name: string): string {
  return name.trim().replace(RANK_PREFIX, "").replace(SCHEDULE_NOTE, "").trim();
}

/** Shortens an expanded key: "the university of texas" is "texas", and "rice university" is "rice". */
export function removeUniversity(key: string): string {
  if (NAMESAKE_UNIVERSITIES.has(key)) return key;
  return key.replace(/^the /, "").replace(/^university of (the )?| university\b/, "");
}

/** Like `buildSearchKey`, with initials joined: "N.C. A & T" and "NC A and T" are "nc at". */
export function buildLiteralKey(name: string): string {
  return buildSearchKey(name)
    .replaceAll(" and ", " ")
    .replace(/\b[a-z]( [a-z]\b)+/g, (initials) => initials.replaceAll(" ", ""));
}

/**
 * Like `buildLiteralKey`, with short forms written out: "Miami (Fla.)" is "miami florida". A single
 * word stays as it is, because "MISS" or "CAL" alone is an abbreviation that schools share.
 */
export function buildExpandedKey(name: string): string {
  const words = buildLiteralKey(name).split(" ");
  if (words.length === 1) return words.join("");
  return words
    .map((word, index) => {
      const startsName = index === 0 || /^(mount|mt|of)$/.test(words[index - 1] ?? "");
      if (startsName) return word === "st" ? "saint" : (FULL_FORMS.get(word) ?? word);
      return LATER_FULL_FORMS.get(word) ?? FULL_FORMS.get(word) ?? word;
    })
    .join(" ");
}
