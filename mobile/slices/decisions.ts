import type { DateDecisions } from "@chalkline/core/schemas/decisions";
import type { ScoreboardQuery } from "@chalkline/core/schemas/games";

import { api } from "@/slices/api";

/** A new `revision` refetches the cache entry of its sport and date. */
type DecisionsQuery = ScoreboardQuery & { revision: number };

export const { useGetDecisionsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getDecisions: build.query<DateDecisions, DecisionsQuery>({
      query: ({ sport, date }) => ({ url: "/games/decisions", params: { sport, date } }),
      serializeQueryArgs: ({ queryArgs: { sport, date } }) => ({ sport, date }),
      forceRefetch: ({ currentArg, previousArg }) => currentArg?.revision !== previousArg?.revision,
      providesTags: ["Persisted", "Games"],
    }),
  }),
});
