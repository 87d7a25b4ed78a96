import { EventEmitter, once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback. Give `smtpUrl` to the server as SMTP_URL. */
export const startMailbox = async (t) => {
  const mails = [];
  const arrivals = new EventEmitter();
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username }, _session, done) => done(null, { user: username }),
    onData: async (stream, { envelope }, done) => {
      const raw = await text(stream);
      mails.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map(({ address }) => address),
        code: raw.match(/^[A-Z\d]{8}$/m)?.[0],
      });
      arrivals.emit("mail");
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  t.after(() => new Promise((resolve) => smtp.close(resolve)));

  let read = 0;
  return {
    mails,
    smtpUrl: `smtp://homes%40example.com:secret@127.0.0.1:${smtp.server.address().port}`,
    /** Fails each mail at a step such as "onConnect" or "onRcptTo". Returns what puts that right. */
    refuseAt: (step) => {
      const usual = smtp[step];
      smtp[step] = (...args) => args.at(-1)(new Error(`Not for ${args[0].address}`));
      return () => (smtp[step] = usual);
    },
    /** The next unread mail, as `{from, to, code}`. */
    next: async () => {
      while (mails.length === read) await once(arrivals, "mail");
      return mails[read++];
    },
  };
};
