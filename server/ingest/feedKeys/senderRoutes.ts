import { z } from "zod";

import { sportQuerySchema } from "@chalkline/core/schemas/common";
import { feedKeyOwnerSchema, pressBoxReportSchema } from "@chalkline/core/schemas/feedKeys";

import type { ServerContext } from "../../platform/context";
import { createOverloadError } from "../../platform/http/errors";
import type { Routes } from "../../platform/http/routes";
import { KeyedQueues } from "../../platform/keyedQueues";
import type { GameSource } from "../games/gameChange";
import { authenticateSender } from "../sources/feed/authenticateSender";
import { acceptXmlBodies, MAX_XML_BYTES, parseXmlBody } from "../sources/pressBox/xmlBodies";
import { previewUpdate } from "./previewUpdate";

const SOURCE_DECORATOR = "feedSource";

/** The routes with which a sender checks its key and its file. Neither stores anything. */
export function registerSenderRoutes(routes: Routes, context: ServerContext): void {
  const tags = ["Feed"];
  const previews = new KeyedQueues(1);
  acceptXmlBodies(routes);
  routes.decorateRequest(SOURCE_DECORATOR, null);
  routes.addHook("onRequest", async (request) => {
    request.setDecorator(SOURCE_DECORATOR, await authenticateSender(context.database, request));
  });

  routes.get(
    "/feed/key",
    {
      schema: {
        summary: "The name and team of the request's feed key",
        tags,
        response: { 200: feedKeyOwnerSchema },
      },
    },
    (request) => {
      const { name, teamId = null } = request.getDecorator<GameSource>(SOURCE_DECORATOR);
      return { name, teamId };
    },
  );

  routes.post(
    "/feed/statcrew/test",
    {
      bodyLimit: MAX_XML_BYTES,
      schema: {
        summary: "Check one press-box game file without storing it",
        tags,
        consumes: ["application/xml"],
        querystring: sportQuerySchema,
        body: z.string({ error: "Send one <bsgame> file as application/xml." }),
        response: { 200: pressBoxReportSchema },
      },
    },
    (request) => {
      const source = request.getDecorator<GameSource>(SOURCE_DECORATOR);
      const file = { ...request.query, xml: request.body, receivedAt: context.clock.now() };
      // A test takes the same locks as a post, so a source runs one at a time.
      if (previews.countWaitingTasks(source.name) > 0) throw createOverloadError();
      return previews.runTask(source.name, async () =>
        previewUpdate(context, source, await parseXmlBody(context, file)),
      );
    },
  );
}
