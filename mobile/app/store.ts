import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from "@reduxjs/toolkit";
import type { AxiosInstance } from "axios";

import { persistedApiReducer, persistState } from "@/app/persistence";
import { alertsSlice } from "@/slices/alerts";
import { api } from "@/slices/api";
import type { ThunkServices } from "@/slices/axiosBaseQuery";
import { browsingSlice } from "@/slices/browsing";
import { deviceSlice } from "@/slices/device";
import { draftsSlice } from "@/slices/drafts";
import { followQueueSlice } from "@/slices/followQueue";
import { pinsSlice } from "@/slices/pins";
import { preferencesSlice } from "@/slices/preferences";
import { sessionSlice } from "@/slices/session";

const PERSISTED_SLICES = [
  preferencesSlice,
  browsingSlice,
  sessionSlice,
  followQueueSlice,
  draftsSlice,
  pinsSlice,
  alertsSlice,
] as const;

const rootReducer = combineSlices(
  { [api.reducerPath]: persistedApiReducer },
  deviceSlice,
  ...PERSISTED_SLICES,
);

export function createAppStore(httpClient: AxiosInstance) {
  const extraArgument: ThunkServices = { httpClient };
  return configureStore({
    reducer: persistState<RootState>(
      rootReducer,
      PERSISTED_SLICES.map((slice) => slice.reducerPath),
    ),
    middleware: (getDefaultMiddleware) =>
      // Both checks walk the whole query cache on every action, which stalls development builds.
      getDefaultMiddleware({
        thunk: { extraArgument },
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore["dispatch"];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
