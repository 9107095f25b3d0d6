import { createSlice } from "@reduxjs/toolkit";

export const followQueueSlice = createSlice({
  name: "followQueue",
  initialState: {},
  reducers: {},
});
