import type { ThemePreference } from "@chalkline/core/accounts/accountRules";
import type { SyncQuery, SyncState } from "@chalkline/core/schemas/sync";

import type { AppThunk, RootState } from "@/app/store";
import { accountApi } from "@/slices/account";
import { api } from "@/slices/api";
import { invalidateFollowedGames } from "@/slices/followedGames";
import { changeAccepted, changeRejected, type FollowChange } from "@/slices/followQueue";
import { selectCurrentUser, syncReceived, themeSaved } from "@/slices/session";
import { applyAccountTheme } from "@/slices/sessionActions";
import { isApiError } from "@/utils/apiError";

const { endpoints } = accountApi;
const UNTRACKED = { track: false };

/** Seconds that a long poll may outlast its `wait` before it counts as lost. */
const POLL_TIMEOUT_MARGIN_SECONDS = 15;

/** The server's responses to a follow change that no retry would alter. */
const REJECTION_CODES = ["invalid_request", "not_found", "too_many_follows"];

/** Sends one queued change. It stays queued if the request fails for a reason that may pass. */
export function sendFollowChange(change: FollowChange): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { id, isFollowed, target } = change;
    const userId = selectCurrentUser(getState())?.id;
    const request = dispatch(endpoints.sendFollowChange.initiate(change, UNTRACKED));
    const { error } = await request;
    if (selectCurrentUser(getState())?.id !== userId) return;

    if (isApiError(error) && REJECTION_CODES.includes(error.code)) {
      const verb = isFollowed ? "follow" : "unfollow";
      dispatch(
        changeRejected({ id, message: `Couldn’t ${verb} ${target.name}. ${error.message}` }),
      );
      return;
    }
    const { follows } = await request.unwrap();
    dispatch(changeAccepted({ id, follows }));
    dispatch(invalidateFollowedGames());
  };
}

export function saveTheme(theme: ThemePreference): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(endpoints.updateAccount.initiate({ theme }, UNTRACKED)).unwrap();
    dispatch(themeSaved(theme));
  };
}

function selectVerifiedPlayerId({ session: { claim } }: RootState): string | null {
  return claim?.status === "approved" ? claim.playerId : null;
}

/**
 * Polls the signed-in user's state once, dispatches `syncReceived` if it differs from
 * `query.cursor`, and resolves to the next cursor. By default the server responds at once.
 */
export function fetchAccountChanges(
  query: SyncQuery = { wait: 0 },
  signal?: AbortSignal,
): AppThunk<Promise<string | undefined>> {
  return async (dispatch, getState, { httpClient }) => {
    const userId = selectCurrentUser(getState())?.id;
    if (userId === undefined) return undefined;

    // Not an API endpoint: RTK Query delays every invalidation while one of its requests is pending.
    const { status, data: state } = await httpClient.get<SyncState>("/me/sync", {
      params: query,
      timeout: (query.wait + POLL_TIMEOUT_MARGIN_SECONDS) * 1000,
      signal,
    });
    if (selectCurrentUser(getState())?.id !== userId) return undefined;
    if (status === 204) return query.cursor;

    const previousState = getState();
    dispatch(syncReceived(state));
    dispatch(applyAccountTheme());
    if (getState().followQueue.confirmedFollows !== previousState.followQueue.confirmedFollows) {
      dispatch(invalidateFollowedGames());
    }
    if (selectVerifiedPlayerId(getState()) !== selectVerifiedPlayerId(previousState)) {
      // Player pages, rosters and box scores show the verified check.
      dispatch(api.util.invalidateTags(["Players", "Teams", "Games"]));
    }
    return state.cursor;
  };
}
