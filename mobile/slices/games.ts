import { getLocalDate } from "@chalkline/core/format/dates";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import type { Game, GameDates, Scoreboard, ScoreboardQuery } from "@chalkline/core/schemas/games";
import { findDoubleheaderIds } from "@chalkline/core/games/scoreboard";
import type { Sport } from "@chalkline/core/games/sports";
import { createSelector, current, lruMemoize } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import { shallowEqual } from "react-redux";

import type { RootState } from "@/app/store";
import { api } from "@/slices/api";

export function isNewerGame(game: Game, other: Game): boolean {
  return Date.parse(game.updatedAt) > Date.parse(other.updatedAt);
}

/** Drops older updates. An unchanged game keeps its identity, so its card does not render again. */
function mergeScoreboard(held: Scoreboard, received: Scoreboard): Scoreboard {
  const heldGames = new Map(current(held).games.map((game) => [game.id, game]));
  const games = received.games.map((game) => {
    const heldGame = heldGames.get(game.id);
    return heldGame && isNewerGame(heldGame, game)
      ? heldGame
      : copyWithStructuralSharing(heldGame, game);
  });
  return { games };
}

function mergeGameDetail(held: GameDetail, received: GameDetail): GameDetail {
  return isNewerGame(held.game, received.game)
    ? held
    : copyWithStructuralSharing(current(held), received);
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

function selectGameResponses(state: RootState): (Scoreboard | GameDetail | undefined)[] {
  const { endpoints, util } = gamesApi;
  return [
    ...util
      .selectCachedArgsForQuery(state, "getScoreboard")
      .map((query) => endpoints.getScoreboard.select(query)(state).data),
    ...util
      .selectCachedArgsForQuery(state, "getGame")
      .map((gameId) => endpoints.getGame.select(gameId)(state).data),
  ];
}

/** The newest copy of each game in any cached scoreboard or game detail, by id. */
export const selectLatestGames = createSelector(
  [selectGameResponses],
  (responses): ReadonlyMap<string, Game> => {
    const latestGames = new Map<string, Game>();
    for (const response of responses) {
      if (!response) continue;
      for (const game of "games" in response ? response.games : [response.game]) {
        const latestGame = latestGames.get(game.id);
        if (!latestGame || isNewerGame(game, latestGame)) latestGames.set(game.id, game);
      }
    }
    return latestGames;
  },
  { memoize: lruMemoize, memoizeOptions: { equalityCheck: shallowEqual } },
);

/** `game`, or a newer copy of it from another response. */
export function selectLatestGame(state: RootState, game: Game): Game {
  const latestGame = selectLatestGames(state).get(game.id);
  return latestGame && isNewerGame(latestGame, game) ? latestGame : game;
}

export const selectIsDoubleheader = createSelector(
  [(state: RootState) => selectLatestGames(state), (_state: RootState, game: Game) => game],
  (latestGames, { id, date }) =>
    findDoubleheaderIds([...latestGames.values()].filter((game) => game.date === date)).has(id),
);
