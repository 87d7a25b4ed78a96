import { useSelector } from "react-redux";
import { selectOutbox } from "../../redux/slices/outboxSlice";
import { selectOwnerId } from "../../redux/slices/sessionSlice";
import { queuedFor } from "../../services/favourites/changes";

/** Whether signing out now would lose saves or removals that have not reached the account. */
const useUnsentFavourites = () =>
  useSelector((state) =>
    queuedFor(selectOwnerId(state), selectOutbox(state)).some(
      ({ payload }) => payload.type !== "seen",
    ),
  );

export default useUnsentFavourites;
