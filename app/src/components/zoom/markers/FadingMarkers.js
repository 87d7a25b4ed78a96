/** One marker for each item, from `renderMarker(item, opacity)`, as opaque as `opacityOf(item)`. */
const FadingMarkers = ({ items, renderMarker, opacityOf }) =>
  items.map((item) => renderMarker(item, opacityOf(item)));

export default FadingMarkers;
