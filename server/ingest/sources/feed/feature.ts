import type { FastifyRequest } from "fastify";
import { z } from "zod";

import { MINUTE_MS } from "@chalkline/core/format/durations";
import { sportSchema, timestampSchema } from "@chalkline/core/schemas/common";
import { feedResponseSchema } from "@chalkline/core/schemas/feed";

import type { ServerContext } from "../../../platform/context";
import { replaceId } from "../../../platform/database/replaceId";
import type { Feature } from "../../../platform/feature";
import { createCloseSignal } from "../../../platform/http/closeSignal";
import { HttpError } from "../../../platform/http/errors";
import type { Routes } from "../../../platform/http/routes";
import { authenticateSender } from "./authenticateSender";
import { registerFeedCommands } from "./commands";
import { PostQueueCapacity } from "./postQueueCapacity";
import { PostQueueIntake, type Sender } from "./postQueueIntake";
import { recordSourceError } from "../health/sourceHealth";
import { feedBodySchema } from "../jsonFeed/parseJsonFeed";
import { acceptXmlBodies, MAX_XML_BYTES } from "../pressBox/xmlBodies";

const MAX_JSON_BYTES = 8 * 1024 * 1024;
/** The largest posts can take longer to store than the inactivity timeout of other requests. */
const JSON_POST_TIMEOUT_MS = 5 * MINUTE_MS;
const SENDER_DECORATOR = "feedSender";

/** Feeds have a rate limit of their own, which fans who share a press box's address cannot use up. */
const config = { hasPriority: true, rateLimit: { max: 30_000, timeWindow: "1 minute" } };

function getSender(request: FastifyRequest): Sender {
  return request.getDecorator<Sender>(SENDER_DECORATOR);
}

/** Checks the feed key before the body is read, and records unreadable bodies for Feed health. */
function registerFeedHooks(routes: Routes, context: ServerContext): void {
  routes.decorateRequest(SENDER_DECORATOR, null);
  routes.addHook("onRequest", async (request, reply) => {
    const source = await authenticateSender(context.database, request);
    request.setDecorator<Sender>(SENDER_DECORATOR, { source, signal: createCloseSignal(reply) });
  });
  routes.addHook("onError", async (request, _reply, error) => {
    const source = request.getDecorator<Sender | null>(SENDER_DECORATOR)?.source;
    const isClientError = error.statusCode !== undefined && error.statusCode < 500;
    if (source && isClientError) await recordSourceError(context, source, error.message);
  });
}

/** Rejects a post that exceeds the queue's capacity: before its body is read, unless it is chunked. */
function limitPendingPosts(routes: Routes): void {
  const capacity = new PostQueueCapacity();
  function reserveBytes(request: FastifyRequest, byteCount: number): void {
    const { source, signal } = getSender(request);
    // A body over the limit gets its 413 later.
    capacity.reserveBytes(source.name, Math.min(byteCount, request.routeOptions.bodyLimit), signal);
  }
  routes.addHook("onRequest", (request, _reply, done) => {
    const declaredLength = request.headers["content-length"];
    if (declaredLength) reserveBytes(request, Number(declaredLength));
    done();
  });
  routes.addHook<{ Body?: string | Buffer }>("preHandler", (request, _reply, done) => {
    const { headers, body = "" } = request;
    if (!headers["content-length"]) reserveBytes(request, body.length);
    done();
  });
}

/** Makes the routes of this scope receive a JSON body as bytes, which `parseJsonFeed` reads. */
function acceptRawJsonBodies(routes: Routes): void {
  routes.removeContentTypeParser("application/json");
  routes.addContentTypeParser("application/json", { parseAs: "buffer" }, (_request, body, done) =>
    done(null, body),
  );
}

export const feedFeature: Feature = {
  registerCommands: registerFeedCommands,
  eventHandlers: {
    teamMerged: ({ database }, mapping) => replaceId(database, "feedKeys", "teamId", mapping),
  },

  registerRoutes(routes, context) {
    registerFeedHooks(routes, context);
    limitPendingPosts(routes);
    acceptRawJsonBodies(routes);
    acceptXmlBodies(routes);
    const intake = new PostQueueIntake(context);

    routes.post(
      "/feed/games",
      {
        config,
        bodyLimit: MAX_JSON_BYTES,
        // The body's schema only documents it here.
        validatorCompiler: () => () => true,
        schema: {
          summary: "Post snapshots of games",
          tags: ["Feed"],
          body: feedBodySchema,
          response: { 200: feedResponseSchema },
        },
      },
      async (request) => {
        if (!Buffer.isBuffer(request.body)) {
          throw new HttpError(400, "invalid_request", "Send the games as application/json.");
        }
        request.socket.setTimeout(JSON_POST_TIMEOUT_MS);
        return { results: await intake.storeJsonPost(getSender(request), request.body) };
      },
    );

    routes.post(
      "/feed/statcrew",
      {
        config,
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
        return { results: await intake.storeFilePost(getSender(request), file) };
      },
    );
  },
};
