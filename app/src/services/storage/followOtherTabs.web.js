import { rereadStored } from "../../redux/store";
import { reportError } from "../../utils/crashes/crashReports";

/** What a buyer would lose if one tab wrote over another's. Who is signed in stays with each tab. */
const SHARED = {
  favourites: ["guest", "names"],
  outbox: ["entries"],
  compare: ["plotIds", "names"],
};

export const catchUp = () =>
  Promise.all(Object.entries(SHARED).map(([name, fields]) => rereadStored(name, fields))).catch(
    (error) => reportError(error, "reading another tab’s changes"),
  );

/** Tabs share one storage, so a tab reads it again before the buyer can use it. */
const followOtherTabs = () => {
  const events = ["focus", "visibilitychange"];
  events.forEach((name) => window.addEventListener(name, catchUp));
  return () => events.forEach((name) => window.removeEventListener(name, catchUp));
};

export default followOtherTabs;
