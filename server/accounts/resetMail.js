import nodemailer from "nodemailer";
import { CODE_LIFETIME_MINUTES } from "./resetCodes.js";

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

const wording = (code) =>
  [
    "Enter this code in the app to choose a new password:",
    code,
    `It works once, within ${CODE_LIFETIME_MINUTES} minutes.`,
    "If you did not ask for it, you need do nothing: your password has not changed.",
  ].join("\n\n");

export const sendResetCode = (settings, email, code) =>
  nodemailer.createTransport(withTimeouts(settings.smtpUrl)).sendMail({
    from: settings.mailFrom ?? defaultSender(settings),
    to: { address: email },
    subject: "Your New Homes password reset code",
    text: wording(code),
  });
