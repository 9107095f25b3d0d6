import { type AxiosError, type AxiosInstance, isAxiosError } from "axios";

import type { AppStore } from "@/app/store";
import { reportFailedCall, startCrashReports } from "@/services/crashReports";
import { readStoredSession, watchStoredSession } from "@/services/session";
import { runSyncLoop } from "@/services/syncLoop";
import { accountApi, DELETION_CACHE_KEY } from "@/slices/account";
import { selectIsOnline } from "@/slices/device";
import { queueHeldUnfollows } from "@/slices/follows";
import { applySession, replaceSession } from "@/slices/sessionActions";

const selectDeletion = accountApi.endpoints.deleteAccount.select(DELETION_CACHE_KEY);

function handleFailedCall(store: AppStore, httpClient: AxiosInstance, error: AxiosError): void {
  if (error.response?.status === 401) {
    // A late answer to an earlier session's request says nothing about the current one.
    const currentHeader = httpClient.defaults.headers.common.Authorization;
    if (!currentHeader || currentHeader !== error.config?.headers.Authorization) return;
    // Deleting the account fails the held poll, possibly before `DELETE /me` has answered.
    if (selectDeletion(store.getState()).isLoading && error.config.url !== "/me") return;
    void store.dispatch(replaceSession("expired"));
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
    if (isAxiosError(error)) handleFailedCall(store, httpClient, error);
    throw error;
  });

  store.dispatch(applySession(await readStoredSession()));
  watchStoredSession((session) => store.dispatch(applySession(session)));
  store.dispatch(queueHeldUnfollows());
  void runSyncLoop(store);
}
