import { describe, expect, test } from "vitest";

import { buildHalfInning, buildStatcrewFile } from "../../../../test/support/statcrewFiles";
import { readStatcrewFile } from "./readStatcrewFile";

const RECEIVED_AT = "2025-03-01T21:00:00.000Z";

function readFile(options, updatedAt) {
  return readStatcrewFile(buildStatcrewFile(options), {
    sport: "baseball",
    updatedAt,
    receivedAt: new Date(RECEIVED_AT),
  });
}

describe("state", () => {
  test("a live file gives the count, runners and batter", () => {
    expect(readFile()).toMatchObject({
      status: "live",
      inning: 3,
      half: "top",
      balls: 1,
      strikes: 2,
      outs: 1,
      bases: [true, false, false],
      batter: "Jo Moe",
    });
  });

  test("a file with no pitch yet is a scheduled game", () => {
    const status = 'complete="N" inning="1" vh="V" b="0" s="0" outs="0"';
    expect(readFile({ status, innings: [], homeScores: [], awayScores: [0] }).status).toBe(
      "scheduled",
    );
  });

  test("runners are not shown after the third out", () => {
    const update = readFile({
      status: 'complete="N" inning="3" vh="V" outs="3" endinn="Y" first="Roe"',
    });
    expect(update).toMatchObject({ statusNote: "Mid 3rd", bases: [false, false, false] });
  });

  test("a final drops an extra inning and a last half inning that were not played", () => {
    const top = buildHalfInning("V", 0, ["Roe struck out."]);
    const innings = [
      top + buildHalfInning("H", 1, ["Poe homered."]),
      top + buildHalfInning("H", 0, ["Poe flied out."]),
      top,
    ];
    expect(
      readFile({
        status: 'complete="Y"',
        innings,
        awayScores: [0, 0, 0, 0],
        homeScores: [1, 0, 0, 0],
      }),
    ).toMatchObject({
      inning: 3,
      lineScore: { away: { innings: [0, 0, 0] }, home: { innings: [1, 0, null] } },
    });
  });

  test("a final whose plays are incomplete keeps its whole line", () => {
    const update = readFile({
      status: 'complete="Y"',
      awayScores: [0, 0, 1, 0, 0],
      homeScores: [2, 0, 0, 0, "X"],
    });
    expect(update).toMatchObject({
      inning: 5,
      lineScore: { home: { innings: [2, 0, 0, 0, null] } },
    });
  });
});

test.each([
  [
    "the request's updatedAt",
    'lastmodified="1740859200"',
    "2025-03-01T20:30:00Z",
    "2025-03-01T20:30:00Z",
  ],
  ["lastmodified", 'lastmodified="1740859200"', undefined, "2025-03-01T20:00:00.000Z"],
  ["its arrival", "", undefined, RECEIVED_AT],
])("a file is ordered by %s", (_name, root, updatedAt, expected) => {
  expect(readFile({ root }, updatedAt).updatedAt).toBe(expected);
});

describe("players", () => {
  test("a missing statistic is zero, and 2.1 innings are seven outs", () => {
    expect(readFile().box.find((line) => line.type === "pitch").stats).toMatchObject({
      outs: 7,
      H: 3,
      BB: 0,
    });
  });

  test("a player who did not play is on the roster and not in the box score", () => {
    const { box, roster } = readFile();
    expect(roster.map((player) => player.name)).toContain("Ben Bench");
    expect(box.map((line) => line.name)).not.toContain("Ben Bench");
  });

  test("a pitcher with a designated hitter has no batting line", () => {
    expect(readFile().box.filter((line) => line.type === "bat")).toMatchObject([
      { name: "Al Pérez" },
    ]);
  });

  test("class years are spelled one way", () => {
    expect(readFile().roster.map((player) => player.classYear)).toEqual(["Sr.", "Jr.", undefined]);
  });
});

describe("plays", () => {
  const readAwayRuns = (runCount, narratives) =>
    readFile({ innings: [buildHalfInning("V", runCount, narratives)] }).plays.map(
      (play) => play.awayRuns,
    );

  test("the score is unknown within a half inning whose plays do not state their runs", () => {
    expect(readAwayRuns(2, ["Roe scored.", "Poe came around.", "Moe struck out."])).toEqual([
      undefined,
      undefined,
      2,
    ]);
  });
});

test("an unescaped ampersand is read as text", () => {
  expect(readFile({ awayName: "Texas A&M; W & M" }).away).toBe("Texas A&M; W & M");
});

test("character references are decoded", () => {
  expect(readFile({ awayName: "San Jos&#233; A&amp;M" }).away).toBe("San José A&M");
});

test.each([
  ["6:30 PM", "18:30"],
  ["1 p.m. CT", "13:00"],
  ["11am", "11:00"],
  ["12:05 pm", "12:05"],
  ["8:30:00 AM", "08:30"],
  ["16:30", "16:30"],
  ["3:30", "15:30"],
  ["10:00 PT", "10:00"],
  ["Noon", "12:00"],
  ["12 noon", "12:00"],
  ["20 after G1", undefined],
  ["TBA", undefined],
])("the start %j, which tells a doubleheader's games apart, is %s", (start, expected) => {
  expect(readFile({ venue: `start="${start}"` }).localStartTime).toBe(expected);
});
