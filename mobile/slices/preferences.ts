import type { ScoreboardFilter } from "@chalkline/core/games/scoreboard";
import type { Sport } from "@chalkline/core/games/sports";
import type { ThemePreference } from "@chalkline/core/accounts/accountRules";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface Preferences {
  theme: ThemePreference;
  sport: Sport;
  scoreboardFilters: Record<Sport, ScoreboardFilter>;
  /** The card on Scores that asks a new user to pick teams. */
  teamPrompt: "new" | "started" | "dismissed";
}

const initialState: Preferences = {
  theme: "system",
  sport: "baseball",
  scoreboardFilters: { baseball: { type: "all" }, softball: { type: "all" } },
  teamPrompt: "new",
};

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    themeSelected(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
    sportSelected(state, action: PayloadAction<Sport>) {
      state.sport = action.payload;
    },
    scoreboardFilterSelected(state, action: PayloadAction<ScoreboardFilter>) {
      state.scoreboardFilters[state.sport] = action.payload;
    },
    teamPromptStarted(state) {
      state.teamPrompt = "started";
    },
    teamPromptDismissed(state) {
      state.teamPrompt = "dismissed";
    },
  },
  selectors: {
    selectThemePreference: (state) => state.theme,
    selectScoreboardFilter: (state) => state.scoreboardFilters[state.sport],
  },
});

export const {
  themeSelected,
  sportSelected,
  scoreboardFilterSelected,
  teamPromptStarted,
  teamPromptDismissed,
} = preferencesSlice.actions;
export const { selectThemePreference, selectScoreboardFilter } = preferencesSlice.selectors;
