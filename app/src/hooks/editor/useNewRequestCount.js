import { useQuery } from "@tanstack/react-query";
import { newCountQuery } from "../../services/editor/inbox";
import useSession from "../account/useSession";

const POLL_MS = 30_000;

/** How many viewing requests await the signed-in editor. For anyone else it is 0. */
const useNewRequestCount = () => {
  const { user, isEditor } = useSession();
  const { data } = useQuery({
    ...newCountQuery(user?.id),
    enabled: isEditor,
    refetchInterval: POLL_MS,
    gcTime: 0,
  });
  return (isEditor && data) || 0;
};

export default useNewRequestCount;
