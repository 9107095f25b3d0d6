import { compareNames } from "./compareNames";
import { parsePlayerName, type NameSplit, type PlayerName } from "./playerName";

/** Who stated a player's name, lowest authority first. `opponent` is another team's feed key. */
export const NAME_ORIGINS = ["opponent", "source", "admin"] as const;
export type NameOrigin = (typeof NAME_ORIGINS)[number];

export interface StatedName {
  name: string;
  nameOrigin: NameOrigin;
}

interface NamePart {
  text: string;
  letterCount: number;
}

function splitText({ text, words }: PlayerName, { surnameIndex, given, surname }: NameSplit) {
  const joinWords = (start: number, end?: number) => words.slice(start, end).join("").trim();
  return {
    given: { text: joinWords(0, surnameIndex), letterCount: given.length },
    surname: { text: joinWords(surnameIndex), letterCount: surname.length },
    suffix: text.slice(text.indexOf(joinWords(0)) + joinWords(0).length).trim(),
  };
}

/** Prefers more letters, then mixed case, then accents and punctuation. A tie keeps `current`. */
function choosePart(current: NamePart, reported: NamePart): string {
  const hasMixedCase = ({ text }: NamePart) => /\p{Lu}/u.test(text) && !/\p{Lu}{3}/u.test(text);
  const advantage =
    reported.letterCount - current.letterCount ||
    Number(hasMixedCase(reported)) - Number(hasMixedCase(current)) ||
    reported.text.normalize("NFD").length - current.text.normalize("NFD").length;
  return advantage > 0 ? reported.text : current.text;
}

/**
 * Returns a player's name once `reported` has been stated for them. Names of one origin combine
 * their fullest parts, in any order: "Marisol Quin" and "M. Quintero" make "Marisol Quintero". A
 * higher origin replaces the name, unless it only abbreviates it.
 */
export function chooseName(current: StatedName, reported: StatedName): StatedName {
  const originDifference =
    NAME_ORIGINS.indexOf(reported.nameOrigin) - NAME_ORIGINS.indexOf(current.nameOrigin);
  if (originDifference < 0) return current;
  if (reported.name === current.name) return reported;

  const currentName = parsePlayerName(current.name);
  const reportedName = parsePlayerName(reported.name);
  const match = compareNames(currentName, reportedName);
  const isAbbreviation =
    match?.relation === "abbreviated" && reportedName.letters.length < currentName.letters.length;
  if (originDifference > 0 && !isAbbreviation) return reported;
  if (!match) return current;

  const currentParts = splitText(currentName, match.splits[0]);
  const reportedParts = splitText(reportedName, match.splits[1]);
  const parts = [
    choosePart(currentParts.given, reportedParts.given),
    choosePart(currentParts.surname, reportedParts.surname),
    currentParts.suffix || reportedParts.suffix,
  ];
  return { name: parts.join(" ").trim(), nameOrigin: current.nameOrigin };
}
