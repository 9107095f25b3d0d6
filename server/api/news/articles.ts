import {
  type AdminArticle,
  type ArticleEdit,
  type ArticleForm,
  isSameArticleForm,
  type NewArticle,
} from "@chalkline/core/schemas/news";

import type { DataContext } from "../../platform/context";
import type { Database } from "../../platform/database/schema";
import { runTransaction } from "../../platform/database/transaction";
import { assertVersion } from "../../platform/http/editConflicts";
import { assertImageExists } from "./images";
import { getAdminArticle } from "./queries";

function buildColumns(form: ArticleForm, now: Date, firstPublishedAt: string | null) {
  const updatedAt = now.toISOString();
  const publishedAt = firstPublishedAt ?? (form.status === "published" ? updatedAt : null);
  return { ...form, publishedAt, updatedAt };
}

function lockArticle(database: Database, id: string) {
  return database
    .selectFrom("articles")
    .selectAll()
    .where("id", "=", id)
    .forUpdate()
    .executeTakeFirst();
}

/** If an article already has `idempotencyKey`, returns that article unchanged. */
export function createArticle(
  context: DataContext,
  { idempotencyKey, ...form }: NewArticle,
): Promise<AdminArticle> {
  return runTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    if (form.heroImageId) await assertImageExists(database, form.heroImageId);
    const { id } = await database
      .insertInto("articles")
      .values({ ...buildColumns(form, now, null), idempotencyKey })
      .onConflict((conflict) =>
        conflict.column("idempotencyKey").doUpdateSet({ idempotencyKey: idempotencyKey ?? null }),
      )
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
    const stored = await lockArticle(database, id);
    const isRepeatedRequest = stored?.version === version + 1 && isSameArticleForm(stored, form);
    if (isRepeatedRequest) return getAdminArticle(database, id);

    assertVersion("article", stored, version);
    if (form.heroImageId) await assertImageExists(database, form.heroImageId);
    await database
      .updateTable("articles")
      .set({ ...buildColumns(form, now, stored.publishedAt), version: version + 1 })
      .where("id", "=", id)
      .execute();
    transaction.publish("news");
    return getAdminArticle(database, id);
  });
}

export function deleteArticle(context: DataContext, id: string, version: number): Promise<void> {
  return runTransaction(context, async (transaction) => {
    assertVersion("article", await lockArticle(transaction.database, id), version);
    await transaction.database.deleteFrom("articles").where("id", "=", id).execute();
    transaction.publish("news");
  });
}
