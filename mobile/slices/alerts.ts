import type { AlertState, AlertToggle, PushDevice } from "@chalkline/core/schemas/alerts";
import { createSlice, isAnyOf, original, type PayloadAction } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";

import { api } from "@/slices/api";
import { accountCleared, sessionExpired, syncReceived } from "@/slices/session";

export type PermissionStatus = "granted" | "denied" | "unsupported";

export const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    toggleAlert: build.mutation<AlertState, AlertToggle>({
      query: (data) => ({ method: "PATCH", url: "/me/alerts", data }),
    }),
    registerPushDevice: build.mutation<null, PushDevice>({
      query: (data) => ({ method: "POST", url: "/me/push", data }),
    }),
    unregisterPushDevice: build.mutation<null, void>({
      query: () => ({ method: "DELETE", url: "/me/push" }),
    }),
  }),
});

export const { useToggleAlertMutation } = alertsApi;

interface AlertsState extends AlertState {
  /** The server repeats a message until it expires, so the device records the ones it has seen. */
  deliveredIds: number[];
  permission: PermissionStatus;
}

const initialState: AlertsState = {
  enabledKinds: [],
  messages: [],
  followedGames: [],
  deliveredIds: [],
  permission: "denied",
};

/** Exceeds the messages that one user receives during the lifetime of a message. */
const MAX_DELIVERED_ID_COUNT = 2000;

export const alertsSlice = createSlice({
  name: "alerts",
  initialState,
  reducers: {
    messagesDelivered(state, { payload: ids }: PayloadAction<number[]>) {
      state.deliveredIds = [...state.deliveredIds, ...ids].slice(-MAX_DELIVERED_ID_COUNT);
    },
    permissionChecked(state, action: PayloadAction<PermissionStatus>) {
      state.permission = action.payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(syncReceived, (state, { payload }) => {
        const previousState = original(state) ?? initialState;
        return copyWithStructuralSharing(previousState, { ...previousState, ...payload.alerts });
      })
      .addMatcher(alertsApi.endpoints.toggleAlert.matchFulfilled, (state, { payload }) => {
        state.enabledKinds = payload.enabledKinds;
      })
      .addMatcher(isAnyOf(accountCleared, sessionExpired), ({ permission }) => ({
        ...initialState,
        permission,
      })),
  selectors: {
    selectEnabledKinds: (state) => state.enabledKinds,
    selectPermission: (state) => state.permission,
  },
});

export const { messagesDelivered, permissionChecked } = alertsSlice.actions;
export const { selectEnabledKinds, selectPermission } = alertsSlice.selectors;
