import { z } from "zod";

import { sportQuerySchema } from "@chalkline/core/schemas/common";
import { feedHealthSchema } from "@chalkline/core/schemas/corrections";
import { feedResponseSchema } from "@chalkline/core/schemas/feed";

import type { ServerContext } from "../../platform/context";
import { acceptXmlBodies, MAX_XML_BYTES, parseXmlBody } from "../sources/pressBox/xmlBodies";
import { applyParsedUpdates } from "../games/applyGameUpdates";
import type { GameSource } from "../games/gameChange";
import type { Routes } from "../../platform/http/routes";
import { loadFeedHealth } from "./feedHealth";

const UPLOAD_SOURCE: GameSource = { name: "admin-upload", kind: "pushed", isManual: true };

export function registerFeedAdminRoutes(routes: Routes, context: ServerContext): void {
  const tags = ["Admin"];
  acceptXmlBodies(routes);

  routes.get(
    "/feeds",
    {
      schema: {
        summary: "Each source's last success and error, and the games gone silent",
        tags,
        response: { 200: feedHealthSchema },
      },
    },
    () => loadFeedHealth(context),
  );

  routes.post(
    "/press-box-files",
    {
      bodyLimit: MAX_XML_BYTES,
      schema: {
        summary: "Upload one press-box game file, as the newest report of its game",
        tags,
        consumes: ["application/xml"],
        querystring: sportQuerySchema,
        body: z.string({ error: "Choose a press-box XML file." }),
        response: { 200: feedResponseSchema },
      },
    },
    async ({ body, query }) => {
      const receivedAt = context.clock.now();
      const updatedAt = receivedAt.toISOString();
      const parsed = await parseXmlBody(context, { ...query, xml: body, updatedAt, receivedAt });
      return { results: await applyParsedUpdates(context, [{ source: UPLOAD_SOURCE, parsed }]) };
    },
  );
}
