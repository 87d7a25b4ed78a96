import nodemailer from "nodemailer";
import mimeFuncs from "nodemailer/lib/mime-funcs/index.js";

// nodemailer would wait minutes for a silent server, and shutting down waits for nodemailer.
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

// Given a URL, nodemailer reads options from nowhere else. The operator's own timeouts win.
const withOptions = (smtpUrl, options) => {
  const url = new URL(smtpUrl);
  url.search = new URLSearchParams({
    ...TIMEOUTS,
    ...Object.fromEntries(url.searchParams),
    ...options,
  });
  return url.href;
};

/** Providers refuse senders that they do not know, and they know the account that signs in. */
const defaultSender = ({ smtpUrl, publicUrl }) => {
  const login = decodeURIComponent(new URL(smtpUrl).username);
  const address = login.includes("@")
    ? login
    : `no-reply@${new URL(publicUrl ?? smtpUrl).hostname}`;
  return { name: "New Homes", address };
};

// Left as it is, "=?…?=" in an editor's words would be decoded by the mail program.
const asSubject = (words) => {
  const line = words.replace(/[\s\p{Cc}]+/gu, " ");
  return line.includes("=?") ? mimeFuncs.encodeWord(line, "B", 52) : line;
};

const unsubscribeHeaders = (url) => ({
  "List-Unsubscribe": { prepared: true, value: `<${new URL(url).href}>` },
  "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
});

/** Not its message: a mail server's reply quotes the address. */
export const safeToLog = ({ code, command, responseCode }) => ({ code, command, responseCode });

/** "server" if no mail can go now. Otherwise this one alone is "deferred", or "refused" for good. */
export const faultOf = ({ command, responseCode }) => {
  // 421 is "closing down", and 530 is "sign in first".
  const isAboutThisMail =
    ["RCPT TO", "DATA"].includes(command) && ![421, 530].includes(responseCode);
  if (!isAboutThisMail) return "server";
  return responseCode >= 500 ? "refused" : "deferred";
};

export const smtpMailer = (settings) => {
  const from = settings.mailFrom ?? defaultSender(settings);
  const { hostname } = new URL(settings.publicUrl ?? settings.smtpUrl);
  const open = (options) =>
    nodemailer.createTransport(withOptions(settings.smtpUrl, options), { from });
  const sendThrough =
    (transport) =>
    (address, { subject, text, html, unsubscribeUrl, key }) =>
      transport.sendMail({
        to: { address },
        subject: asSubject(subject),
        text,
        html,
        messageId: key && `<${key}@${hostname}>`,
        headers: unsubscribeUrl && unsubscribeHeaders(unsubscribeUrl),
      });

  const single = open();
  return {
    check: () => single.verify(),
    send: sendThrough(single),
    /** Keeps its connections until it is closed. The queue does the trying again. */
    openPool: () => {
      const pool = open({ pool: true, maxRequeues: 0 });
      const connections = pool.transporter.options.maxConnections;
      return { connections, send: sendThrough(pool), close: () => pool.close() };
    },
  };
};
