import type { ThemePreference } from "@chalkline/core/accounts/accountRules";
import type { User } from "@chalkline/core/schemas/accounts";
import type { Claim } from "@chalkline/core/schemas/claims";
import type { SyncState } from "@chalkline/core/schemas/sync";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** The token is not here: this state is persisted outside the keychain. */
interface SessionState {
  user: User | null;
  /** The user whose data is on the device. It outlasts an expired session. */
  ownerId: string | null;
  claim: Claim | null;
  /** A theme that was chosen on this device and is not on the account yet. */
  unsavedTheme: ThemePreference | null;
  /** True from a 401 until the sign-in screen has been opened. */
  needsSignInPrompt: boolean;
}

const initialState: SessionState = {
  user: null,
  ownerId: null,
  claim: null,
  unsavedTheme: null,
  needsSignInPrompt: false,
};

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    signedIn(state, { payload: user }: PayloadAction<User>) {
      // A guest's theme moves to the account only if the account has none of its own.
      if (state.ownerId === null && user.theme !== "system") state.unsavedTheme = null;
      state.user = user;
      state.ownerId = user.id;
      state.needsSignInPrompt = false;
    },
    /** The server rejected the token. Unsent changes stay, for the same user's next sign-in. */
    sessionExpired(state) {
      state.user = null;
      state.claim = null;
      state.needsSignInPrompt = true;
    },
    signInPrompted(state) {
      state.needsSignInPrompt = false;
    },
    /** Every slice that holds an account's data resets on this action. */
    accountCleared: () => initialState,
    syncReceived(state, { payload }: PayloadAction<SyncState>) {
      // Assigning the fields keeps the identity of an unchanged user, so nothing renders again.
      state.user = Object.assign(state.user ?? {}, payload.user);
      state.claim = payload.claim;
    },
    claimReceived(state, action: PayloadAction<Claim | null>) {
      state.claim = action.payload;
    },
    themeQueued(state, action: PayloadAction<ThemePreference>) {
      state.unsavedTheme = action.payload;
    },
    themeSaved(state, action: PayloadAction<ThemePreference>) {
      if (state.unsavedTheme === action.payload) state.unsavedTheme = null;
    },
  },
  selectors: {
    selectCurrentUser: (state) => state.user,
    selectClaim: (state) => state.claim,
    selectIsSessionExpired: (state) => state.user === null && state.ownerId !== null,
  },
});

export const {
  signedIn,
  sessionExpired,
  signInPrompted,
  accountCleared,
  syncReceived,
  claimReceived,
  themeQueued,
  themeSaved,
} = sessionSlice.actions;
export const { selectCurrentUser, selectClaim, selectIsSessionExpired } = sessionSlice.selectors;
