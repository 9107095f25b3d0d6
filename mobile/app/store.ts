import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from "@reduxjs/toolkit";
import type { AxiosInstance } from "axios";

import { persistedApiReducer, persistState, storedStateChanged } from "@/app/persistence";
import { createStateStorage } from "@/services/stateStorage/stateStorage";
import { alertsSlice } from "@/slices/alerts";
import { api } from "@/slices/api";
import type { ThunkServices } from "@/slices/axiosBaseQuery";
import { browsingSlice } from "@/slices/browsing";
import { deviceSlice } from "@/slices/device";
import { draftsSlice } from "@/slices/drafts";
import { followQueueSlice } from "@/slices/followQueue";
import { formsSlice } from "@/slices/forms";
import { notFoundMiddleware } from "@/slices/notFoundMiddleware";
import { pinsSlice } from "@/slices/pins";
import { preferencesSlice } from "@/slices/preferences";
import { sessionSlice } from "@/slices/session";
import { staleResponseMiddleware, staleResponsesSlice } from "@/slices/staleResponses";

/** Each browser tab shows the others' changes to these slices. */
const SHARED_SLICES = [browsingSlice, followQueueSlice, draftsSlice, formsSlice] as const;

const PERSISTED_SLICES = [
  ...SHARED_SLICES,
  preferencesSlice,
  sessionSlice,
  pinsSlice,
  alertsSlice,
] as const;

const rootReducer = combineSlices(
  { [api.reducerPath]: persistedApiReducer },
  deviceSlice,
  staleResponsesSlice,
  ...PERSISTED_SLICES,
);

export function createAppStore(httpClient: AxiosInstance) {
  const extraArgument: ThunkServices = { httpClient };
  const storage = createStateStorage();
  const store = configureStore({
    reducer: persistState<RootState>(
      rootReducer,
      PERSISTED_SLICES.map((slice) => slice.reducerPath),
      storage,
    ),
    middleware: (getDefaultMiddleware) =>
      // Both checks walk the whole query cache on every action, which stalls development builds.
      getDefaultMiddleware({
        thunk: { extraArgument },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(staleResponseMiddleware, api.middleware, notFoundMiddleware),
  });
  storage.watchSlices(
    SHARED_SLICES.map((slice) => slice.reducerPath),
    (change) => store.dispatch(storedStateChanged(change)),
  );
  return store;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore["dispatch"];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
