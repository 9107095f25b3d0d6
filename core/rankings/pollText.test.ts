import { expect, test } from "vitest";

import { parsePollText } from "./pollText";
import { buildSearchKey } from "../search/searchKey";

const TEAM_IDS = ["lsu", "texas am", "miami fl", "tennessee", "north carolina"];

function parseText(text) {
  return parsePollText(text, (name) => {
    const teamId = buildSearchKey(name);
    return TEAM_IDS.includes(teamId) ? { teamId } : { reason: `Unknown: ${name}` };
  });
}

function listEntries(text) {
  return parseText(text)
    .filter(({ status }) => status !== "ignored")
    .map((line) => line.reason ?? `${line.rank} ${line.teamId}`);
}

test.each([
  ["4. LSU", "4 lsu"],
  ["4) lsu 20-3", "4 lsu"],
  ["#4 LSU (20-3)", "4 lsu"],
  ["No. 4 North Carolina", "4 north carolina"],
  ["T4 Tennessee", "4 tennessee"],
  ["4. (tie) Tennessee", "4 tennessee"],
  ["4\tTexas A&M (61)\t20-3\t775\t1", "4 texas am"],
  ["4\u00a0Miami (FL) (3) 20-3", "4 miami fl"],
  ['"4";"Miami (FL)";"NR"', "4 miami fl"],
  ["4. LSU (NR)", "4 lsu"],
  ["4. LSU NR", "4 lsu"],
  ["4. Miami (FL) (LW: 9)", "4 miami fl"],
  ["4. Miami, FL 20-3", "4 miami fl"],
  ["4,LSU,SEC", "4 lsu"],
  ["| 4 | LSU | 20-3 |", "4 lsu"],
])("reads %j", (line, expected) => {
  expect(listEntries(line)).toEqual([expected]);
});

test("ranks may tie and skip", () => {
  expect(listEntries("T1 LSU\nT1 Tennessee\n5 Texas A&M")).toEqual([
    "1 lsu",
    "1 tennessee",
    "5 texas am",
  ]);
});

test("titles, empty lines and footnotes are ignored", () => {
  const text = "2025 Top 25\r\n\r\n1. LSU\r\nOthers receiving votes: Tennessee 12";
  expect(parseText(text)).toMatchObject([
    { lineNumber: 1, status: "ignored" },
    { lineNumber: 3, status: "ranked" },
    { lineNumber: 4, status: "ignored" },
  ]);
});

test("headings decide which column is the rank", () => {
  expect(listEntries("Previous\tSchool\tRank\n9\tLSU\t1")).toEqual(["1 lsu"]);
});

test("a list without ranks is ranked in order", () => {
  expect(listEntries("Week 3 poll\nTennessee\nLSU")).toEqual(["1 tennessee", "2 lsu"]);
});

test("a misspelled team in a list without ranks does not promote the others", () => {
  expect(listEntries("Tenessee\nLSU")).toEqual(["Unknown: Tenessee", "2 lsu"]);
});

test("a team without a rank among ranked teams is invalid", () => {
  expect(listEntries("1 LSU\nTennessee")[1]).toBe("Put this team's rank before its name.");
});

test("a repeated team is invalid", () => {
  expect(listEntries("1 LSU\n2 lsu")[1]).toBe("This team is already on line 1.");
});

test.each([
  "1 LSU\nTenessee\n3 Texas A&M",
  "1 LSU\nl0. Tennessee\n11 Texas A&M",
  "1 LSU\n2Tennessee",
  "1 LSU\n222. Tennessee",
  "1 LSU\n2.",
  "1 LSU\nTenessee (20-3)",
  "LSU\n2Tennessee",
  "Previous\tSchool\tRank\n9\tLSU\t1\n4 Tennessee 2",
])("an unreadable entry in %j is invalid", (text) => {
  expect(listEntries(text)[1]).toMatch("Write a rank and a team");
});

test("dates, dividers and teams that dropped out are not taken for entries", () => {
  const text = "D1Baseball\n3/3/2025\n1 LSU\n---\n2 Tennessee\nDropped out: Duke (9-5)\n2025-03-03";
  expect(listEntries(text)).toEqual(["1 lsu", "2 tennessee"]);
});

test.each([
  "1 LSU\nDropped Out\n22. Tennessee",
  "1 LSU\nDropped out of the rankings:\nNo. 22 Tennessee (9-5)\nNorth Carolina",
  "LSU\nOthers Receiving Votes\nTennessee",
  "Dropped out\n22 Tennessee\n1 LSU",
  "Rank\tTeam\n1\tLSU\nDropped Out\n22\tTennessee",
  "1\nLSU\nDropped Out\n22\nTennessee",
])("the teams under the heading in %j are not ranked", (text) => {
  expect(listEntries(text)).toEqual(["1 lsu"]);
});

test("ranks on lines of their own keep their ties", () => {
  const text = "Rank\nTeam\n1\nLSU\n20-3\n4\nT2\nTennessee\n19-4\nNR\n\nT2\n\nTexas A&M\n18-5\n9";
  expect(listEntries(text)).toEqual(["1 lsu", "2 tennessee", "2 texas am"]);
});

test("a misspelled team under its rank is invalid", () => {
  expect(listEntries("1\nTenessee\n2\nLSU")).toEqual(["Unknown: Tenessee", "2 lsu"]);
});
