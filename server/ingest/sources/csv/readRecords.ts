import { createReadStream } from "node:fs";
import { PassThrough, pipeline } from "node:stream";
import { createGunzip } from "node:zlib";

import { parse } from "csv-parse";
import { noop, sumBy } from "es-toolkit";

import { ImportFileError } from "./importRun";

const MAX_RECORD_LENGTH = 100_000;
const LINE_BREAK = /\r\n|\r|\n/g;

interface CsvRecord {
  /** The line on which the record starts, counted from 1. */
  line: number;
  cells: string[];
}

function countLineBreaks(cell: string): number {
  return cell.match(LINE_BREAK)?.length ?? 0;
}

/** Streams the records of a plain or gzipped file, empty ones included. */
export async function* readRecords(path: string, delimiter: string): AsyncGenerator<CsvRecord> {
  const parser = parse({
    delimiter,
    bom: true,
    ltrim: true,
    max_record_size: MAX_RECORD_LENGTH,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
  });
  const decompressor = /\.gz$/i.test(path) ? createGunzip() : new PassThrough();
  // An error in any of the streams destroys `parser`, and so reaches the loop below.
  pipeline(createReadStream(path), decompressor, parser, noop);

  let line = 1;
  try {
    for await (const cells of parser as AsyncIterable<string[]>) {
      const lineBreakCount = sumBy(cells, countLineBreaks);
      // `relax_quotes` admits Sam "Ace" Doe, but also lets a stray quote merge several rows.
      if (lineBreakCount > 0 && cells.some((cell) => cell.startsWith('"'))) {
        throw new Error("a quote is not closed");
      }
      yield { line, cells };
      line += 1 + lineBreakCount;
    }
  } catch (error) {
    throw new ImportFileError(`cannot be read from line ${line}: ${(error as Error).message}`);
  }
}
