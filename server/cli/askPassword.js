import { text } from "node:stream/consumers";
import { read } from "read";
import { OperatorError } from "../OperatorError.js";

const askHidden = (prompt) =>
  read({ prompt, silent: true, replace: "*", output: process.stderr, terminal: true }).catch(
    (cause) => Promise.reject(new OperatorError("\nNothing was changed.", { cause })),
  );

/** From a prompt, or the first line of standard input when that is no terminal. May be empty. */
export const askPassword = async (prompt) => {
  if (!process.stdin.isTTY) return (await text(process.stdin)).split(/\r?\n/)[0];
  const password = await askHidden(prompt);
  if (password && password !== (await askHidden("The same again:"))) {
    throw new OperatorError("The two passwords differ. Nothing was changed.");
  }
  return password;
};
