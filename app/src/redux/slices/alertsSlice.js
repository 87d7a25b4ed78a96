// Shell: alerts replaces this file.
import { createSlice } from "@reduxjs/toolkit";

const alertsSlice = createSlice({ name: "alerts", initialState: {}, reducers: {} });

export default alertsSlice.reducer;
