import { offerRoom } from "../../redux/sliceStorage";
import afterAppearing from "../../utils/afterAppearing";
import oneAtATime from "../../utils/oneAtATime";
import { reportError } from "../../utils/crashes/crashReports";
import { getCatalogue, subscribeToCatalogue, updateCatalogue } from "./cache";
import createCatalogueStorage from "./catalogueStorage";
import { isPacked } from "./packEntry";
import { indexOf } from "./selectors";

const storage = createCatalogueStorage();
let keptIds = new Set();

/** When the device is full, a smaller cache with current prices beats a larger stale one. */
const saveCatalogue = oneAtATime(async () => {
  // Lets the screen draw the change first.
  await new Promise((resolve) => setTimeout(resolve));
  for (;;) {
    try {
      return await storage.save(getCatalogue(), keptIds);
    } catch (error) {
      if (!storage.shrink()) return reportError(error, "storing the catalogue");
    }
  }
});

/** Gives up part of the cache for something that cannot be fetched again. False if none is left. */
const makeRoom = async () => {
  if (!storage.shrink()) return false;
  await saveCatalogue();
  return true;
};

export const restoreCatalogue = async () => {
  offerRoom(makeRoom);
  const catalogue = await storage.load();
  updateCatalogue(() => catalogue);
};

export const noteDevelopmentUsed = storage.noteUsed;

/** These developments are the last to be dropped when the cache is full. */
export const keepDevelopments = (ids) => {
  keptIds = new Set(ids);
  return saveCatalogue();
};

/** Unpacks one development at a time behind the first screen, so that Search finds them ready. */
const unpackInPauses = () => {
  let timer;
  const unpackNext = () => {
    const entry = Object.values(getCatalogue().entries).find(isPacked);
    if (!entry) return;
    indexOf(entry);
    timer = setTimeout(unpackNext);
  };
  const cancel = afterAppearing(unpackNext);
  return () => {
    cancel();
    clearTimeout(timer);
  };
};

const keepCatalogueStored = () => {
  const stops = [subscribeToCatalogue(saveCatalogue), unpackInPauses()];
  return () => stops.forEach((stop) => stop());
};

export default keepCatalogueStored;
