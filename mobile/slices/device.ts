import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

const initialState = {
  isOnline: true,
  isForeground: true,
  prefersReducedMotion: false,
  /** When the user last pulled to refresh, in milliseconds since the epoch. */
  refreshRequestTime: 0,
};

export const deviceSlice = createSlice({
  name: "device",
  initialState,
  reducers: {
    deviceStateChanged(state, action: PayloadAction<Partial<typeof initialState>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
    selectRefreshRequestTime: (state) => state.refreshRequestTime,
  },
});

export const { deviceStateChanged } = deviceSlice.actions;
export const { selectIsOnline, selectIsForeground, selectRefreshRequestTime } =
  deviceSlice.selectors;
