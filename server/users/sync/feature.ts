import { z } from "zod";

import { syncQuerySchema, syncStateSchema } from "@chalkline/core/schemas/sync";

import type { Feature } from "../../platform/feature";
import { LongPolls } from "./longPolls";

const schema = {
  summary: "Wait until the user's account, follows, claim or alerts change",
  tags: ["Accounts"],
  querystring: syncQuerySchema,
  response: { 200: syncStateSchema, 204: z.null().describe("Nothing changed: poll again.") },
};

export const syncFeature: Feature = {
  registerRoutes(routes, context) {
    const longPolls = new LongPolls(context);
    routes.addHook("preClose", (done) => {
      longPolls.shutDown();
      done();
    });

    routes.get("/me/sync", { schema, config: { hasPriority: true } }, async (request, reply) => {
      const state = await longPolls.waitForState(reply, request.query);
      reply.header("cache-control", "no-store");
      // A connection that is kept alive would delay the shutdown until its timeout.
      if (longPolls.isShuttingDown) reply.header("connection", "close");
      return state ?? reply.status(204).send(null);
    });
  },
};
