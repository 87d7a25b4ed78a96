import { EventEmitter, once } from "node:events";
import { readFile } from "node:fs/promises";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { temporaryFolder } from "./folders.js";
import { makeCertificate } from "./https.js";

const PASSWORD = "secret";

// A sender that is killed, or distrusts the certificate, breaks its connection.
const leaveToTheSender = () => {};

/** smtp-server then takes no sign-in before STARTTLS, and no mail before a sign-in. */
const demandTls = async (t) => {
  const { env, ca } = await makeCertificate(await temporaryFolder(t));
  return { options: { cert: ca, key: await readFile(env.TLS_KEY) }, certFile: env.TLS_CERT };
};

/**
 * A real SMTP server on loopback. Give `smtpUrl` to the server as SMTP_URL. With `needsTls`, only a
 * process that has `certFile` as its NODE_EXTRA_CA_CERTS will trust it.
 */
export const startMailbox = async (t, { needsTls = false } = {}) => {
  const [mails, sources] = [[], []];
  const arrivals = new EventEmitter();
  const tls = needsTls ? await demandTls(t) : null;
  const smtp = new SMTPServer({
    ...(tls?.options ?? { disabledCommands: ["STARTTLS"], allowInsecureAuth: true }),
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, done) =>
      password === PASSWORD ? done(null, { user: username }) : done(new Error("Wrong password")),
    onData: async (stream, { envelope }, done) => {
      const raw = await text(stream);
      sources.push(raw);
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
  smtp.on("error", leaveToTheSender);
  t.after(() => new Promise((resolve) => smtp.close(resolve)));

  const replace = (step, handler) => {
    const usual = smtp[step];
    smtp[step] = (...args) => handler(args, () => usual.apply(smtp, args));
    return () => (smtp[step] = usual);
  };

  let read = 0;
  return {
    mails,
    /** Each of `mails` as it travelled. */
    sources,
    certFile: tls?.certFile,
    smtpUrl: `smtp://homes%40example.com:${PASSWORD}@127.0.0.1:${smtp.server.address().port}`,
    /**
     * Fails each mail, or those for `only` one address, at a step such as "onConnect" or "onRcptTo".
     * Returns what puts that right.
     */
    refuseAt: (step, { responseCode, only } = {}) =>
      replace(step, (args, carryOn) => {
        const [{ address }] = args;
        if (only && address !== only) return carryOn();
        args.at(-1)(Object.assign(new Error(`Not for ${address}`), { responseCode }));
      }),
    /** Answers nothing at that step until `resume()`. `waiting` has an entry for each one held. */
    stallAt: (step) => {
      const waiting = [];
      const restore = replace(step, (_args, carryOn) => waiting.push(carryOn));
      const resume = () => {
        restore();
        for (const carryOn of waiting) carryOn();
      };
      return { waiting, resume };
    },
    /** The next unread mail, as `{from, to, code}`. */
    next: async () => {
      while (mails.length === read) await once(arrivals, "mail");
      return mails[read++];
    },
  };
};
