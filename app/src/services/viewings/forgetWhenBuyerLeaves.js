import { selectOutbox } from "../../redux/slices/outboxSlice";
import { buyerLeft } from "../../redux/slices/viewingsSlice";
import store, { watchStore } from "../../redux/store";
import { clearDrafts } from "./drafts";

/** It outlasts an expired session, and changes on sign-out, deletion or someone else's sign-in. */
const selectOwnerId = (state) => state.favourites.ownerId;

/** The next person must not see the last one's name, phone number or message. */
const forgetWhenBuyerLeaves = () =>
  watchStore(selectOwnerId, (_ownerId, previous) => {
    if (previous === null) return;
    clearDrafts();
    store.dispatch(buyerLeft(selectOutbox(store.getState()).map(({ id }) => id)));
  });

export default forgetWhenBuyerLeaves;
