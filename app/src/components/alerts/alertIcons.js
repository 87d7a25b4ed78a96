const ICONS = { new_development: "home", offer: "pricetag", saved_plot: "heart" };

export const iconFor = ({ kind }) => ICONS[kind] ?? "notifications";
