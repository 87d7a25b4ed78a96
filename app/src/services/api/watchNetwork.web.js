// In Chromium NetInfo listens only for changes of link quality, not for `online` and `offline`.
const watchNetwork = (listener) => {
  const report = () => listener(navigator.onLine);
  const events = ["online", "offline"];
  events.forEach((name) => window.addEventListener(name, report));
  report();
  return () => events.forEach((name) => window.removeEventListener(name, report));
};

export default watchNetwork;
