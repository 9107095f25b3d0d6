import { summarizeArticleBody } from "@chalkline/core/format/articleBody";
import type { AdminArticle, ArticleEdit, ArticleForm } from "@chalkline/core/schemas/news";

import type { DataContext } from "../../platform/context";
import type { Database } from "../../platform/database/schema";
import { runTransaction } from "../../platform/database/transaction";
import { assertVersion } from "../../platform/http/editConflicts";
import { assertImageExists } from "./images";
import { getAdminArticle } from "./queries";

function buildColumns(form: ArticleForm, now: Date, firstPublishedAt: string | null) {
  const updatedAt = now.toISOString();
  const publishedAt = firstPublishedAt ?? (form.status === "published" ? updatedAt : null);
  return { ...form, summary: summarizeArticleBody(form.body), publishedAt, updatedAt };
}

async function lockArticle(database: Database, id: string, expectedVersion: number) {
  const row = await database
    .selectFrom("articles")
    .select(["version", "publishedAt"])
    .where("id", "=", id)
    .forUpdate()
    .executeTakeFirst();
  assertVersion("article", row, expectedVersion);
  return row;
}

export function createArticle(context: DataContext, form: ArticleForm): Promise<AdminArticle> {
  return runTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    if (form.heroImageId) await assertImageExists(database, form.heroImageId);
    const { id } = await database
      .insertInto("articles")
      .values(buildColumns(form, now, null))
      .returning("id")
      .executeTakeFirstOrThrow();
    transaction.publish("news");
    return getAdminArticle(database, id);
  });
}

export function updateArticle(
  context: DataContext,
  id: string,
  { version, ...form }: ArticleEdit,
): Promise<AdminArticle> {
  return runTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    const { publishedAt } = await lockArticle(database, id, version);
    if (form.heroImageId) await assertImageExists(database, form.heroImageId);
    await database
      .updateTable("articles")
      .set({ ...buildColumns(form, now, publishedAt), version: version + 1 })
      .where("id", "=", id)
      .execute();
    transaction.publish("news");
    return getAdminArticle(database, id);
  });
}

export function deleteArticle(context: DataContext, id: string, version: number): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockArticle(transaction.database, id, version);
    await transaction.database.deleteFrom("articles").where("id", "=", id).execute();
    transaction.publish("news");
  });
}
