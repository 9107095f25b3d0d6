import { GAME_POLL_WAIT_MS } from "@chalkline/core/games/polling";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";

import type { AppThunk } from "@/app/store";
import { gamesApi, mergeGameDetail } from "@/slices/games";
import { isNewerGame } from "@/slices/latestGames";
import { gameReceived } from "@/slices/pins";
import { waitForAbort } from "@/utils/waitForAbort";

const REQUEST_TIMEOUT_MS = GAME_POLL_WAIT_MS + 10_000;
const FIRST_RETRY_INTERVAL_MS = 1000;

/** The least time between the starts of two polls that bring nothing new. The jitter spreads a crowd. */
function getRetryIntervalMs(missCount: number): number {
  const limitMs = Math.min(FIRST_RETRY_INTERVAL_MS * 2 ** missCount, GAME_POLL_WAIT_MS);
  return limitMs * (0.5 + Math.random() / 2);
}

/** Waits for a copy of the game that is newer than the cached one, and resolves to whether one came. */
function pollGame(gameId: string, signal: AbortSignal): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { httpClient }) => {
    const game = gamesApi.endpoints.getGame.select(gameId)(getState()).data?.game;
    if (!game) return false;

    // Not an API endpoint: RTK Query delays every invalidation while one of its requests is pending.
    const { data: detail } = await httpClient.get<GameDetail>(
      `/games/${encodeURIComponent(game.id)}`,
      {
        params: { after: game.updatedAt },
        timeout: REQUEST_TIMEOUT_MS,
        signal,
      },
    );
    dispatch(
      gamesApi.util.updateQueryData("getGame", gameId, (cached) => mergeGameDetail(cached, detail)),
    );
    const hasChanged = isNewerGame(detail.game, game);
    if (hasChanged) dispatch(gameReceived({ game: detail.game, fetchedAt: Date.now() }));
    return hasChanged;
  };
}

/** Polls until `signal` aborts. It shows no failure, because the 20 s refresh beneath it does. */
export function runGameLongPoll(gameId: string, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch) => {
    let missCount = 0;
    while (!signal.aborted) {
      const startTime = Date.now();
      const hasChanged = await dispatch(pollGame(gameId, signal)).catch(() => false);
      const remainingMs = getRetryIntervalMs(missCount) - (Date.now() - startTime);
      missCount = hasChanged ? 0 : missCount + 1;
      if (!hasChanged && remainingMs > 0) await waitForAbort(signal, remainingMs);
    }
  };
}
