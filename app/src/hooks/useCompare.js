import { useDispatch, useSelector } from "react-redux";
import {
  addedToCompare,
  MOST_COMPARED,
  removedFromCompare,
  selectComparedIds,
} from "../redux/slices/compareSlice";

/** The plots being compared, kept on this device in the order they were added. */
const useCompare = () => {
  const dispatch = useDispatch();
  const plotIds = useSelector(selectComparedIds);
  return {
    plotIds,
    isFull: plotIds.length >= MOST_COMPARED,
    add: (plotId) => dispatch(addedToCompare(plotId)),
    remove: (plotId) => dispatch(removedFromCompare(plotId)),
  };
};

export default useCompare;
