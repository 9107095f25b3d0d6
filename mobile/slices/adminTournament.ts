import type { Bracket, BracketField } from "@chalkline/core/schemas/bracket";
import type {
  AdminTournament,
  SiteKey,
  SiteUpdate,
  StatedField,
  TournamentKey,
} from "@chalkline/core/schemas/tournament";

import { api } from "@/slices/api";

const TAGS = ["Bracket"] as const;

const adminTournamentApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAdminTournament: build.query<AdminTournament, TournamentKey>({
      query: (params) => ({ url: "/admin/tournament", params }),
      providesTags: TAGS,
    }),
    saveOpeners: build.mutation<Bracket, BracketField>({
      query: (data) => ({ url: "/admin/bracket", method: "PUT", data }),
      invalidatesTags: TAGS,
    }),
    deleteOpeners: build.mutation<StatedField, TournamentKey>({
      query: (params) => ({ url: "/admin/bracket", method: "DELETE", params }),
      invalidatesTags: TAGS,
    }),
    saveSite: build.mutation<StatedField, SiteUpdate>({
      query: (data) => ({ url: "/admin/tournament/sites", method: "PUT", data }),
      invalidatesTags: TAGS,
    }),
    deleteSite: build.mutation<StatedField, SiteKey>({
      query: (params) => ({ url: "/admin/tournament/sites", method: "DELETE", params }),
      invalidatesTags: TAGS,
    }),
  }),
});

export const {
  useDeleteOpenersMutation,
  useDeleteSiteMutation,
  useGetAdminTournamentQuery,
  useSaveOpenersMutation,
  useSaveSiteMutation,
} = adminTournamentApi;
