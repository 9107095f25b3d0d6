import { isUtf8 } from "node:buffer";

import iconv from "iconv-lite";

import type { ServerContext } from "../../../platform/context";
import type { ParsedUpdate } from "../../games/parseUpdate";
import { HttpError } from "../../../platform/http/errors";
import type { Routes } from "../../../platform/http/routes";
import type { PressBoxFile } from "./parseFile";

/** An eleven-inning game with full rosters takes under 200 KB. */
export const MAX_XML_BYTES = 1024 * 1024;

const MAX_DECLARATION_BYTES = 200;
const DECLARED_ENCODING = /^<\?xml[^>]*\sencoding\s*=\s*["']([\w.:-]+)["']/;
const UTF16_BYTE_ORDER_MARK = /^(\xff\xfe|\xfe\xff)/;
const UTF8_NAME = /^utf-?8$/i;

function createInvalidFileError(message: string): HttpError {
  return new HttpError(400, "invalid_file", message);
}

/** Reads the encoding that an XML document states by its byte-order mark or its declaration. */
function readEncoding(body: Buffer): string {
  const start = body.toString("latin1", 0, MAX_DECLARATION_BYTES);
  if (UTF16_BYTE_ORDER_MARK.test(start)) return "utf-16";
  return DECLARED_ENCODING.exec(start)?.[1] ?? "utf-8";
}

/** Makes the routes of this scope receive an XML body as a string. */
export function acceptXmlBodies(routes: Routes): void {
  routes.addContentTypeParser(
    ["application/xml", "text/xml"],
    { parseAs: "buffer" },
    (_request, body: Buffer, done) => {
      const encoding = readEncoding(body);
      const message = `The press-box file can't be read as ${encoding.toUpperCase()}. Save it as UTF-8, or declare its encoding.`;
      const isDecodable = UTF8_NAME.test(encoding) ? isUtf8(body) : iconv.encodingExists(encoding);
      if (isDecodable) done(null, iconv.decode(body, encoding));
      else done(createInvalidFileError(message));
    },
  );
}

/** Converts a posted file to a game update. Throws an `HttpError` if the file is unreadable. */
export async function parseXmlBody(
  context: ServerContext,
  file: PressBoxFile,
): Promise<ParsedUpdate> {
  const parsed = await context.parsePressBoxFile(file);
  if ("fileError" in parsed) throw createInvalidFileError(parsed.fileError);
  return parsed;
}
