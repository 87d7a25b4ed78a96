import { Outbox } from "./Outbox.js";
import { smtpMailer } from "./smtp.js";

const print = async (address, { subject, text }) =>
  console.log(`\nTo: ${address}\nSubject: ${subject}\n\n${text}\n`);

/** The demo's mailbox, so that it can be tried without a mail server. */
const printingMailer = {
  isPrinting: true,
  check: async () => {},
  send: print,
  openPool: () => ({ connections: 1, send: print, close: () => {} }),
};

const createMailer = (settings) => {
  if (settings.smtpUrl) return smtpMailer(settings);
  return settings.isSample ? printingMailer : null;
};

/**
 * `app.mailer` is how this server sends mail, or null if it cannot. `send(address, {subject, text})`
 * sends one. `check()` sends nothing, but fails if the mail server is away or will not let us sign in.
 * `app.outbox` sends what is queued. Those mails hold links, so it needs an address of ours too.
 */
export const attachMail = (app) => {
  const { settings } = app;
  app.decorate("mailer", createMailer(settings));
  const outbox = app.mailer && (settings.publicUrl || settings.isSample) ? new Outbox(app) : null;
  app.decorate("outbox", outbox);
  if (!outbox) return;
  app.addHook("onListen", async () => outbox.start());
  // Before the port closes, while the demo still knows its address.
  app.addHook("preClose", async () => void outbox.stop());
  app.addHook("onClose", () => outbox.stop());
};
