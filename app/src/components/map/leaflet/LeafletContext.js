import { createContext } from "react";

/** What `createLeafletMap` returns. Pins reach Leaflet through it, so that they need not load it. */
const LeafletContext = createContext(null);

export default LeafletContext;
