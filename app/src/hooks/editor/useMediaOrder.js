import { useState } from "react";
import { placeMedia } from "../../services/editor/developments";
import useAction from "./useAction";

/** A development's media in order. `move(index, step)` shows at once, and is undone if it fails. */
const useMediaOrder = (development) => {
  const { run, isBusy } = useAction();
  const [moved, setMoved] = useState(null);
  const media = moved ?? development.media;

  const move = async (index, step) => {
    const next = [...media];
    [next[index], next[index + step]] = [next[index + step], next[index]];
    setMoved(next);
    await run(() => placeMedia(media[index], next[index + step + 1]?.id ?? null));
    setMoved(null);
  };

  return { media, move, isBusy };
};

export default useMediaOrder;
