import { useQuery } from "@tanstack/react-query";
import { preferencesQuery } from "../../services/alerts/preferences";
import useSession from "../account/useSession";
import useCatalogue from "../catalogue/useCatalogue";

const chosenIds = ({ enabled, developmentIds }) => (enabled ? developmentIds : []);

/** How many developments chosen for alerts are no longer listed, and whether that is all of them. */
const useUnlistedChoices = () => {
  const { user } = useSession();
  const { data: ids = [] } = useQuery({
    ...preferencesQuery(user?.id ?? null),
    enabled: false,
    select: chosenIds,
  });
  const count = useCatalogue(({ isListed, entries }) =>
    isListed ? ids.filter((id) => !entries[id]).length : 0,
  );
  return { count, isSilent: count > 0 && count === ids.length };
};

export default useUnlistedChoices;
