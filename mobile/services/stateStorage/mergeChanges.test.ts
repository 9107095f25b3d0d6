import { mergeChanges } from "./mergeChanges";

const [A, B, C] = [{ id: "9" }, { id: "5" }, { id: "1" }];

test.each([
  ["keeps each side's new key", {}, { a: 1 }, { b: 2 }, { a: 1, b: 2 }],
  ["applies a remote deletion", { a: 1 }, { a: 1, b: 2 }, {}, { b: 2 }],
  ["keeps a remote edit over a local deletion", { a: 1 }, {}, { a: 2 }, { a: 2 }],
  ["prefers the local value in a conflict", { a: 1 }, { a: null }, { a: 3 }, { a: null }],
  ["appends each side's new entity", [A], [A, C], [A, B], [A, B, C]],
  ["does not restore an entity that one side removed", [A], [A, C], [], [C]],
  ["treats a list without ids as one value", [1], [1, 2], [1, 3], [1, 2]],
])("%s", (_name, base, local, remote, expected) => {
  expect(mergeChanges(base, local, remote)).toEqual(expected);
});
