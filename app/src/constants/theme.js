// CommonJS, because Tailwind's config reads this file too.

const colours = {
  ink: "#111827",
  // Dark enough for WCAG AA on `mist` as well as on white.
  slate: "#646B78",
  paper: "#FFFFFF",
  mist: "#F5F5F5",
  hairline: "#DEE0EA",
  leaf: "#0A8C66",
  pine: "#20604C",
  heart: "#EF4444",
  danger: "#B91C1C",
  available: "#087A59",
  "available-wash": "#E3F5EE",
  reserved: "#B45309",
  "reserved-wash": "#FEF4E4",
  sold: "#4B5563",
  "sold-wash": "#EEF0F3",
  soon: "#1D4ED8",
  "soon-wash": "#E6EDFD",
};

/** The colour token of each plot status. */
const statusTones = {
  available: "available",
  reserved: "reserved",
  sold: "sold",
  coming_soon: "soon",
};

const softShadow = { boxShadow: "0 0 12px rgba(0, 0, 0, 0.12)" };

const PAGE_WIDTH = 720;
/** With its rule, and above the home bar. Large text can make it taller. */
const TAB_BAR_HEIGHT = 57;
/** Clears the tab bar or main action, and the compare bar above either. */
const TOAST_CLEARANCE = 140;

module.exports = { colours, statusTones, softShadow, PAGE_WIDTH, TAB_BAR_HEIGHT, TOAST_CLEARANCE };
