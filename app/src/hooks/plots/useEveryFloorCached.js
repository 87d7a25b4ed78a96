import { Image } from "expo-image";
import { useEffect } from "react";
import { mediaUrl } from "../../services/pictures/mediaUrl";
import useOnReconnect from "../useOnReconnect";

const cacheDrawings = (floorPlans) => {
  const addresses = (floorPlans ?? [])
    .filter(({ imageUrl }) => imageUrl)
    .map(({ imageUrl }) => mediaUrl(imageUrl))
    // A saved plot's are on the device already.
    .filter((address) => address.startsWith("http"));
  if (addresses.length > 0) Image.prefetch(addresses, "disk");
};

/** Fetches every floor's drawing, so that losing the signal does not leave half a home. */
const useEveryFloorCached = (floorPlans) => {
  useEffect(() => cacheDrawings(floorPlans), [floorPlans]);
  useOnReconnect(() => cacheDrawings(floorPlans));
};

export default useEveryFloorCached;
