import { createContext } from "react";

/** `{camera, view, moveTo}`: where the map last settled and the size of its uncovered part. */
const MapContext = createContext(null);

export default MapContext;
