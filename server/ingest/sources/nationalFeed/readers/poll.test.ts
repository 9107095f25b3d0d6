import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { getSharedPath, hasSharedFiles } from "../../../../../test/support/sharedFiles";
import { readPoll } from "./poll";

function readRows(data, updated = "Through Games APR. 19, 2026") {
  return readPoll({ title: "Media Top 25", updated, data });
}

test.skipIf(!hasSharedFiles)("reads a real poll", () => {
  const path = getSharedPath("feeds/ncaa-api/volleyball-poll.json");
  const poll = readPoll(JSON.parse(readFileSync(path, "utf8")));
  expect(poll).toMatchObject({ name: "AVCA Rankings", date: "2025-12-21" });
  expect(poll.ranks).toHaveLength(25);
  expect(poll.ranks[0]).toEqual({ rank: 1, teamName: "Texas A&M" });
});

test.each(["TEAM", "School", "COLLEGE"])("finds the team under the heading %s", (heading) => {
  expect(readRows([{ Rank: "1", [heading]: "LSU" }]).ranks).toEqual([{ rank: 1, teamName: "LSU" }]);
});

test("removes votes from a name but keeps its state", () => {
  expect(readRows([{ RANK: "1", TEAM: "Miami (FL) (12)" }]).ranks[0].teamName).toBe("Miami (FL)");
});

test("reads a tied rank", () => {
  expect(readRows([{ RANK: "T4", TEAM: "LSU" }]).ranks[0].rank).toBe(4);
});

test("reads a date without a comma", () => {
  const poll = readRows([{ RANK: "1", TEAM: "LSU" }], "Through Games Jun. 04 2026");
  expect(poll.date).toBe("2026-06-04");
});

test("throws for a poll without a date", () => {
  expect(() => readRows([{ RANK: "1", TEAM: "LSU" }], "Preseason")).toThrow(/no date/);
});

test("throws for a poll without ranked teams", () => {
  expect(() => readRows([{ RANK: "", TEAM: "Others receiving votes" }])).toThrow(/no row/);
});
