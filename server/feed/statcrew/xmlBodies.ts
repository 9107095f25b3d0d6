import { isUtf8 } from "node:buffer";

import type { Routes } from "../../http/routes";
import { createFileError } from "./xml";

/** An eleven-inning game with full rosters takes under 200 KB. */
export const MAX_XML_BYTES = 1024 * 1024;

/** Makes the routes of this scope receive an XML body as a string. */
export function acceptXmlBodies(routes: Routes): void {
  routes.addContentTypeParser(
    ["application/xml", "text/xml"],
    { parseAs: "buffer" },
    (_request, body: Buffer, done) => {
      if (isUtf8(body)) done(null, body.toString());
      else done(createFileError("it must be encoded as UTF-8."));
    },
  );
}
