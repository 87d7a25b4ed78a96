import { startCrashlytics } from "./crashes/crashlytics";
import { reportError } from "./crashes/crashReports";

startCrashlytics().catch((error) => reportError(error, "starting Crashlytics"));
