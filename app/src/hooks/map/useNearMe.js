import { useState } from "react";
import { findMyPosition } from "../../services/location";
import { showToast } from "../../services/toast";

const PROBLEMS = {
  denied: "Location access is turned off for this app.",
  off: "Location is switched off on this device.",
  unavailable: "We couldn’t find your location.",
};

/**
 * `locate()` looks for the buyer and calls `onResult` with their position, or with null. In that
 * case a toast gives the reason, and says what is shown `instead`.
 */
const useNearMe = ({ onResult, instead }) => {
  const [position, setPosition] = useState(null);
  const [searchCount, setSearchCount] = useState(0);
  const [isLocating, setLocating] = useState(false);

  const locate = async () => {
    setLocating(true);
    const { position: found = null, problem } = await findMyPosition();
    setLocating(false);
    setPosition(found);
    setSearchCount((count) => count + 1);
    onResult?.(found);
    if (problem) {
      showToast(`${PROBLEMS[problem]} Showing ${instead}.`, { icon: "navigate-outline" });
    }
  };

  return { position, searchCount, isLocating, locate };
};

export default useNearMe;
