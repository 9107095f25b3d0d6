import { sql } from "kysely";

import type {
  AdminArticle,
  Article,
  ArticleList,
  ArticleStatus,
} from "@chalkline/core/schemas/news";

import { selectPage } from "../../platform/database/pagination";
import type { Database } from "../../platform/database/schema";
import { createNotFoundError } from "../../platform/http/errors";

function selectSummaries(database: Database) {
  return database
    .selectFrom("articles")
    .select(["id", "title", "summary", "status", "publishedAt", "updatedAt"])
    .select(sql<string | null>`'/news/images/' || hero_image_id`.as("heroUrl"));
}

/** Lists published articles by publication, and any other selection by last change. */
export async function listArticles(
  database: Database,
  status: ArticleStatus | undefined,
  offset: number,
): Promise<ArticleList> {
  let query = selectSummaries(database)
    .orderBy(status === "published" ? "publishedAt" : "updatedAt", "desc")
    .orderBy("id", "desc");
  if (status) query = query.where("status", "=", status);
  const { rows, nextOffset } = await selectPage(query, offset);
  return { articles: rows, nextOffset };
}

export function getPublishedArticle(database: Database, id: string): Promise<Article> {
  return selectSummaries(database)
    .select("body")
    .where("id", "=", id)
    .where("status", "=", "published")
    .executeTakeFirstOrThrow(() => createNotFoundError("article"));
}

export function getAdminArticle(database: Database, id: string): Promise<AdminArticle> {
  return selectSummaries(database)
    .select(["body", "heroImageId", "version"])
    .where("id", "=", id)
    .executeTakeFirstOrThrow(() => createNotFoundError("article"));
}
