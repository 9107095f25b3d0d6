import { z } from "zod";

import { idParamsSchema } from "@chalkline/core/schemas/common";
import { pageQuerySchema, versionedSchema } from "@chalkline/core/schemas/editorial";
import {
  adminArticleSchema,
  articleEditSchema,
  articleListSchema,
  articleStatusSchema,
  imageUploadSchema,
  MAX_IMAGE_BASE64_LENGTH,
  newArticleSchema,
} from "@chalkline/core/schemas/news";

import type { ServerContext } from "../../platform/context";
import type { Routes } from "../../platform/http/routes";
import { createArticle, deleteArticle, updateArticle } from "./articles";
import { getImage, storeImage } from "./images";
import { getAdminArticle, listArticles } from "./queries";

const tags = ["Admin"];
const params = idParamsSchema;
const response = { 200: z.object({ article: adminArticleSchema }) };

const SCHEMAS = {
  list: {
    summary: "List drafts and published articles",
    tags,
    querystring: pageQuerySchema.extend({ status: articleStatusSchema.optional() }),
    response: { 200: articleListSchema },
  },
  create: { summary: "Create an article", tags, body: newArticleSchema, response },
  read: { summary: "Read an article for editing", tags, params, response },
  update: {
    summary: "Save, publish or unpublish an article",
    tags,
    params,
    body: articleEditSchema,
    response,
  },
  delete: { summary: "Delete an article", tags, params, body: versionedSchema },
  uploadImage: {
    summary: "Upload a hero picture",
    tags,
    body: imageUploadSchema,
    response: { 200: z.object({ imageId: z.string() }) },
  },
  readImage: {
    summary: "Read any uploaded picture, for the editor's preview",
    tags,
    params,
    response: { 200: z.object({ dataUrl: z.string() }) },
  },
};

export function registerNewsAdminRoutes(routes: Routes, context: ServerContext): void {
  const { database } = context;

  routes.get("/news", { schema: SCHEMAS.list }, ({ query }) =>
    listArticles(database, query.status, query.offset),
  );

  routes.post("/news", { schema: SCHEMAS.create }, async (request) => ({
    article: await createArticle(context, request.body),
  }));

  routes.get("/news/:id", { schema: SCHEMAS.read }, async (request) => ({
    article: await getAdminArticle(database, request.params.id),
  }));

  routes.put("/news/:id", { schema: SCHEMAS.update }, async (request) => ({
    article: await updateArticle(context, request.params.id, request.body),
  }));

  routes.delete("/news/:id", { schema: SCHEMAS.delete }, async (request, reply) => {
    await deleteArticle(context, request.params.id, request.body.version);
    return reply.status(204).send();
  });

  routes.post(
    "/news/images",
    { schema: SCHEMAS.uploadImage, bodyLimit: MAX_IMAGE_BASE64_LENGTH + 1024 },
    async ({ body }) => ({
      imageId: await storeImage(context, Buffer.from(body.base64, "base64")),
    }),
  );

  routes.get("/news/images/:id", { schema: SCHEMAS.readImage }, async (request) => {
    const { data } = await getImage(database, request.params.id);
    return { dataUrl: `data:image/webp;base64,${data.toString("base64")}` };
  });
}
