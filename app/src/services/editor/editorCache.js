import { selectEditorId } from "../../redux/slices/sessionSlice";
import { watchStore } from "../../redux/store";
import queryClient from "../api/queryClient";

// No query under this key asks to be persisted: drafts and buyers' details stay in memory.
export const editorKey = (...parts) => ["editor", ...parts];

/** Fetches again whatever is on show, and marks the rest for when it next is. */
export const refreshEditorData = (...parts) =>
  queryClient.invalidateQueries({ queryKey: editorKey(...parts) });

/** Not tied to the Editor's screens: when they are replaced, the old outlive the new ones' start. */
export const forgetWhenEditorLeaves = () =>
  watchStore(selectEditorId, () => queryClient.removeQueries({ queryKey: editorKey() }));

/** Shows a save at once. An answer that arrives after sign-out finds nothing to change. */
export const changeHeld = (queryKey, change) =>
  queryClient.setQueriesData({ queryKey }, (held) => held && change(held));
