import { findDoubleheaderIds } from "@chalkline/core/games/scoreboard";
import type { Game } from "@chalkline/core/schemas/games";
import { createSelector, lruMemoize, weakMapMemoize } from "@reduxjs/toolkit";
import { shallowEqual } from "react-redux";

import type { RootState } from "@/app/store";

/** No other object in a response has all of these. */
const IDENTIFYING_FIELDS: (keyof Game)[] = [
  "scheduledInnings",
  "bases",
  "homeId",
  "updatedAt",
  "id",
];

function isGame(value: object): value is Game {
  return IDENTIFYING_FIELDS.every((field) => field in value);
}

/** The games at any depth of `value`, so that a new endpoint's games need no registration. */
function findGames(value: unknown): Game[] {
  if (typeof value !== "object" || value === null) return [];
  return isGame(value) ? [value] : Object.values(value).flatMap(findGames);
}

const findGamesInResponse = weakMapMemoize(findGames);

const selectResponses = createSelector([(state: RootState) => state.api.queries], (queries) =>
  Object.values(queries)
    .map((query) => query?.data)
    .filter((response) => findGamesInResponse(response).length > 0),
);

export function isNewerGame(game: Game, other: Game): boolean {
  return game !== other && Date.parse(game.updatedAt) > Date.parse(other.updatedAt);
}

/** The newest copy of each game in any cached response, by id. */
export const selectLatestGames = createSelector(
  [selectResponses],
  (responses): ReadonlyMap<string, Game> => {
    const latestGames = new Map<string, Game>();
    for (const game of responses.flatMap((response) => findGamesInResponse(response))) {
      const latestGame = latestGames.get(game.id);
      if (!latestGame || isNewerGame(game, latestGame)) latestGames.set(game.id, game);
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

/** When a final in any cached response last changed, in milliseconds since the epoch. 0 if none. */
export const selectLastFinalTime = createSelector([selectLatestGames], (latestGames) =>
  [...latestGames.values()]
    .filter((game) => game.status === "final")
    .reduce((lastTime, game) => Math.max(lastTime, Date.parse(game.updatedAt)), 0),
);
