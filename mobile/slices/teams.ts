import type { GamePreview, TeamDetail } from "@chalkline/core/schemas/teams";

import { api } from "@/slices/api";

export const { useGetTeamQuery, useGetGamePreviewQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getTeam: build.query<TeamDetail, { teamId: string; season?: number }>({
      query: ({ teamId, season }) => ({
        url: `/teams/${encodeURIComponent(teamId)}`,
        params: { season },
      }),
      providesTags: ["Persisted", "Teams", "Games", "Players"],
    }),
    getGamePreview: build.query<GamePreview, string>({
      query: (gameId) => ({ url: `/games/${encodeURIComponent(gameId)}/preview` }),
      providesTags: ["Persisted", "Games"],
    }),
  }),
});
