import { z } from "zod";
import { emailForm } from "./text.js";

export const SHORTEST_PASSWORD = 8;
const LONGEST_PASSWORD = 200;

export const emailAddress = z
  .string("Enter your e-mail address.")
  .trim()
  .toLowerCase()
  .min(1, "Enter your e-mail address.")
  .max(254, "That e-mail address is too long.")
  .pipe(emailForm);

const typedPassword = z
  .string("Enter your password.")
  .max(LONGEST_PASSWORD, `Use at most ${LONGEST_PASSWORD} characters.`);

export const newPassword = typedPassword.min(
  SHORTEST_PASSWORD,
  `Use at least ${SHORTEST_PASSWORD} characters.`,
);

/** A code is accepted in either case, and with the spaces or hyphen that came with it. */
export const mailedCode = z
  .string("Enter the code from the e-mail.")
  .max(40, "That code is too long.")
  .overwrite((code) => code.replace(/[\s-]/g, "").toUpperCase())
  .min(1, "Enter the code from the e-mail.");

export const signInSchema = z.object({
  email: emailAddress,
  password: typedPassword.min(1, "Enter your password."),
});

export const registerSchema = z.object({ email: emailAddress, password: newPassword });

export const resetRequestSchema = z.object({ email: emailAddress });

export const resetSchema = registerSchema.extend({ code: mailedCode });
