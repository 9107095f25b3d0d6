import { unescape } from "node:querystring";

import type { FastifyRequest } from "fastify";
import { z } from "zod";

import { idParamsSchema, timestampSchema } from "@chalkline/core/schemas/common";
import { gameDetailSchema } from "@chalkline/core/schemas/gameDetail";

import type { ResponseSource } from "../../platform/cache/cacheEntry";
import { sendCachedResponse, writeVariant } from "../../platform/cache/responseCache";
import type { ServerContext } from "../../platform/context";
import { createNotFoundError } from "../../platform/http/errors";
import type { Routes } from "../../platform/http/routes";
import { GamePolls } from "./gamePolls";

const POLL_URL = /^(\/games\/(\w+))\?after=([^&]+)$/;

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
  const gamePolls = new GamePolls(changes);
  routes.addHook("preClose", (done) => {
    gamePolls.shutDown();
    done();
  });

  function buildSource(gameId: string): ResponseSource {
    async function load() {
      const body = await context.encodeGame(gameId, database);
      if (!body) throw createNotFoundError("game");
      return body;
    }
    return { topics: [`game:${gameId}`, "verifications"], load };
  }

  // Thousands of fans poll after each pitch, and routing would cost more than their responses.
  routes.addRawHandler((request, output, next) => {
    const [, path = "", gameId, encodedAfter = ""] = POLL_URL.exec(request.url ?? "") ?? [];
    if (request.method !== "GET" || !gameId || !cache.hasResponse(path)) return next();
    const { data: after } = timestampSchema.safeParse(unescape(encodedAfter));
    if (!after) return next();

    gamePolls
      .waitForResponse(output, {
        gameId,
        clientAddress: routes.readClientAddress(request),
        afterMs: Date.parse(after),
        loadResponse: () => cache.getKnownResponse(path, buildSource(gameId)),
      })
      .then((response) => response.selectVariant(request.headers))
      // After a failure, the route repeats the poll and sends its error or its redirect.
      .then((variant) => writeVariant(output, variant), next);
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
    const loadResponse = () => cache.getResponse(request, buildSource(gameId));
    if (after === undefined) return sendCachedResponse(reply, await loadResponse());

    const poll = { gameId, clientAddress: request.ip, afterMs: Date.parse(after), loadResponse };
    return sendCachedResponse(reply, await gamePolls.waitForResponse(reply.raw, poll));
  });
}
