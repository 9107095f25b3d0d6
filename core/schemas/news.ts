import { z } from "zod";

import { idSchema } from "./common";
import { bodySchema, headlineSchema, pageSchema, versionedSchema } from "./editorial";
import { idempotencyKeySchema } from "./idempotency";

export const articleStatusSchema = z.enum(["draft", "published"]);
export type ArticleStatus = z.infer<typeof articleStatusSchema>;

const articleSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  summary: z.string().describe("The start of the first paragraph, as plain text."),
  heroUrl: z.string().nullable().describe("A path on this server. A draft's returns 404."),
  status: articleStatusSchema,
  publishedAt: z.string().nullable().describe("When the article was first published."),
  updatedAt: z.string(),
});
export type ArticleSummary = z.infer<typeof articleSummarySchema>;

/** `GET /news` and `GET /admin/news`, newest first. */
export const articleListSchema = pageSchema.extend({ articles: z.array(articleSummarySchema) });
export type ArticleList = z.infer<typeof articleListSchema>;

export const articleSchema = articleSummarySchema.extend({
  body: z
    .string()
    .describe("Markdown paragraphs, headings, lists, quotes, emphasis and http(s) links."),
});
export type Article = z.infer<typeof articleSchema>;

export const adminArticleSchema = articleSchema.extend({
  heroImageId: z.string().nullable(),
  version: z.int(),
});
export type AdminArticle = z.infer<typeof adminArticleSchema>;

export const articleFormSchema = z
  .object({
    title: headlineSchema,
    body: bodySchema,
    heroImageId: idSchema.nullable(),
    status: articleStatusSchema,
  })
  .refine(({ status, body }) => status === "draft" || body !== "", {
    path: ["body"],
    error: "Write the story before publishing it.",
  });
export type ArticleForm = z.infer<typeof articleFormSchema>;

export function isSameArticleForm(a: ArticleForm, b: ArticleForm): boolean {
  return articleFormSchema.keyof().options.every((field) => a[field] === b[field]);
}

export const newArticleSchema = articleFormSchema.safeExtend({
  idempotencyKey: idempotencyKeySchema,
});
export type NewArticle = z.infer<typeof newArticleSchema>;

export const articleEditSchema = articleFormSchema.safeExtend(versionedSchema.shape);
export type ArticleEdit = z.infer<typeof articleEditSchema>;

export const MAX_IMAGE_BASE64_LENGTH = Math.ceil((10 * 1024 * 1024) / 3) * 4;

export const imageUploadSchema = z.object({
  base64: z
    .string()
    .max(MAX_IMAGE_BASE64_LENGTH, "Choose a picture of 10 MB or less.")
    .describe("A JPEG, PNG or WebP file."),
});
