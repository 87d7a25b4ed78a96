import { useSelector } from "react-redux";
import { MOST_COMPARED, selectComparedIds } from "../redux/slices/compareSlice";
import { addToCompare, removeFromCompare } from "../services/comparison";
import { sayNotStored } from "../services/storage/sayNotStored";
import { announce } from "../services/screenReader/announce";

const add = (plotId) => addToCompare(plotId).then(() => announce("Added to compare"), sayNotStored);

const remove = (plotId) =>
  removeFromCompare(plotId).then(() => announce("Removed from compare"), sayNotStored);

/** The plots being compared, kept on this device in the order they were added. */
const useCompare = () => {
  const plotIds = useSelector(selectComparedIds);
  return { plotIds, isFull: plotIds.length >= MOST_COMPARED, add, remove };
};

export default useCompare;
