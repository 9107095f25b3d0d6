import { isUtf8 } from "node:buffer";

import type { ServerContext } from "../../../platform/context";
import type { ParsedUpdate } from "../../games/parseUpdate";
import { HttpError } from "../../../platform/http/errors";
import type { Routes } from "../../../platform/http/routes";
import type { PressBoxFile } from "./parseFile";

/** An eleven-inning game with full rosters takes under 200 KB. */
export const MAX_XML_BYTES = 1024 * 1024;

function createInvalidFileError(message: string): HttpError {
  return new HttpError(400, "invalid_file", message);
}

/** Makes the routes of this scope receive an XML body as a string. */
export function acceptXmlBodies(routes: Routes): void {
  routes.addContentTypeParser(
    ["application/xml", "text/xml"],
    { parseAs: "buffer" },
    (_request, body: Buffer, done) => {
      if (isUtf8(body)) done(null, body.toString());
      else done(createInvalidFileError("The press-box file must be encoded as UTF-8."));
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
