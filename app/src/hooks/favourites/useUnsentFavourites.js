import { useSelector } from "react-redux";
import { selectOutbox } from "../../redux/slices/outboxSlice";
import { queuedFor } from "../../services/favourites/changes";

/** Whether signing out now would lose saves or removals that have not reached the account. */
const useUnsentFavourites = () =>
  useSelector((state) =>
    queuedFor(state.favourites.ownerId, selectOutbox(state)).some(
      ({ payload }) => payload.type !== "seen",
    ),
  );

export default useUnsentFavourites;
