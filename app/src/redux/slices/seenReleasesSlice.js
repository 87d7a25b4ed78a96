import { createSlice } from "@reduxjs/toolkit";

const BEFORE_ANY_RELEASE = new Date(0).toISOString();

const seenReleasesSlice = createSlice({
  name: "seenReleases",
  // The server's own release time, so that a phone with a wrong clock misses nothing.
  initialState: { newestReleasedAt: null },
  reducers: {
    releasesSeen: (state, { payload: releaseTimes }) => {
      state.newestReleasedAt = releaseTimes.reduce(
        (newest, time) => (time > newest ? time : newest),
        state.newestReleasedAt ?? BEFORE_ANY_RELEASE,
      );
    },
  },
});

export const { releasesSeen } = seenReleasesSlice.actions;

/** Null until the map has first been shown. */
export const selectNewestSeenRelease = (state) => state.seenReleases.newestReleasedAt;

export default seenReleasesSlice.reducer;
