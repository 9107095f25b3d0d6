import type {
  LeaderList,
  LeadersQuery,
  LeaderSummary,
  LeaderSummaryQuery,
} from "@chalkline/core/schemas/leaders";
import type { TeamStats } from "@chalkline/core/schemas/teamStats";

import { api } from "@/slices/api";

export const { useGetLeadersQuery, useGetLeaderSummaryQuery, useGetTeamStatsQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getLeaders: build.query<LeaderList, LeadersQuery>({
        query: (params) => ({ url: "/leaders", params }),
        providesTags: ["Persisted", "Players", "Teams"],
      }),
      getLeaderSummary: build.query<LeaderSummary, LeaderSummaryQuery>({
        query: (params) => ({ url: "/leaders/summary", params }),
        providesTags: ["Persisted", "Players", "Teams"],
      }),
      getTeamStats: build.query<TeamStats, { teamId: string; season: number }>({
        query: ({ teamId, season }) => ({
          url: `/teams/${encodeURIComponent(teamId)}/stats`,
          params: { season },
        }),
        providesTags: ["Persisted", "Players", "Teams"],
      }),
    }),
  });
