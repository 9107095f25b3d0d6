import type { SeasonQuery } from "@chalkline/core/schemas/common";
import type {
  ConferenceWeek,
  ConferenceWeekQuery,
  HeadToHeadList,
  StandingList,
} from "@chalkline/core/schemas/standings";

import { api } from "@/slices/api";

export const standingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    // One response holds every conference, so that the picker works offline.
    getStandings: build.query<StandingList, SeasonQuery>({
      query: (params) => ({ url: "/standings", params }),
      providesTags: ["Persisted", "Standings"],
    }),
    getConferenceWeek: build.query<ConferenceWeek, ConferenceWeekQuery>({
      query: (params) => ({ url: "/standings/series", params }),
      providesTags: ["Persisted", "Standings", "Games"],
    }),
    getHeadToHead: build.query<HeadToHeadList, { teamId: string; season: number }>({
      query: ({ teamId, season }) => ({
        url: `/teams/${encodeURIComponent(teamId)}/head-to-head`,
        params: { season },
      }),
      providesTags: ["Persisted", "Standings"],
    }),
  }),
});

export const { useGetStandingsQuery, useGetConferenceWeekQuery, useGetHeadToHeadQuery } =
  standingsApi;
