import { smtpMailer } from "./smtp.js";

/** The demo's mailbox, so that it can be tried without a mail server. */
const printingMailer = {
  isPrinting: true,
  check: async () => {},
  send: async (address, { subject, text }) =>
    console.log(`\nTo: ${address}\nSubject: ${subject}\n\n${text}\n`),
};

/**
 * How this server sends mail, or null if it cannot. `send(address, {subject, text})` sends one.
 * `check()` sends nothing, but fails if the mail server is away or will not let us sign in.
 */
export const createMailer = (settings) => {
  if (settings.smtpUrl) return smtpMailer(settings);
  return settings.isSample ? printingMailer : null;
};
