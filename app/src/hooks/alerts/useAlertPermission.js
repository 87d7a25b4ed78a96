import { useQuery, useQueryClient } from "@tanstack/react-query";
import { reportError } from "../../utils/crashes/crashReports";
import pushService from "../../services/alerts/pushService";
import { openSettings, readPermission } from "../../services/alerts/tray";

// A query, so that it is read again on each return to the app, such as from Settings.
const permissionQuery = { queryKey: ["alertPermission"], queryFn: readPermission };

/** Whether this device may show notifications. Only `ask` puts the question. */
const useAlertPermission = () => {
  const queryClient = useQueryClient();
  const { data: permission } = useQuery(permissionQuery);
  const report = (error) => reportError(error, "notification permission");
  const remember = (answer) => queryClient.setQueryData(permissionQuery.queryKey, answer);
  return {
    permission,
    ask: () => pushService.requestPermission().then(remember, report),
    openSettings: () => openSettings().catch(report),
  };
};

export default useAlertPermission;
