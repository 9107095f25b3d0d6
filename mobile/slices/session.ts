import { createSlice } from "@reduxjs/toolkit";

export const sessionSlice = createSlice({ name: "session", initialState: {}, reducers: {} });
