import { formatGameStatus, formatScoreLine } from "@chalkline/core/games/gameStatus";
import type { Game, Side } from "@chalkline/core/schemas/games";
import type { ActivityAppearance } from "@chalkline/core/schemas/liveActivities";
import type { Team } from "@chalkline/core/schemas/teams";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { gamesApi } from "@/slices/games";
import { isNewerGame } from "@/slices/latestGames";
import { isApiError } from "@/utils/apiError";

export interface PinActivity {
  id: string;
  appearance: ActivityAppearance;
  /** Set once the server has the activity's push token. */
  registration?: { token: string; isPushEnabled: boolean };
}

export interface Pin {
  game: Game;
  teams: Record<Side, Team>;
  /** When the server last confirmed `game`, in milliseconds since the epoch. */
  fetchedAt: number;
  /** The pin's live activity, on iOS. */
  activity?: PinActivity;
}

const initialState: { pins: Pin[] } = { pins: [] };

function excludeGame(pins: Pin[], gameId: string): Pin[] {
  return pins.filter(({ game }) => game.id !== gameId);
}

/** Moves the pin of the game `mergedId` to `keptGame`, unless that has a pin of its own. */
function movePin(pins: Pin[], mergedId: string, keptGame: Game): Pin[] {
  if (pins.some(({ game }) => game.id === keptGame.id)) return excludeGame(pins, mergedId);
  return pins.map((pin) => {
    if (pin.game.id !== mergedId) return pin;
    const { home, away } = pin.teams;
    const hasOppositeSides = keptGame.homeId === away.id || keptGame.awayId === home.id;
    return {
      ...pin,
      game: keptGame,
      teams: hasOppositeSides ? { home: away, away: home } : pin.teams,
    };
  });
}

function updatePinnedGames(pins: Pin[], games: Game[], fetchedAt: number): void {
  for (const pin of pins) {
    const game = games.find(({ id }) => id === pin.game.id);
    if (game && !isNewerGame(pin.game, game)) Object.assign(pin, { game, fetchedAt });
  }
}

export const pinsSlice = createSlice({
  name: "pins",
  initialState,
  reducers: {
    gamePinned(state, { payload: pin }: PayloadAction<Pin>) {
      state.pins = [...excludeGame(state.pins, pin.game.id), pin];
    },
    gameUnpinned(state, { payload: gameId }: PayloadAction<string>) {
      state.pins = excludeGame(state.pins, gameId);
    },
    /** `game` arrived outside the query cache's requests, which the matchers below cover. */
    gameReceived(state, { payload }: PayloadAction<Pick<Pin, "game" | "fetchedAt">>) {
      updatePinnedGames(state.pins, [payload.game], payload.fetchedAt);
    },
    activityRegistered(state, { payload: activity }: PayloadAction<PinActivity>) {
      const pin = state.pins.find((candidate) => candidate.activity?.id === activity.id);
      if (pin) pin.activity = activity;
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(gamesApi.endpoints.getGame.matchFulfilled, (state, { payload, meta }) => {
        const requestedId = meta.arg.originalArgs;
        if (requestedId !== payload.game.id)
          state.pins = movePin(state.pins, requestedId, payload.game);
        updatePinnedGames(state.pins, [payload.game], meta.fulfilledTimeStamp);
      })
      .addMatcher(gamesApi.endpoints.getScoreboard.matchFulfilled, (state, { payload, meta }) =>
        updatePinnedGames(state.pins, payload.games, meta.fulfilledTimeStamp),
      )
      // A game that was voided never goes final, so its pin would poll forever.
      .addMatcher(gamesApi.endpoints.getGame.matchRejected, (state, { payload, meta }) => {
        if (!isApiError(payload) || payload.code !== "not_found") return;
        state.pins = excludeGame(state.pins, meta.arg.originalArgs);
      }),
  selectors: {
    selectPins: (state) => state.pins,
    selectIsPinned: (state, gameId: string) => state.pins.some(({ game }) => game.id === gameId),
    /** The browser tab's title while a game is pinned: "LSU 1, TEX 2 · Top 5th". */
    selectPinnedTitle({ pins: [pin] }) {
      if (!pin) return null;
      const { game, teams } = pin;
      const score = formatScoreLine(game, teams.away.abbreviation, teams.home.abbreviation);
      return `${score} · ${formatGameStatus(game)}`;
    },
  },
});

export const { gamePinned, gameUnpinned, gameReceived, activityRegistered } = pinsSlice.actions;
export const { selectPins, selectIsPinned, selectPinnedTitle } = pinsSlice.selectors;
