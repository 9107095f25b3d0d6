import type { PlayerDetail } from "@chalkline/core/schemas/players";

import { api } from "@/slices/api";

export const { useGetPlayerQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getPlayer: build.query<PlayerDetail, string>({
      query: (playerId) => ({ url: `/players/${encodeURIComponent(playerId)}` }),
      providesTags: ["Persisted", "Players"],
    }),
  }),
});
