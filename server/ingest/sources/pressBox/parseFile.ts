import { parseUpdate, type ParsedUpdate } from "../../games/parseUpdate";
import { readStatcrewFile, type FileContext } from "./readStatcrewFile";
import { PressBoxFileError } from "./xml";

export interface PressBoxFile extends FileContext {
  xml: string;
}

/** Plain data, because an error loses its class between threads. */
export type ParsedFile = ParsedUpdate | { fileError: string };

export type PressBoxParser = (file: PressBoxFile) => ParsedFile | Promise<ParsedFile>;

/** Reads and validates a file. The build makes this module the entry point of a worker thread. */
export function parsePressBoxFile({ xml, ...fileContext }: PressBoxFile): ParsedFile {
  try {
    return parseUpdate(readStatcrewFile(xml, fileContext));
  } catch (error) {
    if (error instanceof PressBoxFileError) return { fileError: error.message };
    throw error;
  }
}

declare module "../../../platform/context" {
  interface ServerDependencies {
    /** A worker thread needs the built server. Run from source, files are parsed on the main thread. */
    parsePressBoxFile: PressBoxParser;
  }
}
