import type { SeasonQuery } from "@chalkline/core/schemas/common";
import type { TeamDirectory } from "@chalkline/core/schemas/teams";

import { api } from "@/slices/api";

export const teamDirectoryApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTeamDirectory: build.query<TeamDirectory, SeasonQuery>({
      query: (params) => ({ url: "/teams", params }),
      providesTags: ["Persisted", "Teams"],
    }),
  }),
});

export const { useGetTeamDirectoryQuery } = teamDirectoryApi;
