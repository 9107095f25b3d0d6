import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Reducer } from "@reduxjs/toolkit";
import {
  createMigrate,
  createTransform,
  type MigrationManifest,
  persistReducer,
  type PersistState,
} from "redux-persist";
import autoMergeLevel2 from "redux-persist/lib/stateReconciler/autoMergeLevel2";

import { api } from "@/slices/api";
import { buildPersistedCache, CACHE_STORAGE_KEY } from "@/slices/persistedCache";

/** Raise this, and add a migration under the new number, when a stored field changes its meaning. */
const STATE_VERSION = 1;
const STATE_MIGRATIONS: MigrationManifest = {};

/** Raise this when a public response changes shape. A cache of another version is discarded. */
const CACHE_VERSION = 2;
const CACHE_WRITE_INTERVAL_MS = 1000;

/** Stores the user's own state, the slices named in `sliceNames`, on every change. */
export function persistState<State>(
  reducer: Reducer<State>,
  sliceNames: string[],
): Reducer<State & { _persist: PersistState }> {
  return persistReducer<State>(
    {
      key: "state",
      version: STATE_VERSION,
      storage: AsyncStorage,
      whitelist: sliceNames,
      migrate: createMigrate(STATE_MIGRATIONS),
      // A field added to a slice keeps its initial value.
      stateReconciler: autoMergeLevel2,
      // After a timeout, redux-persist would overwrite the stored state with the initial state.
      timeout: 0,
    },
    reducer,
  );
}

const boundedCacheTransform = createTransform(
  (_queries, _key, state: ReturnType<typeof buildPersistedCache>) => buildPersistedCache(state),
  null,
  { whitelist: ["queries"] },
);

/** The query cache has its own storage key, so a failed write of it loses no state of the user's. */
export const persistedApiReducer = persistReducer(
  {
    key: CACHE_STORAGE_KEY,
    version: CACHE_VERSION,
    storage: AsyncStorage,
    whitelist: ["queries"],
    transforms: [boundedCacheTransform],
    migrate: (stored) =>
      Promise.resolve(stored?._persist.version === CACHE_VERSION ? stored : undefined),
    // The API's `extractRehydrationInfo` restores the entries.
    stateReconciler: false,
    throttle: CACHE_WRITE_INTERVAL_MS,
    timeout: 0,
  },
  api.reducer,
);
