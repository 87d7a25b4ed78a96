import nodemailer from "nodemailer";

// nodemailer would wait minutes for a silent server, and shutting down waits for nodemailer.
const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

// Given a URL, nodemailer reads options from nowhere else. The operator's own come last and win.
const withTimeouts = (smtpUrl) => {
  const url = new URL(smtpUrl);
  url.search = new URLSearchParams({ ...TIMEOUTS, ...Object.fromEntries(url.searchParams) });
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

export const smtpMailer = (settings) => {
  const from = settings.mailFrom ?? defaultSender(settings);
  const transport = nodemailer.createTransport(withTimeouts(settings.smtpUrl), { from });
  return {
    check: () => transport.verify(),
    send: (address, { subject, text }) => transport.sendMail({ to: { address }, subject, text }),
  };
};
