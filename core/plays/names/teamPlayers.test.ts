import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { buildLine, readLastEvent } from "../../../test/support/scorebook";

function findBatterId(writtenName, boxNames, roster = []) {
  const box = boxNames.map((name) => buildLine("away", "bat", name));
  return readLastEvent([`${writtenName} walked.`], { box, roster }).batter.playerId;
}

test.each([
  ["Doe,Jo", "Joanna Doe"],
  ["J. Doe", "Doe, Joanna"],
  ["DOE J", "Joanna Doe"],
  ["JDoe", "Joanna Doe"],
  ["Doe, Joanna", "DoeJ"],
  ["Joanna", "Joanna Doe"],
  ["K. Washingto", "Kim Washington"],
  ["Washington,Kim", "K. Washingto"],
  ["PEREZ JR., A", "Al Pérez Jr."],
  ["De La Rue", "Max de la Rue"],
  ["Smith", "Moe-Smith, Jo"],
  ["Smtih, J", "Jo Smith"],
])("%s is %s", (writtenName, boxName) => {
  expect(findBatterId(writtenName, ["Sam Doe", boxName, "Al Roe"])).toBe(boxName);
});

test.each([
  ["Doe", ["Jo Doe", "Sam Doe"]],
  ["J. Doe", ["Jo Doe", "Jan Doe"]],
  ["J. Doe", ["Sam Doe"]],
])("%s has no id among %j", (writtenName, boxNames) => {
  expect(findBatterId(writtenName, boxNames)).toBeNull();
});

test("a whole surname outranks one that it begins", () => {
  expect(findBatterId("Martin", ["Jo Martinez", "Al Martin"])).toBe("Al Martin");
});

test("a batter is not confused with a namesake who only pitches", () => {
  const box = [buildLine("away", "pitch", "Sam Doe"), buildLine("away", "bat", "Jo Doe")];
  expect(readLastEvent(["Doe walked."], { box }).batter.playerId).toBe("Jo Doe");
});

test("the roster identifies a player whom the box lacks", () => {
  const roster = [{ playerId: "7", side: "away", name: "Jo Doe" }];
  expect(findBatterId("Doe", ["Al Roe"], roster)).toBe("7");
});

test("loose matching stops after a game's budget of comparisons", () => {
  const buildName = (prefix, index) =>
    `Al ${prefix}${String(index).replace(/\d/g, (digit) => "bcdfghklmn"[digit].repeat(3))}`;
  const boxNames = ["Moe-Smith, Jo", ...range(199).map((index) => buildName("Roe", index))];
  const unknownBatters = range(30).map((index) => `${buildName("Vanpoe", index)} walked.`);
  const box = boxNames.map((name) => buildLine("away", "bat", name));
  const findLastBatterId = (plays) => readLastEvent(plays, { box }).batter.playerId;
  expect(findLastBatterId(["Smith walked."])).toBe("Moe-Smith, Jo");
  expect(findLastBatterId([...unknownBatters, "Smith walked."])).toBeNull();
});
