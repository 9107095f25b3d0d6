import type { ScoreboardQuery } from "@chalkline/core/schemas/games";

import type { AppThunk } from "@/app/store";
import { gamesApi } from "@/slices/games";

const { endpoints, util } = gamesApi;
const REFETCH_OPTIONS = { subscribe: false, forceRefetch: true };

// RTK Query drops a refetch while a request is in flight, although that response may predate the
// change. Both thunks therefore wait for it first. Neither rejects: errors go to the query's state.

export function refetchGame(gameId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(util.getRunningQueryThunk("getGame", gameId));
    await dispatch(endpoints.getGame.initiate(gameId, REFETCH_OPTIONS));
  };
}

export function refetchScoreboard(query: ScoreboardQuery): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(util.getRunningQueryThunk("getScoreboard", query));
    await dispatch(endpoints.getScoreboard.initiate(query, REFETCH_OPTIONS));
  };
}
