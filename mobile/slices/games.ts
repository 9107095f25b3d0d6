import type {
  GameDates,
  GameDetail,
  Scoreboard,
  ScoreboardQuery,
} from "@chalkline/core/schemas/games";
import type { Sport } from "@chalkline/core/sports";

import { api } from "@/slices/api";

export const gamesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getScoreboard: build.query<Scoreboard, ScoreboardQuery>({
      query: (params) => ({ url: "/games", params }),
      providesTags: ["Persisted", "Games"],
    }),
    getGame: build.query<GameDetail, string>({
      query: (gameId) => ({ url: `/games/${encodeURIComponent(gameId)}` }),
      providesTags: ["Persisted", "Games"],
    }),
    getGameDates: build.query<GameDates, Sport>({
      query: (sport) => ({ url: "/games/dates", params: { sport } }),
      providesTags: ["Persisted", "Games"],
    }),
  }),
});

export const { useGetScoreboardQuery, useGetGameQuery, useGetGameDatesQuery } = gamesApi;
