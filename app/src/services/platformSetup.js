import { startCrashlytics } from "../utils/crashes/crashlytics";
import { reportError } from "../utils/crashes/crashReports";

startCrashlytics().catch((error) => reportError(error, "starting Crashlytics"));
