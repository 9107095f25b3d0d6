import type { Resume, RpiList, RpiQuery } from "@chalkline/core/schemas/rpi";

import { api } from "@/slices/api";

export const { useGetRpiQuery, useGetResumeQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    // One response holds every conference, so that the filter works offline.
    getRpi: build.query<RpiList, RpiQuery>({
      query: (params) => ({ url: "/rpi", params }),
      providesTags: ["Persisted", "Rankings"],
    }),
    getResume: build.query<Resume, { teamId: string; season?: number }>({
      query: ({ teamId, season }) => ({
        url: `/teams/${encodeURIComponent(teamId)}/resume`,
        params: { season },
      }),
      providesTags: ["Persisted", "Rankings", "Games"],
    }),
  }),
});
