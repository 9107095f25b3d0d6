import type { FastifyRequest } from "fastify";
import { z } from "zod";

import { sportSchema, timestampSchema } from "@chalkline/core/schemas/common";
import { feedResponseSchema, gameSnapshotSchema } from "@chalkline/core/schemas/feed";

import type { ServerContext } from "../../../platform/context";
import { replaceId } from "../../../platform/database/replaceId";
import type { Feature } from "../../../platform/feature";
import type { GameSource } from "../../games/gameChange";
import { parseUpdate, type ParsedUpdate } from "../../games/parseUpdate";
import { readBearerToken } from "../../../platform/http/bearerTokens";
import { HttpError } from "../../../platform/http/errors";
import type { Routes } from "../../../platform/http/routes";
import { registerFeedCommands } from "./commands";
import { findFeedSource } from "./feedKeys";
import { PostQueue } from "./postQueue";
import { recordSourceError } from "../health/sourceHealth";
import { acceptXmlBodies, MAX_XML_BYTES, parseXmlBody } from "../pressBox/xmlBodies";
import { storePosts } from "./storePosts";

const MAX_JSON_BYTES = 8 * 1024 * 1024;
const MAX_GAME_COUNT = 1000;
const SOURCE_DECORATOR = "feedSource";

/** Each game is validated on its own later, so that a bad one does not fail the request. */
const feedBodySchema = z.object({
  games: z
    .array(
      z.unknown().meta(z.toJSONSchema(gameSnapshotSchema, { target: "openapi-3.0", io: "input" })),
    )
    .max(MAX_GAME_COUNT),
});

function getSource(request: FastifyRequest): GameSource {
  return request.getDecorator<GameSource>(SOURCE_DECORATOR);
}

/** Checks the feed key before the body is read, and records unreadable bodies for Feed health. */
function registerFeedHooks(routes: Routes, context: ServerContext): void {
  routes.decorateRequest(SOURCE_DECORATOR, null);
  routes.addHook("onRequest", async (request) => {
    const source = await findFeedSource(context.database, readBearerToken(request));
    if (!source) {
      throw new HttpError(401, "unauthorized", "Send an active feed key as the bearer token.");
    }
    request.setDecorator(SOURCE_DECORATOR, source);
  });
  routes.addHook("onError", async (request, _reply, error) => {
    const source = request.getDecorator<GameSource | null>(SOURCE_DECORATOR);
    const isClientError = error.statusCode !== undefined && error.statusCode < 500;
    if (source && isClientError) await recordSourceError(context, source, error.message);
  });
}

export const feedFeature: Feature = {
  registerCommands: registerFeedCommands,
  eventHandlers: {
    teamMerged: ({ database }, mapping) => replaceId(database, "feedKeys", "teamId", mapping),
  },

  registerRoutes(routes, context) {
    registerFeedHooks(routes, context);
    acceptXmlBodies(routes);
    const postQueue = new PostQueue<ParsedUpdate>((posts) => storePosts(context, posts));

    routes.post(
      "/feed/games",
      {
        bodyLimit: MAX_JSON_BYTES,
        schema: {
          summary: "Post snapshots of games",
          tags: ["Feed"],
          body: feedBodySchema,
          response: { 200: feedResponseSchema },
        },
      },
      async (request) => {
        const updates = request.body.games.map((game) => parseUpdate(game, gameSnapshotSchema));
        return { results: await postQueue.addPost(getSource(request), updates) };
      },
    );

    routes.post(
      "/feed/statcrew",
      {
        bodyLimit: MAX_XML_BYTES,
        schema: {
          summary: "Post one press-box game file",
          tags: ["Feed"],
          consumes: ["application/xml"],
          querystring: z.object({ sport: sportSchema, updatedAt: timestampSchema.optional() }),
          body: z.string({ error: "Send one <bsgame> file as application/xml." }),
          response: { 200: feedResponseSchema },
        },
      },
      async (request) => {
        const file = { ...request.query, xml: request.body, receivedAt: context.clock.now() };
        const update = await parseXmlBody(context, file);
        return { results: await postQueue.addPost(getSource(request), [update]) };
      },
    );
  },
};
