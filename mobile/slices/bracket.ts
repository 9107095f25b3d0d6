import type { Bracket, BracketField } from "@chalkline/core/schemas/bracket";
import type { SeasonQuery } from "@chalkline/core/schemas/common";

import { api } from "@/slices/api";

const bracketApi = api.injectEndpoints({
  endpoints: (build) => ({
    getBracket: build.query<Bracket, SeasonQuery>({
      query: (params) => ({ url: "/bracket", params }),
      providesTags: ["Persisted", "Bracket"],
    }),
    saveBracketField: build.mutation<Bracket, BracketField>({
      query: (data) => ({ url: "/admin/bracket", method: "PUT", data }),
      invalidatesTags: ["Bracket"],
    }),
  }),
});

export const { useGetBracketQuery, useSaveBracketFieldMutation } = bracketApi;
