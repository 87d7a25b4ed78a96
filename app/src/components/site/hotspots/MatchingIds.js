import { createContext } from "react";

/** The ids that pass the filters, or null with none in force. Only the hotspots render again for it. */
const MatchingIds = createContext(null);

export default MatchingIds;
