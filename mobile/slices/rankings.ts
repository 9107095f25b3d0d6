import type { RankingList, RankingsQuery } from "@chalkline/core/schemas/rankings";

import { api } from "@/slices/api";

export const rankingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getRankings: build.query<RankingList, RankingsQuery>({
      query: (params) => ({ url: "/rankings", params }),
      providesTags: ["Persisted", "Rankings"],
    }),
  }),
});

export const { useGetRankingsQuery } = rankingsApi;
