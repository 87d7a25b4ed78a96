// Shell: accounts replaces this file.
import { createSlice } from "@reduxjs/toolkit";

const viewingsSlice = createSlice({ name: "viewings", initialState: {}, reducers: {} });

export default viewingsSlice.reducer;
