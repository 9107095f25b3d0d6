import type { GamePreview } from "@chalkline/core/schemas/preview";

import { api } from "@/slices/api";

export const { useGetPreviewQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getPreview: build.query<GamePreview, string>({
      query: (gameId) => ({ url: `/games/${encodeURIComponent(gameId)}/preview` }),
      providesTags: ["Persisted", "Games"],
    }),
  }),
});
