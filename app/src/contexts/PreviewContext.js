import { createContext } from "react";

/** In an editor's preview, the catalogue that the buyers' screens read in place of the device's. */
const PreviewContext = createContext(null);

export default PreviewContext;
