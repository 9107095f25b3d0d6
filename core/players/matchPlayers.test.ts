import { expect, test, vi } from "vitest";

import { buildSearchKey } from "../search/searchKey";
import { matchPlayers } from "./matchPlayers";
import { PlayerIndex } from "./playerIndex";

/** Parses "Sam Doe #4 2024". The season defaults to 2025. */
function parseIdentity(text) {
  const [, name, number = null, season = 2025] = /^(.*?)(?: #(\d+))?(?: (\d{4}))?$/.exec(text);
  return { name, nameKey: buildSearchKey(name), number, season: Number(season) };
}

function listMatches(knownTexts, reportedText, isEligible) {
  const index = new PlayerIndex();
  for (const text of knownTexts)
    index.addCandidate({ player: text, isAlias: false, ...parseIdentity(text) });
  return matchPlayers(index, parseIdentity(reportedText), isEligible);
}

test.each([
  ["Ike Sato #00", "Ike Sato #0"],
  ["Ike Sato #7", "Ike Sato #07"],
  ["Ike Sato Jr.", "Ike Sato"],
  ["Ike Sato III #4", "I. Sato #4"],
  ["Ike Sato-Lund", "Ike SatoLund"],
  ["T.J. Sato", "TJ Sato"],
  ["Ike Van Der Berg", "Ike VanDerBerg"],
  ["Ike Van Der Berg", "Van Der Berg"],
  ["William Sato #4", "Billy Sato #4"],
  ["Samuel Sato #4", "Sammy Sato #4"],
  ["Mackenzie Sato #4", "Kenzie Sato #4"],
  ["Ike Sato #4", "Ike Sato-Lund #4"],
  ["Marisol Quintero #4", "Marisol Qiuntero #4"],
  ["Marisol Quin #4", "Quintero #4"],
  ["Marisol Quin #4", "M. Quintero #4"],
  ["Marisol Quin", "Marisol Quintero"],
  ["N. Castellan", "Castellano"],
  ["Ike Sato #4 2024", "Ike Sato #9"],
  ["Ike Sato #4 2024", "I. Sato #4"],
])("%s and %s are one player, in either order", (first, second) => {
  expect(listMatches([first], second)).toEqual([first]);
  expect(listMatches([second], first)).toEqual([second]);
});

test.each([
  ["Ike Sato #4", "Ike Sato #9"],
  ["Ann Sato", "Anna Sato"],
  ["Ann Sato #4", "Bea Sato #4"],
  ["Ann Sato #4", "Ann Lund #4"],
  ["Ike Sato Jr. #4", "Ike Sato III #4"],
  ["Jake Sato #4 2023", "Josh Sato #4"],
  ["Sato #4 2024", "Sato #9"],
  ["Ike Sato #4 2020", "Ike Sato #4"],
  ["Christina Ma #4", "Madi Hale #4"],
  ["Home Batter1", "Home Batter12"],
])("%s and %s are two players, in either order", (first, second) => {
  expect(listMatches([first], second)).toEqual([]);
  expect(listMatches([second], first)).toEqual([]);
});

test("a number tells sisters apart", () => {
  expect(listMatches(["Ann Sato #4", "Amy Sato #9"], "A. Sato #9")).toEqual(["Amy Sato #9"]);
});

test("an initial that fits two sisters is ambiguous", () => {
  expect(listMatches(["Ann Sato #4", "Amy Sato #9"], "A. Sato")).toHaveLength(2);
});

test("a lookup among thousands of namesakes examines only those with its number", () => {
  const namesakes = Array.from({ length: 5000 }, (_, index) => `Ike Sato #${index}`);
  const isEligible = vi.fn(() => true);
  expect(listMatches(namesakes, "I. Sato #7", isEligible)).toEqual(["Ike Sato #7"]);
  listMatches(namesakes, "I. Sato", isEligible);
  expect(isEligible).toHaveBeenCalledOnce();
});
