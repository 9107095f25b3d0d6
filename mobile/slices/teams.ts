import type { TeamDetail } from "@chalkline/core/schemas/teams";

import { api } from "@/slices/api";

export const { useGetTeamQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getTeam: build.query<TeamDetail, { teamId: string; season?: number }>({
      query: ({ teamId, season }) => ({
        url: `/teams/${encodeURIComponent(teamId)}`,
        params: { season },
      }),
      providesTags: ["Persisted", "Teams", "Games", "Players"],
    }),
  }),
});
