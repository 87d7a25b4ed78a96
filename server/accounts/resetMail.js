import { CODE_LIFETIME_MINUTES } from "./codes.js";

export const resetMail = (code) => ({
  subject: "Your New Homes password reset code",
  text: [
    "Enter this code in the app to choose a new password:",
    code,
    `It works once, within ${CODE_LIFETIME_MINUTES} minutes.`,
    "If you did not ask for it, you need do nothing: your password has not changed.",
  ].join("\n\n"),
});
