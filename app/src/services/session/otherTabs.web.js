import { catchUp } from "../storage/followOtherTabs";

const channel = new BroadcastChannel("leaving");

/** Tells the other tabs that an account has signed out or been deleted: `{userId, reason}`. */
export const announceLeaving = (leaving) => channel.postMessage(leaving);

export const onLeftElsewhere = (listener) =>
  channel.addEventListener("message", async ({ data: leaving }) => {
    // Tidying up rewrites rows that the tabs share, and this tab's copy of them may be old.
    await catchUp();
    listener(leaving);
  });
