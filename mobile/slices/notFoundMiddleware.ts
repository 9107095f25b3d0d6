import { isRejectedWithValue, type Middleware } from "@reduxjs/toolkit";

import type { AppDispatch } from "@/app/store";
import { api } from "@/slices/api";
import { isApiError } from "@/utils/apiError";

interface RequestArguments {
  type: "query" | "mutation";
  endpointName: string;
  originalArgs: unknown;
}

/** Removes the data of one cached query, and keeps its subscriptions and its error. */
function discardResponse(endpointName: string, queryArgument: unknown) {
  // The type of `api` does not know the names of injected endpoints.
  return api.util.patchQueryData(endpointName as never, queryArgument as never, [
    { op: "replace", path: [], value: undefined },
  ]);
}

/** RTK Query keeps the last response after a 404, which would show again once the app is offline. */
export const notFoundMiddleware: Middleware =
  ({ dispatch }) =>
  (next) =>
  (action) => {
    const result = next(action);
    if (
      isRejectedWithValue(action) &&
      isApiError(action.payload) &&
      action.payload.code === "not_found"
    ) {
      const { type, endpointName, originalArgs } = action.meta.arg as RequestArguments;
      if (type === "query") (dispatch as AppDispatch)(discardResponse(endpointName, originalArgs));
    }
    return result;
  };
