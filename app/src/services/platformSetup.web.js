import interFile from "@fontsource-variable/inter/files/inter-latin-wght-normal.woff2";
import { Asset } from "expo-asset";
import { reportError } from "../utils/crashes/crashReports";

const KEEP_FILES_AFTER_MS = 4000;

// One small variable font stands in for the phone's four. Text shows before it arrives.
document.fonts.add(
  new FontFace("Inter", `url("${Asset.fromModule(interFile).uri}")`, {
    weight: "100 900",
    display: "swap",
  }),
);

// Late, so that its downloads do not compete with the first price on a slow link. Browsers offer
// service workers on https and localhost only.
if (!__DEV__) {
  setTimeout(() => {
    navigator.serviceWorker
      ?.register("/service-worker.js")
      .catch((error) => reportError(error, "service worker"));
  }, KEEP_FILES_AFTER_MS);
}
