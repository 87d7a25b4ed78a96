// Shell: site replaces this file.
import { createSlice } from "@reduxjs/toolkit";

const compareSlice = createSlice({ name: "compare", initialState: {}, reducers: {} });

export default compareSlice.reducer;
