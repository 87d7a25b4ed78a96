import { reportError } from "../../utils/crashes/crashReports";
import queryClient from "../api/queryClient";
import { collectAgain } from "./keepCollecting";
import pushService from "./pushService";
import { readPermission } from "./tray";

// A query, so that it is read again on each return to the app, such as from Settings.
export const permissionQuery = { queryKey: ["alertPermission"], queryFn: readPermission };

export const reportPermissionError = (error) => reportError(error, "notification permission");

/** Puts the system's question, if it still can be put, and resolves to the answer. */
export const askToNotify = () =>
  pushService.requestPermission().then((answer) => {
    queryClient.setQueryData(permissionQuery.queryKey, answer);
    // No reminder could be set until now.
    if (answer === "granted") collectAgain();
    return answer;
  }, reportPermissionError);
