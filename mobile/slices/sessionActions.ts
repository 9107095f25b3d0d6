import type { ThemePreference } from "@chalkline/core/accounts/accountRules";
import type { SignInRequest } from "@chalkline/core/schemas/accounts";

import type { AppThunk } from "@/app/store";
import { type StoredSession, storeSession } from "@/services/session";
import { accountApi } from "@/slices/account";
import { api } from "@/slices/api";
import { guestTargetChanged } from "@/slices/followQueue";
import { followTarget } from "@/slices/follows";
import { themeSelected } from "@/slices/preferences";
import { accountCleared, sessionExpired, signedIn, themeQueued } from "@/slices/session";

/** Shows the account's theme, unless this device has a newer choice to save. */
export function applyAccountTheme(): AppThunk {
  return (dispatch, getState) => {
    const { user, unsavedTheme } = getState().session;
    if (user && unsavedTheme === null) dispatch(themeSelected(user.theme));
  };
}

/** Shows `theme` at once, and saves it to the account when there is one and it can be reached. */
export function chooseTheme(theme: ThemePreference): AppThunk {
  return (dispatch) => {
    dispatch(themeSelected(theme));
    dispatch(themeQueued(theme));
  };
}

/** Makes the bearer header and the store match `session`. */
export function applySession(session: StoredSession): AppThunk {
  return (dispatch, getState, { httpClient }) => {
    const { user, ownerId } = getState().session;
    const headers = httpClient.defaults.headers.common;
    delete headers.Authorization;
    if (session === "expired") {
      if (user) dispatch(sessionExpired());
      return;
    }

    if (ownerId !== null && ownerId !== session?.user.id) {
      // The reset comes first, since it would discard the requests that `accountCleared` starts.
      dispatch(api.util.resetApiState());
      dispatch(accountCleared());
    }
    if (session === null) return;

    headers.Authorization = `Bearer ${session.token}`;
    if (user?.id === session.user.id) return;
    dispatch(signedIn(session.user));
    dispatch(applyAccountTheme());
  };
}

/** Applies `session` at once, and resolves when it is stored. */
export function replaceSession(session: StoredSession): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(applySession(session));
    return storeSession(session);
  };
}

/** Signs in, and makes the follow that the guest asked for. Rejects with an `ApiError`. */
export function signIn(request: SignInRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // Untracked, so that the token never enters the store.
    const session = await dispatch(
      accountApi.endpoints.verifySignInCode.initiate(request, { track: false }),
    ).unwrap();
    const { guestTarget } = getState().followQueue;
    const storing = dispatch(replaceSession(session));
    if (guestTarget) dispatch(followTarget(guestTarget));
    dispatch(guestTargetChanged(null));
    await storing;
  };
}

/** Clears the device even if the server is unreachable. The discarded token then expires unused. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    const headers = { Authorization: httpClient.defaults.headers.common.Authorization };
    await dispatch(replaceSession(null));
    await httpClient.post("/auth/sign-out", {}, { headers }).catch(() => undefined);
  };
}
