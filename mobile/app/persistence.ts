import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAction, type Reducer } from "@reduxjs/toolkit";
import { createMigrate, createTransform, persistReducer, type PersistState } from "redux-persist";
import autoMergeLevel2 from "redux-persist/lib/stateReconciler/autoMergeLevel2";

import { STATE_MIGRATIONS, STATE_VERSION } from "@/app/persistenceMigrations";
import { mergeChanges } from "@/services/stateStorage/mergeChanges";
import type { StateStorage, StoredChange, StoredSlices } from "@/services/stateStorage/types";
import { api } from "@/slices/api";
import { buildPersistedCache, CACHE_STORAGE_KEY } from "@/slices/persistedCache";

/** Raise this when a public response changes shape. A cache of another version is discarded. */
const CACHE_VERSION = 3;
const CACHE_WRITE_INTERVAL_MS = 1000;

export const storedStateChanged = createAction<StoredChange>("persistence/storedStateChanged");

function applyStoredChange<State extends StoredSlices>(
  state: State,
  { base, stored }: StoredChange,
): State {
  const mergedSlices = Object.keys(stored).map(
    (name) => [name, mergeChanges(base[name], state[name], stored[name])] as const,
  );
  return { ...state, ...Object.fromEntries(mergedSlices) };
}

/** Stores the user's own state, the slices named in `sliceNames`, on every change. */
export function persistState<State extends StoredSlices>(
  reducer: Reducer<State>,
  sliceNames: string[],
  storage: StateStorage,
): Reducer<State & { _persist: PersistState }> {
  return persistReducer<State>(
    {
      key: "state",
      version: STATE_VERSION,
      storage,
      whitelist: sliceNames,
      migrate: createMigrate(STATE_MIGRATIONS),
      // A field added to a slice keeps its initial value.
      stateReconciler: autoMergeLevel2,
      // After a timeout, redux-persist would overwrite the stored state with the initial state.
      timeout: 0,
    },
    (state, action) =>
      state && storedStateChanged.match(action)
        ? applyStoredChange(state, action.payload)
        : reducer(state, action),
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
