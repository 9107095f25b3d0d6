import type {
  AdminRecap,
  AdminRecapFilters,
  AdminRecapList,
  RecapEdit,
} from "@chalkline/core/schemas/recaps";

import { api } from "@/slices/api";
import { OFFSET_PAGINATION } from "@/slices/pagination";

function buildRecapUrl(gameId: string): string {
  return `/admin/recaps/${encodeURIComponent(gameId)}`;
}

export const adminRecapsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listAdminRecaps: build.infiniteQuery<AdminRecapList, AdminRecapFilters, number>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: "/admin/recaps",
        params: { ...queryArg, offset: pageParam },
      }),
      providesTags: ["Games"],
    }),
    getAdminRecap: build.query<{ recap: AdminRecap }, string>({
      query: (gameId) => ({ url: buildRecapUrl(gameId) }),
      providesTags: ["Games"],
    }),
    saveRecap: build.mutation<{ recap: AdminRecap }, RecapEdit & { gameId: string }>({
      query: ({ gameId, ...data }) => ({ url: buildRecapUrl(gameId), method: "PUT", data }),
      invalidatesTags: ["Games"],
    }),
    restoreRecap: build.mutation<{ recap: AdminRecap }, Pick<AdminRecap, "gameId" | "version">>({
      query: ({ gameId, version }) => ({
        url: `${buildRecapUrl(gameId)}/restore`,
        method: "POST",
        data: { version },
      }),
      invalidatesTags: ["Games"],
    }),
  }),
});

export const {
  useListAdminRecapsInfiniteQuery,
  useGetAdminRecapQuery,
  useSaveRecapMutation,
  useRestoreRecapMutation,
} = adminRecapsApi;
