import { sendToCrashlytics } from "./crashlytics";

const PERSONAL = [
  /\?\S+/g, // a query string
  /[^\s@"']+@[^\s@"']+/g, // an e-mail address
  /[\w.-]{32,}/g, // a token or id
  /\+?\d[\d ()-]{7,}\d/g, // a phone number or position
];

const scrub = (text) => PERSONAL.reduce((rest, pattern) => rest.replace(pattern, "…"), text);

/** Only the message and the frames: an error's other fields can hold a request's body or token. */
const withoutPersonalData = (error) => {
  const message = String(error?.message ?? error);
  const report = new Error(scrub(message));
  report.stack = error?.stack?.replace(message, () => report.message) ?? report.stack;
  return report;
};

/** Records a failure that the app recovered from. It never throws, waits or shows anything. */
export const reportError = (error, where) => {
  if (__DEV__) console.warn(where, error);
  sendToCrashlytics(withoutPersonalData(error), scrub(where)).catch((failure) =>
    console.warn("Could not send a crash report", failure),
  );
};
