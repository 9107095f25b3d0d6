import type { FastifyReply } from "fastify";
import { z } from "zod";

import { SPORTS } from "@chalkline/core/games/sports";

import { ResponseCache } from "../../platform/cache/responseCache";
import type { Topic } from "../../platform/database/topics";
import type { Feature } from "../../platform/feature";
import { resolveReplyOrigin } from "../../platform/http/webAppOrigin";
import { buildRootSitemap, buildSitemapFile, PLACEHOLDER_ORIGIN } from "./sitemapFiles";

const MAX_FILE_COUNT = 50_000;

const TOPICS: Topic[] = [
  "news",
  ...SPORTS.flatMap((sport): Topic[] => [
    `directory:${sport}`,
    `schedule:${sport}`,
    `stats:${sport}`,
  ]),
];

const rootSchema = {
  summary: "The public pages, or an index of their sitemaps",
  tags: ["Sharing"],
};
const fileSchema = {
  hide: true,
  params: z.object({ fileNumber: z.coerce.number().int().min(1).max(MAX_FILE_COUNT) }),
};

export const sitemapFeature: Feature = {
  registerRoutes(routes, { database, changes }) {
    // The server's own cache would send these entries ahead of the router, as JSON.
    const cache = new ResponseCache(changes);

    async function sendSitemap(reply: FastifyReply, load: () => Promise<Buffer>) {
      const { json: xml } = await cache.getResponse(reply.request, { topics: TOPICS, load });
      const body = xml.toString().replaceAll(PLACEHOLDER_ORIGIN, resolveReplyOrigin(reply));
      return reply.type("application/xml; charset=utf-8").send(body);
    }

    routes.get("/sitemap.xml", { schema: rootSchema }, (_request, reply) =>
      sendSitemap(reply, () => buildRootSitemap(database)),
    );
    routes.get("/sitemap-:fileNumber.xml", { schema: fileSchema }, ({ params }, reply) =>
      sendSitemap(reply, () => buildSitemapFile(database, params.fileNumber)),
    );
    routes.get(
      "/robots.txt",
      { schema: { hide: true } },
      (_request, reply) =>
        `User-agent: *\nDisallow: /app/admin\nSitemap: ${resolveReplyOrigin(reply)}/sitemap.xml\n`,
    );
  },
};
