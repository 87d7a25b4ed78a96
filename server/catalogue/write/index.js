export {
  createDevelopment,
  deleteDevelopment,
  saveSalesSuite,
  updateDevelopment,
} from "./developments.js";
export { createHouseType, deleteHouseType, updateHouseType } from "./houseTypes.js";
export { createMedia, deleteMedia, placeMedia, updateMedia } from "./media.js";
export { createOffer, deleteOffer, endOffer, updateOffer } from "./offers.js";
export { createPlot, createPlots, deletePlot, updatePlot, updatePlots } from "./plots.js";
export { cancelRelease, createRelease, repeatRelease, updateRelease } from "./releases.js";
export { changedSince, writeCatalogue } from "./transaction.js";
