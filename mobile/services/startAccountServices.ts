import type { ErrorResponse } from "@chalkline/core/schemas/common";
import { type AxiosError, type AxiosInstance, isAxiosError } from "axios";

import type { AppStore } from "@/app/store";
import { reportFailedCall, startCrashReports } from "@/services/crashReports";
import { readStoredSession, watchStoredSession } from "@/services/session";
import { runSyncLoop } from "@/services/syncLoop";
import { startUndoTimers } from "@/services/undoTimers";
import { accountApi, DELETION_CACHE_KEY } from "@/slices/account";
import { selectIsOnline } from "@/slices/device";
import { applySession, replaceSession } from "@/slices/sessionActions";

const selectDeletion = accountApi.endpoints.deleteAccount.select(DELETION_CACHE_KEY);

type ErrorBody = Partial<ErrorResponse> | null;

function handleFailedCall(
  store: AppStore,
  httpClient: AxiosInstance,
  error: AxiosError<ErrorBody>,
): void {
  if (error.response?.status === 401) {
    // A late response to an earlier session's request says nothing about the current one.
    const currentHeader = httpClient.defaults.headers.common.Authorization;
    if (!currentHeader || currentHeader !== error.config?.headers.Authorization) return;
    // Deleting the account fails the open poll, possibly before `DELETE /me` has responded.
    if (selectDeletion(store.getState()).isLoading && error.config.url !== "/me") return;
    const isDeleted = error.response.data?.error?.code === "account_deleted";
    void store.dispatch(replaceSession(isDeleted ? null : "expired"));
  } else if (error.code !== "ERR_CANCELED" && selectIsOnline(store.getState())) {
    reportFailedCall(error);
  }
}

/** Runs after the store is rehydrated, and before the first screen and the first request. */
export async function startAccountServices(
  store: AppStore,
  httpClient: AxiosInstance,
): Promise<void> {
  startCrashReports(process.env.EXPO_PUBLIC_BUGSNAG_API_KEY, process.env.EXPO_PUBLIC_BUGSNAG_URL);
  httpClient.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError<ErrorBody>(error)) handleFailedCall(store, httpClient, error);
    throw error;
  });

  store.dispatch(applySession(await readStoredSession()));
  watchStoredSession((session) => store.dispatch(applySession(session)));
  startUndoTimers(store);
  void runSyncLoop(store);
}
