import type { AxiosInstance } from "axios";

import type { AppStore } from "@/app/store";

/** Runs after the store is rehydrated, and before the first screen and the first request. */
export const startAccountServices: (
  store: AppStore,
  httpClient: AxiosInstance,
) => Promise<void> = () => Promise.resolve();
