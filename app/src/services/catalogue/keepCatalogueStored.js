import oneAtATime from "../../utils/oneAtATime";
import { reportError } from "../crashReports";
import { getCatalogue, subscribeToCatalogue, updateCatalogue } from "./cache";
import createCatalogueStorage from "./catalogueStorage";

const storage = createCatalogueStorage();
let keptIds = new Set();

export const restoreCatalogue = async () => {
  const catalogue = await storage.load();
  updateCatalogue(() => catalogue);
};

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
export const makeRoom = async () => {
  if (!storage.shrink()) return false;
  await saveCatalogue();
  return true;
};

export const noteDevelopmentUsed = storage.noteUsed;

/** These developments are the last to be dropped when the cache is full. */
export const keepDevelopments = (ids) => {
  keptIds = new Set(ids);
  return saveCatalogue();
};

const keepCatalogueStored = () => subscribeToCatalogue(saveCatalogue);

export default keepCatalogueStored;
