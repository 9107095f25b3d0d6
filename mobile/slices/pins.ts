import { createSlice } from "@reduxjs/toolkit";

export const pinsSlice = createSlice({ name: "pins", initialState: {}, reducers: {} });
