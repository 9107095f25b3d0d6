import { getLocalDate } from "@chalkline/core/format/dates";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import type { GameDates, Scoreboard, ScoreboardQuery } from "@chalkline/core/schemas/games";
import type { Sport } from "@chalkline/core/games/sports";
import { current } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";

import { api } from "@/slices/api";
import { isNewerGame } from "@/slices/latestGames";

/** Drops older updates. An unchanged game keeps its identity, so its card does not render again. */
function mergeScoreboard(cached: Scoreboard, received: Scoreboard): Scoreboard {
  const cachedGames = new Map(current(cached).games.map((game) => [game.id, game]));
  const games = received.games.map((game) => {
    const cachedGame = cachedGames.get(game.id);
    return cachedGame && isNewerGame(cachedGame, game)
      ? cachedGame
      : copyWithStructuralSharing(cachedGame, game);
  });
  return { games };
}

export function mergeGameDetail(cached: GameDetail, received: GameDetail): GameDetail {
  // The ids differ once the requested game has been merged into another.
  return cached.game.id === received.game.id && isNewerGame(cached.game, received.game)
    ? cached
    : copyWithStructuralSharing(current(cached), received);
}

export const gamesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getScoreboard: build.query<Scoreboard, ScoreboardQuery>({
      query: (params) => ({
        url: "/games",
        params: { ...params, overnight: params.date === getLocalDate(Date.now()) },
      }),
      merge: mergeScoreboard,
      providesTags: ["Persisted", "Games"],
    }),
    getGame: build.query<GameDetail, string>({
      query: (gameId) => ({ url: `/games/${encodeURIComponent(gameId)}` }),
      merge: mergeGameDetail,
      providesTags: ["Persisted", "Games"],
    }),
    getGameDates: build.query<GameDates, Sport>({
      query: (sport) => ({ url: "/games/dates", params: { sport } }),
      providesTags: ["Persisted", "Games"],
    }),
  }),
});

export const { useGetScoreboardQuery, useGetGameQuery, useGetGameDatesQuery } = gamesApi;
