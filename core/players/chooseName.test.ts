import { expect, test } from "vitest";

import { chooseName } from "./chooseName";

const stateName = (name, nameOrigin = "source") => ({ name, nameOrigin });

test.each([
  ["Marisol Quin", "M. Quintero", "Marisol Quintero"],
  ["Castellano", "N. Castellan", "N. Castellano"],
  ["I. Sato III", "Ike Sato", "Ike Sato III"],
  ["Sam Sato", "Samantha Sato", "Samantha Sato"],
  ["JOSE MUNOZ", "José Muñoz", "José Muñoz"],
  ["TJ Sato", "T.J. Sato", "T.J. Sato"],
  ["Van Der Berg", "Ike VanDerBerg", "Ike Van Der Berg"],
])("%s and %s make %s, in either order", (first, second, expected) => {
  expect(chooseName(stateName(first), stateName(second)).name).toBe(expected);
  expect(chooseName(stateName(second), stateName(first)).name).toBe(expected);
});

test("a source does not lengthen an admin's name", () => {
  expect(chooseName(stateName("Sam Sato", "admin"), stateName("Samantha Sato")).name).toBe(
    "Sam Sato",
  );
});

test("a source replaces an opponent's longer name", () => {
  expect(chooseName(stateName("Ike Sato-Lund", "opponent"), stateName("Ike Sato")).name).toBe(
    "Ike Sato",
  );
});

test("a source's initial does not replace an opponent's full name", () => {
  expect(chooseName(stateName("Ike Sato", "opponent"), stateName("I. Sato")).name).toBe("Ike Sato");
});
