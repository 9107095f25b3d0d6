import type { Sport } from "@chalkline/core/games/sports";
import type { AdminGame, NewGame } from "@chalkline/core/schemas/adminGames";
import type { GameCorrection } from "@chalkline/core/schemas/feed";
import type { Scoreboard } from "@chalkline/core/schemas/games";

import { api } from "@/slices/api";
import { DERIVED_TAGS } from "@/slices/corrections";

function getGamePath(gameId: string): string {
  return `/admin/games/${encodeURIComponent(gameId)}`;
}

export const {
  useGetOverriddenGamesQuery,
  useGetVoidedGamesQuery,
  useGetAdminGameQuery,
  useAddGameMutation,
  useCorrectGameMutation,
  useReleaseCorrectionMutation,
  useVoidGameMutation,
  useRestoreGameMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getOverriddenGames: build.query<Scoreboard, Sport>({
      query: (sport) => ({ url: "/admin/corrections", params: { sport } }),
      providesTags: ["Games"],
    }),
    getVoidedGames: build.query<Scoreboard, Sport>({
      query: (sport) => ({ url: "/admin/voided-games", params: { sport } }),
      providesTags: ["Games"],
    }),
    getAdminGame: build.query<AdminGame, string>({
      query: (gameId) => ({ url: getGamePath(gameId) }),
      providesTags: ["Games"],
      // The form must not open on a cached score.
      keepUnusedDataFor: 0,
    }),
    addGame: build.mutation<AdminGame, NewGame>({
      query: (data) => ({ method: "POST", url: "/admin/games", data }),
      invalidatesTags: DERIVED_TAGS,
    }),
    correctGame: build.mutation<AdminGame, { gameId: string; correction: GameCorrection }>({
      query: ({ gameId, correction }) => ({
        method: "PATCH",
        url: `${getGamePath(gameId)}/correction`,
        data: correction,
      }),
      invalidatesTags: DERIVED_TAGS,
    }),
    releaseCorrection: build.mutation<AdminGame, string>({
      query: (gameId) => ({ method: "DELETE", url: `${getGamePath(gameId)}/correction` }),
      invalidatesTags: DERIVED_TAGS,
    }),
    voidGame: build.mutation<AdminGame, string>({
      query: (gameId) => ({ method: "POST", url: `${getGamePath(gameId)}/void` }),
      invalidatesTags: DERIVED_TAGS,
    }),
    restoreGame: build.mutation<AdminGame, string>({
      query: (gameId) => ({ method: "POST", url: `${getGamePath(gameId)}/restore` }),
      invalidatesTags: DERIVED_TAGS,
    }),
  }),
});
