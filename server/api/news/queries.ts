import { omit } from "es-toolkit";
import { sql } from "kysely";

import { summarizeArticleBody } from "@chalkline/core/format/articleBody";
import type {
  AdminArticle,
  Article,
  ArticleList,
  ArticleStatus,
} from "@chalkline/core/schemas/news";

import { selectPage } from "../../platform/database/pagination";
import type { Database } from "../../platform/database/schema";
import { createNotFoundError } from "../../platform/http/errors";

function selectArticles(database: Database) {
  return database
    .selectFrom("articles")
    .select(["id", "title", "body", "status", "publishedAt", "updatedAt"])
    .select(sql<string | null>`'/news/images/' || hero_image_id`.as("heroUrl"));
}

function addSummary<Row extends { body: string }>(row: Row) {
  return { ...row, summary: summarizeArticleBody(row.body) };
}

/** Lists published articles by publication, and any other selection by last change. */
export async function listArticles(
  database: Database,
  status: ArticleStatus | undefined,
  offset: number,
): Promise<ArticleList> {
  let query = selectArticles(database)
    .orderBy(status === "published" ? "publishedAt" : "updatedAt", "desc")
    .orderBy("id", "desc");
  if (status) query = query.where("status", "=", status);
  const { rows, nextOffset } = await selectPage(query, offset);
  return { articles: rows.map((row) => omit(addSummary(row), ["body"])), nextOffset };
}

export async function getPublishedArticle(database: Database, id: string): Promise<Article> {
  const row = await selectArticles(database)
    .where("id", "=", id)
    .where("status", "=", "published")
    .executeTakeFirstOrThrow(() => createNotFoundError("article"));
  return addSummary(row);
}

export async function getAdminArticle(database: Database, id: string): Promise<AdminArticle> {
  const row = await selectArticles(database)
    .select(["heroImageId", "version"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => createNotFoundError("article"));
  return addSummary(row);
}
