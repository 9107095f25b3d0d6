import { getLocalDate } from "@chalkline/core/format/dates";
import type { FollowedGame } from "@chalkline/core/schemas/alerts";
import { shallowEqual } from "react-redux";

import type { AppStore } from "@/app/store";
import { watchStore } from "@/services/watchStore";
import { invalidateFollowedGames } from "@/slices/followedGames";
import { gamesApi } from "@/slices/games";
import { refetchGame, refetchScoreboard } from "@/slices/gameRefresh";

const { getGame, getScoreboard } = gamesApi.endpoints;

/** Refetches the responses that hold `game`, if a screen has loaded them. */
function refreshGame(store: AppStore, { id, sport, date: gameDate }: FollowedGame): void {
  const state = store.getState();
  if (!getGame.select(id)(state).isUninitialized) void store.dispatch(refetchGame(id));
  // A game that is live after midnight is on today's scoreboard too.
  for (const date of new Set([gameDate, getLocalDate(Date.now())])) {
    if (!getScoreboard.select({ sport, date })(state).isUninitialized) {
      void store.dispatch(refetchScoreboard({ sport, date }));
    }
  }
}

/** Refreshes a followed team's game as soon as the long poll reports a run or a new status. */
export function watchFollowedGames(store: AppStore): void {
  watchStore(
    store,
    (state) => state.alerts.followedGames,
    (games, previousGames) => {
      const changedGames = games.filter(
        (game) => !previousGames.some((previous) => shallowEqual(previous, game)),
      );
      for (const game of changedGames) refreshGame(store, game);
      if (changedGames.length > 0) store.dispatch(invalidateFollowedGames());
    },
  );
}
