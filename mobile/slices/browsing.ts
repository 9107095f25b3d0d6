import type { SearchResults } from "@chalkline/core/schemas/search";
import type { Sport } from "@chalkline/core/games/sports";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { accountCleared, sessionExpired } from "@/slices/session";

const MAX_RECENT_RESULT_COUNT = 8;

export type SearchResult =
  | (SearchResults["teams"][number] & { type: "team" })
  | (SearchResults["players"][number] & { type: "player" });

interface Browsing {
  standingsConferenceIds: Partial<Record<Sport, string>>;
  /** The search results that were opened, newest first. */
  recentResults: SearchResult[];
}

const initialState: Browsing = { standingsConferenceIds: {}, recentResults: [] };

/** What Standings and Search remember between visits. */
export const browsingSlice = createSlice({
  name: "browsing",
  initialState,
  reducers: {
    standingsConferenceSelected(
      state,
      { payload }: PayloadAction<{ sport: Sport; conferenceId: string }>,
    ) {
      state.standingsConferenceIds[payload.sport] = payload.conferenceId;
    },
    searchResultOpened(state, { payload }: PayloadAction<SearchResult>) {
      const otherResults = state.recentResults.filter(
        ({ type, id }) => type !== payload.type || id !== payload.id,
      );
      // A verification can be revoked, so a stored result does not keep it.
      const result = payload.type === "player" ? { ...payload, verified: false } : payload;
      state.recentResults = [result, ...otherResults].slice(0, MAX_RECENT_RESULT_COUNT);
    },
    recentResultsCleared(state) {
      state.recentResults = [];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionExpired, (state) => {
        state.recentResults = [];
      })
      .addCase(accountCleared, () => initialState),
});

export const { standingsConferenceSelected, searchResultOpened, recentResultsCleared } =
  browsingSlice.actions;
