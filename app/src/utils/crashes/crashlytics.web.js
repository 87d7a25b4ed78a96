// Crashlytics has no browser version. Reports stay in the browser's console.
export const sendToCrashlytics = async (error, name) => console.warn(name, error);
