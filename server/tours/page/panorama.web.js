/** Shows the picture named by `?picture=`, and tells the app if it cannot. */

const reportFailure = () => {
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage("failed");
  else window.parent.postMessage("failed", window.location.origin);
};

const wantsStillness = window.matchMedia("(prefers-reduced-motion: reduce)").matches;

window.pannellum
  .viewer("panorama", {
    panorama: new URLSearchParams(window.location.search).get("picture"),
    autoLoad: true,
    // A slow turn shows that the picture can be dragged. It stops at the first touch.
    autoRotate: wantsStillness ? false : -3,
    // A phone held upright shows a fish-eye at the default of 100°.
    hfov: window.innerWidth < window.innerHeight ? 65 : 100,
    showControls: false,
    escapeHTML: true,
  })
  .on("error", reportFailure);
