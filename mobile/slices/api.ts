import { createApi } from "@reduxjs/toolkit/query/react";

import { axiosBaseQuery } from "@/slices/axiosBaseQuery";
import { readPersistedCache } from "@/slices/persistedCache";

const SECONDS_PER_DAY = 86_400;

/** The one API. Each resource adds its endpoints in a file of its own, with `injectEndpoints`. */
export const api = createApi({
  baseQuery: axiosBaseQuery,
  // Only a query that provides "Persisted" is written to the device, so it must be public.
  tagTypes: ["Persisted", "Games", "Teams", "Players", "Rankings", "Standings", "News", "Bracket"],
  keepUnusedDataFor: 7 * SECONDS_PER_DAY,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: readPersistedCache,
  endpoints: () => ({}),
});

/** The part of a query hook's result that shared components and hooks read. */
export interface QueryState<Data = unknown> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  startedTimeStamp?: number;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}
