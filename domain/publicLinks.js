/**
 * The links that people share, by the name of the screen that each opens. The same path opens the
 * phone app and the browser build. docs/architecture.md explains the fields.
 */
export const PUBLIC_LINKS = {
  Map: { path: "/", isInTabBar: true },
  Search: { path: "/search", isInTabBar: true },
  Favourites: { path: "/favourites", isInTabBar: true },
  Account: { path: "/account", isInTabBar: true },
  Editor: { path: "/editor", isInTabBar: true, hasOwnPages: true },
  Development: {
    path: "/developments/:developmentId/:tab?",
    tabs: ["site", "tours", "nearby", "contact"],
  },
  Tour: { path: "/developments/:developmentId/tours/:mediaId" },
  Plot: { path: "/plots/:plotId" },
  FloorPlan: { path: "/plots/:plotId/floor-plan" },
  Compare: { path: "/compare" },
  Privacy: { path: "/privacy" },
};

const links = Object.values(PUBLIC_LINKS);

/** Every path, with each tab written out, so that a `:name` always stands for an id. */
export const PUBLIC_PAGES = links.flatMap(({ path, tabs = [] }) =>
  ["", ...tabs.map((tab) => `/${tab}`)].map((tab) => path.replace("/:tab?", tab)),
);

const claimOf = ({ path, hasOwnPages }) => (hasOwnPages ? `${path}*` : path.replace(/:.*/, "*"));

/** What a phone hands to the app, where `*` is any ending. Pictures and the API stay the browser's. */
export const CLAIMED_PATHS = [...new Set(links.map(claimOf))];
