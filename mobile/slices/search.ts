import type { SearchQuery, SearchResults } from "@chalkline/core/schemas/search";

import { api } from "@/slices/api";

export const { useGetSearchResultsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getSearchResults: build.query<SearchResults, SearchQuery>({
      query: (params) => ({ url: "/search", params }),
      providesTags: ["Teams", "Players"],
      keepUnusedDataFor: 60,
    }),
  }),
});
