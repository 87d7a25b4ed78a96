import { useDispatch, useSelector } from "react-redux";
import { selectOutbox } from "../../redux/slices/outboxSlice";
import { refusalDismissed, selectRefused } from "../../redux/slices/viewingsSlice";
import { VIEWING } from "../../services/viewings/requests";

/** Requests that no sales suite has yet, as `{id, request, developmentName}`. Without an id, all. */
const useUnsentRequests = (developmentId) => {
  const dispatch = useDispatch();
  const isWanted = ({ request }) => !developmentId || request.developmentId === developmentId;
  const waiting = useSelector(selectOutbox)
    .filter(({ kind }) => kind === VIEWING)
    .map(({ id, payload }) => ({ id, ...payload }));
  return {
    waiting: waiting.filter(isWanted),
    refused: useSelector(selectRefused).filter(isWanted),
    dismiss: (id) => dispatch(refusalDismissed(id)),
  };
};

export default useUnsentRequests;
