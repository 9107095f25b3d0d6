import { expect, test } from "vitest";

import { findFragments } from "./findFragments";

function buildTeammate(id, name, number, overrides) {
  const entries = [{ season: 2025, number }];
  return { id, name, nameOrigin: "source", sourceKeys: [], distinctIds: [], entries, ...overrides };
}

test("every fragment goes to the fullest name", () => {
  const names = ["Quintero", "Marisol Quin", "Marisol Quintero", "M. Quintero"];
  const merges = findFragments(names.map((name, index) => buildTeammate(`${index}`, name, "4")));
  expect(merges).toEqual(["1", "3", "0"].map((duplicateId) => ({ keptId: "2", duplicateId })));
});

test("a surname that fits two sisters stays apart", () => {
  const sisters = [buildTeammate("1", "Ann Sato", "4"), buildTeammate("2", "Bea Sato", "9")];
  expect(findFragments([buildTeammate("3", "Sato", null), ...sisters])).toEqual([]);
});

test("namesakes with two ids from one source stay apart", () => {
  const namesakes = ["1", "2"].map((id) =>
    buildTeammate(id, "Ann Sato", "4", { sourceKeys: ["import"] }),
  );
  expect(findFragments(namesakes)).toEqual([]);
});
