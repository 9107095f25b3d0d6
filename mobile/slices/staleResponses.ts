import { createSlice, isFulfilled, type Middleware, type PayloadAction } from "@reduxjs/toolkit";

import type { ResponseMeta } from "@/slices/axiosBaseQuery";

interface FulfilledQueryMeta {
  arg: { queryCacheKey: string };
  fulfilledTimeStamp: number;
  baseQueryMeta: Required<ResponseMeta>;
}

type StaleResponseAction = PayloadAction<unknown, string, FulfilledQueryMeta>;

function isStaleResponse(action: unknown): action is StaleResponseAction {
  if (!isFulfilled(action)) return false;
  const { baseQueryMeta } = action.meta as { baseQueryMeta?: ResponseMeta };
  return baseQueryMeta?.staleMs !== undefined;
}

/** Dates a stale response by when it was last current, which the banner and the widget then show. */
export const staleResponseMiddleware: Middleware = () => (next) => (action) => {
  if (!isStaleResponse(action)) return next(action);
  const { meta } = action;
  const fulfilledTimeStamp = meta.fulfilledTimeStamp - meta.baseQueryMeta.staleMs;
  return next({ ...action, meta: { ...meta, fulfilledTimeStamp } });
};

/** The `fulfilledTimeStamp` of each query's latest stale response, by cache key. */
const initialState: Record<string, number> = {};

export const staleResponsesSlice = createSlice({
  name: "staleResponses",
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(isStaleResponse, (state, { meta }) => {
      state[meta.arg.queryCacheKey] = meta.fulfilledTimeStamp;
    }),
  selectors: {
    /** A query's state has no cache key, so its `fulfilledTimeStamp` identifies the response. */
    selectIsStaleResponse: (state, fulfilledTimeStamp: number | undefined) =>
      Object.values(state).some((timeStamp) => timeStamp === fulfilledTimeStamp),
  },
});

export const { selectIsStaleResponse } = staleResponsesSlice.selectors;
