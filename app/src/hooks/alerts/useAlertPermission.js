import { useQuery } from "@tanstack/react-query";
import {
  askToNotify,
  permissionQuery,
  reportPermissionError,
} from "../../services/alerts/permission";
import {
  HAS_EXACT_ALARM_SETTING,
  openExactAlarmSetting,
  openSettings,
} from "../../services/alerts/tray";

/** Whether this device may show notifications. Only `ask` puts the question. */
const useAlertPermission = () => ({
  permission: useQuery(permissionQuery).data,
  ask: askToNotify,
  openSettings: () => openSettings().catch(reportPermissionError),
  allowExactAlarms: HAS_EXACT_ALARM_SETTING
    ? () => openExactAlarmSetting().catch(reportPermissionError)
    : null,
});

export default useAlertPermission;
