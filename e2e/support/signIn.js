import { press, see } from "./see.js";

export const fillCredentials = async (page, { email, password }) => {
  await page.getByRole("textbox", { name: "E-mail address" }).fill(email);
  await page.getByRole("textbox", { name: /^(New p|P)assword$/ }).fill(password);
};

/** From any screen with a "Sign in" button. Make the account with `saveAccount`. */
export const signIn = async (page, account) => {
  await press(page, "Sign in");
  await fillCredentials(page, account);
  await page.keyboard.press("Enter");
  await see(page, "You’re signed in");
};
