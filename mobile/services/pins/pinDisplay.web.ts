import { getDismissalDate } from "@chalkline/core/games/liveActivity";

import type { PinDisplay } from "@/services/pins/types";
import { gamePinned, gameUnpinned, selectPins } from "@/slices/pins";

/** `PinnedScorebug` draws the pin from the store. */
export const pinDisplay: PinDisplay = {
  maxPinCount: 1,

  startPin: (pin) => (dispatch) => {
    dispatch(gamePinned(pin));
    return Promise.resolve("pinned");
  },

  syncPins: () => (dispatch, getState) => {
    for (const { game } of selectPins(getState())) {
      const isOver = game.status !== "live" && getDismissalDate(game.updatedAt) <= new Date();
      if (isOver) dispatch(gameUnpinned(game.id));
    }
    return Promise.resolve();
  },
};
