import { join } from "node:path";
import { gzipSync } from "node:zlib";

import { expect, test, vi } from "vitest";

import { runWithFiles } from "../../../../test/support/imports";
import { readRows } from "./readRows";
import { gameRowSchema } from "./rowSchemas";

const HEADER = "game_id,date,start_time,home,away,home_runs,status,neutral,venue";
const ROW = "7,2025-02-14,2025-02-14T18:30:00-05:00,lsu,rice,3,final,1,Pérez Field";
const CLEAN_FILE = `${HEADER}\n${ROW}\n`;
const EXPECTED_VALUES = {
  game_id: "7",
  date: { "month-first": "2025-02-14", "day-first": "2025-02-14" },
  start_time: "2025-02-14T23:30:00.000Z",
  home: "lsu",
  away: "rice",
  home_runs: 3,
  status: "final",
  neutral: true,
  venue: "Pérez Field",
};

function readGameRows(contents, name = "games.csv", reportNote = vi.fn()) {
  return runWithFiles({ [name]: contents }, async (directory) => {
    const rows = [];
    for await (const row of readRows(join(directory, name), gameRowSchema, reportNote))
      rows.push(row);
    return rows;
  });
}

test.each(
  Object.entries({
    "no changes": CLEAN_FILE,
    semicolons: CLEAN_FILE.replaceAll(",", ";"),
    tabs: CLEAN_FILE.replaceAll(",", "\t"),
    "tabs and an empty column": CLEAN_FILE.replaceAll(",", "\t\t"),
    "spaces around cells": CLEAN_FILE.replaceAll(",", " , "),
    "every cell quoted": CLEAN_FILE.replace(/[^,\n]+/g, '"$&"'),
    "Windows line ends": CLEAN_FILE.replaceAll("\n", "\r\n"),
    "a byte-order mark": `\uFEFF${CLEAN_FILE}`,
    "UTF-16": Buffer.from(`\uFEFF${CLEAN_FILE.replaceAll(",", "\t")}`, "utf16le"),
    "title rows": `sep=,\n"Home" games; spring\n\n${CLEAN_FILE}`,
    "empty rows": `${HEADER}\n,,,,,,,,\n  \n${ROW}\n\n`,
    "headings as words": `${HEADER.toUpperCase().replaceAll("_", " ")}\n${ROW}`,
    "an unknown column": `notes,${HEADER}\nrain,${ROW}`,
    "keywords in capitals": CLEAN_FILE.replace("final,1", "FINAL,TRUE"),
    "whole numbers with a point": CLEAN_FILE.replace(/\b([137]),/g, "$1.0,"),
    "a shorter start time": CLEAN_FILE.replace("T18:30:00-05:00", " 18:30 -0500"),
    "decomposed accents": CLEAN_FILE.normalize("NFD"),
    "a no-break space": CLEAN_FILE.replace(" ", "\u00a0"),
  }),
)("a file with %s gives the same values", async (_name, contents) => {
  expect((await readGameRows(contents)).map((row) => row.values ?? row.cause)).toEqual([
    EXPECTED_VALUES,
  ]);
});

test("a gzipped file gives the same values", async () => {
  expect((await readGameRows(gzipSync(CLEAN_FILE), "games.csv.gz"))[0].values).toEqual(
    EXPECTED_VALUES,
  );
});

test("a column that is not understood is named", async () => {
  const reportNote = vi.fn();
  await readGameRows(CLEAN_FILE.replace("home_runs", "Home Score"), "games.csv", reportNote);
  expect(reportNote).toHaveBeenCalledWith("Columns ignored in games.csv: Home Score");
});

test("a blank number is unknown, not 0", async () => {
  const [row] = await readGameRows(CLEAN_FILE.replace(",3,", ",,"));
  expect(row.values).toEqual({ ...EXPECTED_VALUES, home_runs: undefined });
});

test.each(
  [
    [CLEAN_FILE.replace(",3,", ",#REF!,"), 'home_runs is "#REF!": expected a whole number'],
    [CLEAN_FILE.replace(",3,", ",-1,"), 'home_runs is "-1"'],
    [CLEAN_FILE.replace("lsu", ""), "home is blank"],
    [CLEAN_FILE.replace("final", "done"), "expected one of scheduled, live, final"],
    [CLEAN_FILE.replace("02-14,", "02-30,"), "expected a date"],
    [CLEAN_FILE.replace("-05:00", ""), "UTC offset"],
    [CLEAN_FILE.replace("\n7", "\n6.3E+06"), "rounded this id"],
    [CLEAN_FILE.replace("Field", "Field, TX"), "expected 9 cells, found 10"],
    [CLEAN_FILE.replace("lsu,", ""), "expected 9 cells, found 8"],
    [Buffer.from(CLEAN_FILE, "latin1"), "not UTF-8"],
  ].map(([contents, cause]) => ({ contents, cause })),
)("a bad row is reported with $cause", async ({ contents, cause }) => {
  expect(await readGameRows(contents)).toMatchObject([
    { line: 2, cause: expect.stringContaining(cause) },
  ]);
});

test("line numbers count titles, empty lines and line breaks inside cells", async () => {
  const multilineRow = ROW.replace("Pérez Field", '"Pérez\r\nField"');
  const rows = await readGameRows(["Games", HEADER, "", multilineRow, ROW].join("\r\n"));
  expect(rows.map(({ line }) => line)).toEqual([4, 6]);
});

test.each([
  ["missing away", CLEAN_FILE.replace("away", "guest")],
  ["column home twice", CLEAN_FILE.replace("venue", "Home")],
  ["line 2: a quote is not closed", `${HEADER}\n"${ROW}\n${ROW.replace("lsu", '"lsu"')}\n`],
  ["line 3: Quote Not Closed", `${CLEAN_FILE}"${ROW}\n${ROW}\n`],
])("a whole file is refused with %j", async (cause, contents) => {
  await expect(readGameRows(contents)).rejects.toThrow(cause);
});
