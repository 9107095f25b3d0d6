import { LIVE_POLL_INTERVAL_MS } from "@chalkline/core/games/polling";

import type { AppStore, AppThunk } from "@/app/store";
import { pinDisplay } from "@/services/pins/pinDisplay";
import type { PinResult } from "@/services/pins/types";
import { repeatWhile, watchStore } from "@/services/watchStore";
import { selectIsForeground } from "@/slices/device";
import { refetchGame } from "@/slices/gameRefresh";
import { gameUnpinned, type Pin, selectPins } from "@/slices/pins";

export function pinGame(game: Pin["game"], teams: Pin["teams"]): AppThunk<Promise<PinResult>> {
  return async (dispatch, getState) => {
    const result = await dispatch(pinDisplay.startPin({ game, teams, fetchedAt: Date.now() }));
    const excessPins = selectPins(getState()).slice(0, -pinDisplay.maxPinCount);
    for (const pin of excessPins) dispatch(gameUnpinned(pin.game.id));
    return result;
  };
}

export function refreshPins(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const livePins = selectPins(getState()).filter(({ game }) => game.status === "live");
    await Promise.all(livePins.map(({ game }) => dispatch(refetchGame(game.id))));
    // A pin also turns stale or expires while no response arrives.
    await dispatch(pinDisplay.syncPins());
  };
}

/** Recovers the stored pins, and keeps them current for as long as the system lets the app run. */
export function startPins(store: AppStore): void {
  const requestRefresh = () => store.dispatch(refreshPins());
  watchStore(store, selectPins, () => store.dispatch(pinDisplay.syncPins()));
  watchStore(store, selectIsForeground, requestRefresh);
  repeatWhile(
    store,
    (state) => selectPins(state).length > 0,
    LIVE_POLL_INTERVAL_MS,
    requestRefresh,
  );
  void requestRefresh();
}
