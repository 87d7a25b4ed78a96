/**
 * Shows the picture named by `?picture=`, and tells the app if it cannot. It tells of success only
 * with `&reportLoad`, because apps up to 1.0.1 take any message for a failure.
 */

const query = new URLSearchParams(window.location.search);

const report = (message) => {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else window.parent.postMessage(message, window.location.origin);
};

const wantsStillness = window.matchMedia("(prefers-reduced-motion: reduce)").matches;

window.pannellum
  .viewer("panorama", {
    panorama: query.get("picture"),
    autoLoad: true,
    // A slow turn shows that the picture can be dragged. It stops at the first touch.
    autoRotate: wantsStillness ? false : -3,
    // A phone held upright shows a fish-eye at the default of 100°.
    hfov: window.innerWidth < window.innerHeight ? 65 : 100,
    showControls: false,
    escapeHTML: true,
  })
  .on("load", () => query.has("reportLoad") && report("loaded"))
  .on("error", () => report("failed"));
