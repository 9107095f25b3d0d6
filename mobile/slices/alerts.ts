import { createSlice } from "@reduxjs/toolkit";

export const alertsSlice = createSlice({ name: "alerts", initialState: {}, reducers: {} });
