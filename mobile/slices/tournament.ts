import type { SeasonQuery } from "@chalkline/core/schemas/common";
import type {
  ConferenceTournament,
  ConferenceTournamentQuery,
  TeamPostseason,
  Tournament,
  TournamentSummary,
} from "@chalkline/core/schemas/tournament";

import { api } from "@/slices/api";

const providesTags = ["Persisted", "Bracket"] as const;

const tournamentApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTournament: build.query<Tournament, SeasonQuery>({
      query: (params) => ({ url: "/tournament", params }),
      providesTags,
    }),
    getTournamentSummary: build.query<TournamentSummary, SeasonQuery>({
      query: (params) => ({ url: "/tournament/summary", params }),
      providesTags,
    }),
    getConferenceTournament: build.query<ConferenceTournament, ConferenceTournamentQuery>({
      query: (params) => ({ url: "/conference-tournament", params }),
      providesTags,
    }),
    getTeamPostseason: build.query<TeamPostseason, { teamId: string; season?: number }>({
      query: ({ teamId, ...params }) => ({
        url: `/teams/${encodeURIComponent(teamId)}/postseason`,
        params,
      }),
      providesTags,
    }),
  }),
});

export const {
  useGetConferenceTournamentQuery,
  useGetTeamPostseasonQuery,
  useGetTournamentQuery,
  useGetTournamentSummaryQuery,
} = tournamentApi;
