import type { FastifyRequest } from "fastify";
import { z } from "zod";

import { idParamsSchema, timestampSchema } from "@chalkline/core/schemas/common";
import { gameDetailSchema } from "@chalkline/core/schemas/gameDetail";

import { sendCachedResponse } from "../../platform/cache/responseCache";
import type { ServerContext } from "../../platform/context";
import type { Routes } from "../../platform/http/routes";
import { loadGameDetail } from "./gameDetail";
import { GamePolls } from "./gamePolls";
import { SeasonLineCache } from "./seasonLineCache";

const schema = {
  summary: "Get a game with its box score, plays and recap",
  tags: ["Games"],
  params: idParamsSchema,
  querystring: z.object({
    after: timestampSchema
      .optional()
      .describe("Delays the response until the game's `updatedAt` is later, for at most 20 s."),
  }),
  response: { 200: gameDetailSchema },
};

export function registerGameDetailRoute(routes: Routes, context: ServerContext): void {
  const { cache, changes, database } = context;
  const seasonLines = new SeasonLineCache(context);
  const gamePolls = new GamePolls(changes);
  routes.addHook("preClose", (done) => {
    gamePolls.shutDown();
    done();
  });

  const config = {
    hasPriority: true,
    uncachedParameters: ["after"],
    // Each fan polls once a pitch, and a stadium's fans share one address and one cached response.
    rateLimit: {
      allowList: ({ url }: FastifyRequest) => cache.hasResponse(url.replace(/\?.*/, "")),
    },
  };

  // Helmet builds its headers anew for each request. Cached JSON carries the one that it needs.
  routes.get("/games/:id", { config, schema, helmet: false }, async (request, reply) => {
    const { id: gameId } = request.params;
    const { after } = request.query;
    const loadResponse = () =>
      cache.getResponse(request, {
        topics: [`game:${gameId}`, "verifications"],
        load: () => loadGameDetail(database, seasonLines, gameId),
        // Most versions of a live game have few readers, so all share the encoding that all accept.
        preferredEncoding: "gzip",
      });
    if (after === undefined) return sendCachedResponse(reply, await loadResponse());

    const afterMs = Date.parse(after);
    const response = await gamePolls.waitForResponse(reply, { gameId, afterMs, loadResponse });
    // A connection that is kept alive would delay the shutdown until its timeout.
    if (gamePolls.isShuttingDown) reply.header("connection", "close");
    return sendCachedResponse(reply, response);
  });
}
