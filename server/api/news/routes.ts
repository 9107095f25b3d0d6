import { z } from "zod";

import { idParamsSchema } from "@chalkline/core/schemas/common";
import { pageQuerySchema } from "@chalkline/core/schemas/editorial";
import { articleListSchema, articleSchema } from "@chalkline/core/schemas/news";

import type { ServerContext } from "../../platform/context";
import type { Routes } from "../../platform/http/routes";
import { getPublishedImage } from "./images";
import { getPublishedArticle, listArticles } from "./queries";

const tags = ["News"];

const listSchema = {
  summary: "List published articles, newest first",
  tags,
  querystring: pageQuerySchema,
  response: { 200: articleListSchema },
};

const readSchema = {
  summary: "Read a published article",
  tags,
  params: idParamsSchema,
  response: { 200: z.object({ article: articleSchema }) },
};

const imageSchema = { summary: "Read a published article's picture", tags, params: idParamsSchema };

export function registerNewsRoutes(routes: Routes, { database, cache }: ServerContext): void {
  routes.get("/news", { schema: listSchema }, ({ query }, reply) =>
    cache.sendResponse(reply, ["news"], () => listArticles(database, "published", query.offset)),
  );

  routes.get("/news/:id", { schema: readSchema }, ({ params }, reply) =>
    cache.sendResponse(reply, ["news"], async () => ({
      article: await getPublishedArticle(database, params.id),
    })),
  );

  routes.get("/news/images/:id", { schema: imageSchema }, async ({ params }, reply) => {
    const { data } = await getPublishedImage(database, params.id);
    return reply.type("image/webp").header("cache-control", "public, max-age=86400").send(data);
  });
}
