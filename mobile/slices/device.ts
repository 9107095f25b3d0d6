import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

const initialState = { isOnline: true, isForeground: true, prefersReducedMotion: false };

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
  },
});

export const { deviceStateChanged } = deviceSlice.actions;
export const { selectIsOnline, selectIsForeground } = deviceSlice.selectors;
