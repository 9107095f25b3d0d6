import {
  type AdminArticle,
  type ArticleForm,
  isSameArticleForm,
} from "@chalkline/core/schemas/news";
import { nanoid } from "@reduxjs/toolkit";

import type { DraftState } from "@/hooks/useDraft";
import { useAppDispatch } from "@/hooks/useStore";
import { adminNewsApi, useSaveArticleMutation } from "@/slices/adminNews";
import { draftChanged } from "@/slices/drafts";

/** Saves `draft` as the article `articleId`, or as a new one. A retry creates no second article. */
export function useArticleSave(draft: DraftState, articleId: string | undefined) {
  const dispatch = useAppDispatch();
  const [sendArticle, saving] = useSaveArticleMutation();

  /** Resolves to the stored article, or to `undefined` if the request failed. */
  async function saveArticle(form: ArticleForm): Promise<AdminArticle | undefined> {
    const { version, idempotencyKey = nanoid() } = draft.values;
    if (!articleId) draft.updateValues({ idempotencyKey });
    const { data } = await sendArticle({ ...form, id: articleId, version, idempotencyKey });
    if (!data) return undefined;

    const { article } = data;
    dispatch(
      adminNewsApi.util.upsertQueryEntries([
        { endpointName: "getAdminArticle", arg: article.id, value: data },
      ]),
    );
    draft.discardChanges();
    if (!isSameArticleForm(article, form)) {
      // An earlier attempt created the article. The edits made since then conflict with it.
      const { title, body, heroImageId } = form;
      const changes = { title, body, heroImageId, version: 0 };
      dispatch(draftChanged({ key: `article:${article.id}`, saved: article, changes }));
    }
    return article;
  }

  return [saveArticle, saving] as const;
}
