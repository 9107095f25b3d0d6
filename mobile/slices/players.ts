import type { PlayerDetail } from "@chalkline/core/schemas/players";
import type { PlayerStats } from "@chalkline/core/schemas/playerStats";

import { api } from "@/slices/api";

export const { useGetPlayerQuery, useGetPlayerStatsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getPlayer: build.query<PlayerDetail, string>({
      query: (playerId) => ({ url: `/players/${encodeURIComponent(playerId)}` }),
      providesTags: ["Persisted", "Players"],
    }),
    getPlayerStats: build.query<PlayerStats, { playerId: string; season: number }>({
      query: ({ playerId, season }) => ({
        url: `/players/${encodeURIComponent(playerId)}/stats`,
        params: { season },
      }),
      providesTags: ["Persisted", "Players"],
    }),
  }),
});
