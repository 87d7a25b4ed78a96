import { SERVER_URL } from "../constants/api";
import { showToast } from "./toast";

export const shareLink = async ({ title, path }) => {
  const url = `${SERVER_URL}${path}`;
  // Over plain http a browser offers neither sharing nor its clipboard.
  if (!window.isSecureContext) return window.prompt("Copy this link to share it", url);
  if (!navigator.share) {
    await navigator.clipboard.writeText(url);
    return showToast("Link copied", { icon: "link-outline" });
  }
  try {
    await navigator.share({ title, url });
  } catch (error) {
    // Closing the share sheet is no failure.
    if (error.name !== "AbortError") throw error;
  }
};
