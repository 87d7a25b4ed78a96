export const hasHotspot = (plot) => plot.hotspotX != null && plot.hotspotY != null;

export const hotspotPoint = (plot) => ({ x: plot.hotspotX, y: plot.hotspotY });
