import { startCrashlytics } from "./crashlytics";
import { reportError } from "./crashReports";

startCrashlytics().catch((error) => reportError(error, "starting Crashlytics"));
