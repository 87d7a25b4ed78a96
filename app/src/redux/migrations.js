/** When a released slice changes shape, add a function from the old state to the new to its list. */
export const MIGRATIONS = {
  alerts: [(state) => ({ ...state, isRegistered: state.ownerId !== null })],
  // An expired session's owner was named only by other slices, where `startSession` finds it.
  session: [
    ({ user, hasExpired }) => (hasExpired ? { user } : { user, ownerId: user?.id ?? null }),
  ],
  viewings: [({ leftBehindIds: _ids, ...state }) => state],
};
