import type { Article, ArticleList } from "@chalkline/core/schemas/news";

import type { AppThunk } from "@/app/store";
import { api } from "@/slices/api";
import { OFFSET_PAGINATION } from "@/slices/pagination";
import { isApiError } from "@/utils/apiError";

export const newsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listArticles: build.infiniteQuery<ArticleList, void, number>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      query: ({ pageParam }) => ({ url: "/news", params: { offset: pageParam } }),
      providesTags: ["Persisted", "News"],
      async onQueryStarted(_argument, { dispatch, queryFulfilled }) {
        const [result] = await Promise.allSettled([queryFulfilled]);
        if (result.status === "fulfilled")
          dispatch(refetchUnlistedArticles(result.value.data.pages));
      },
    }),
    getArticle: build.query<{ article: Article }, string>({
      query: (id) => ({ url: `/news/${encodeURIComponent(id)}` }),
      providesTags: ["Persisted", "News"],
      async onQueryStarted(id, query) {
        await Promise.allSettled([query.queryFulfilled]);
        const { error } = query.getCacheEntry();
        if (isApiError(error) && error.code === "not_found") {
          query.dispatch(removeListedArticle(id));
        }
      },
    }),
  }),
});

function removeListedArticle(articleId: string): AppThunk {
  return newsApi.util.updateQueryData("listArticles", undefined, ({ pages }) => {
    for (const page of pages) page.articles = page.articles.filter(({ id }) => id !== articleId);
  });
}

/** Whether `pages`, the start of the list, would hold `article` if it were still published. */
function isUnpublished(article: Article, pages: ArticleList[]): boolean {
  const listedArticles = pages.flatMap((page) => page.articles);
  if (listedArticles.some(({ id }) => id === article.id)) return false;
  const isListComplete = pages.at(-1)?.nextOffset === null;
  return isListComplete || (article.publishedAt ?? "") > (listedArticles.at(-1)?.publishedAt ?? "");
}

/** The 404 of each refetch removes the cached article. */
function refetchUnlistedArticles(pages: ArticleList[]): AppThunk {
  return (dispatch, getState) => {
    for (const id of newsApi.util.selectCachedArgsForQuery(getState(), "getArticle")) {
      const { data } = newsApi.endpoints.getArticle.select(id)(getState());
      if (!data || !isUnpublished(data.article, pages)) continue;
      void dispatch(
        newsApi.endpoints.getArticle.initiate(id, { subscribe: false, forceRefetch: true }),
      );
    }
  };
}

export const { useListArticlesInfiniteQuery, useGetArticleQuery } = newsApi;
