import type { Article, ArticleList } from "@chalkline/core/schemas/news";

import { api } from "@/slices/api";
import { OFFSET_PAGINATION } from "@/slices/pagination";

export const { useListArticlesInfiniteQuery, useGetArticleQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listArticles: build.infiniteQuery<ArticleList, void, number>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      query: ({ pageParam }) => ({ url: "/news", params: { offset: pageParam } }),
      providesTags: ["Persisted", "News"],
    }),
    getArticle: build.query<{ article: Article }, string>({
      query: (id) => ({ url: `/news/${encodeURIComponent(id)}` }),
      providesTags: ["Persisted", "News"],
    }),
  }),
});
