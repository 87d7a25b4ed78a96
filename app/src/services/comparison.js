import {
  addedToCompare,
  comparedPlotsNamed,
  comparisonPutBack,
  removedFromCompare,
  selectComparedIds,
} from "../redux/slices/compareSlice";
import store, { confirmStored, watchStore } from "../redux/store";
import { getCatalogue, subscribeToCatalogue } from "./catalogue/cache";
import { selectPlot } from "./catalogue/selectors";

/** Shows at once. If storage refuses the change, it is undone and the promise rejects. */
const change = async (action) => {
  const before = store.getState().compare;
  store.dispatch(action);
  try {
    await confirmStored("compare");
  } catch (error) {
    store.dispatch(comparisonPutBack(before));
    throw error;
  }
};

export const addToCompare = (plotId) => change(addedToCompare(plotId));

export const removeFromCompare = (plotId) => change(removedFromCompare(plotId));

const nameOf = (plotId) => {
  const plot = selectPlot(getCatalogue(), plotId);
  if (!plot) return undefined;
  const { plotNumber, houseTypeName, developmentId } = plot;
  return { plotNumber, houseTypeName, place: getCatalogue().entries[developmentId].summary.name };
};

const rememberNames = () => {
  const { plotIds, names } = store.getState().compare;
  const latest = Object.fromEntries(plotIds.map((id) => [id, nameOf(id) ?? names[id]]));
  if (JSON.stringify(latest) !== JSON.stringify(names)) store.dispatch(comparedPlotsNamed(latest));
};

/** Keeps each compared plot's name, which the catalogue loses when the plot is withdrawn. */
export const keepComparedNames = () => {
  rememberNames();
  const stops = [subscribeToCatalogue(rememberNames), watchStore(selectComparedIds, rememberNames)];
  return () => stops.forEach((stop) => stop());
};
