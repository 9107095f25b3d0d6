import type { PublishedTable } from "../../../publishedRecords/publishedRecords";
import type { WinsAndLosses } from "../../../publishedRecords/tables";
import { findCell, readRankingsTable, type Cells } from "./rankingsTable";

interface RpiTable {
  throughDate: string;
  rows: (Omit<PublishedTable["records"][number], "teamId"> & { teamName: string })[];
}

/** Reads "53-12" from the column whose heading matches `headingPattern`. */
function findRecord(cells: Cells, headingPattern: RegExp): WinsAndLosses | null {
  const match = /^(\d{1,3}) ?- ?(\d{1,3})\b/.exec(findCell(cells, headingPattern));
  return match && { wins: Number(match[1]), losses: Number(match[2]) };
}

/** Throws if a row lacks a part of its overall record, which would otherwise be stored too low. */
export function readRpiTable(response: unknown): RpiTable {
  const table = readRankingsTable(response);
  const rows = table.rows.map(({ rank, teamName, cells }) => {
    const divisionOne = findRecord(cells, /^(record|w-l)/i);
    const nonDivisionOne = findRecord(cells, /^non.?d/i);
    if (!divisionOne || !nonDivisionOne) {
      throw new Error(`The row of ${teamName} lacks a "Record" or a "Non-Div I" record.`);
    }
    return {
      teamName,
      rpiRank: rank,
      divisionOne,
      nonDivisionOne,
      road: findRecord(cells, /^(road|away)/i),
      neutral: findRecord(cells, /^neut/i),
      home: findRecord(cells, /^home/i),
    };
  });
  return { throughDate: table.date, rows };
}
