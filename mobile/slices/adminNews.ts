import type {
  AdminArticle,
  ArticleEdit,
  ArticleList,
  ArticleStatus,
  NewArticle,
} from "@chalkline/core/schemas/news";

import { api } from "@/slices/api";
import { OFFSET_PAGINATION } from "@/slices/pagination";

const UPLOAD_TIMEOUT_MS = 60_000;
const IMAGE_RETENTION_SECONDS = 60;

function buildArticleUrl(id: string): string {
  return `/admin/news/${encodeURIComponent(id)}`;
}

export const adminNewsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAdminArticles: build.infiniteQuery<ArticleList, { status?: ArticleStatus }, number>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: "/admin/news",
        params: { ...queryArg, offset: pageParam },
      }),
      providesTags: ["News"],
    }),
    getAdminArticle: build.query<{ article: AdminArticle }, string>({
      query: (id) => ({ url: buildArticleUrl(id) }),
      providesTags: ["News"],
    }),
    saveArticle: build.mutation<
      { article: AdminArticle },
      NewArticle & ArticleEdit & { id?: string }
    >({
      query: ({ id, ...data }) =>
        id
          ? { url: buildArticleUrl(id), method: "PUT", data }
          : { url: "/admin/news", method: "POST", data },
      invalidatesTags: ["News"],
    }),
    deleteArticle: build.mutation<null, Pick<AdminArticle, "id" | "version">>({
      query: ({ id, version }) => ({
        url: buildArticleUrl(id),
        method: "DELETE",
        data: { version },
      }),
      invalidatesTags: ["News"],
    }),
    uploadImage: build.mutation<{ imageId: string }, { base64: string }>({
      query: (data) => ({
        url: "/admin/news/images",
        method: "POST",
        data,
        timeout: UPLOAD_TIMEOUT_MS,
      }),
    }),
    getImage: build.query<{ dataUrl: string }, string>({
      query: (id) => ({ url: `/admin/news/images/${id}` }),
      keepUnusedDataFor: IMAGE_RETENTION_SECONDS,
    }),
  }),
});

export const {
  useListAdminArticlesInfiniteQuery,
  useGetAdminArticleQuery,
  useSaveArticleMutation,
  useDeleteArticleMutation,
  useUploadImageMutation,
  useGetImageQuery,
} = adminNewsApi;
