import sharp from "sharp";
import { saveAccount } from "../../server/accounts/users.js";
import { openApp } from "./app.js";
import { press } from "./see.js";
import { signIn } from "./signIn.js";

export const EDITOR = { email: "editor@example.com", password: "a long enough password" };

/** Follows a link into the Editor as a guest, and signs in as an editor of every development. */
export const openEditor = async (server, path = "", options) => {
  await saveAccount(server.db, { ...EDITOR, role: "editor", allDevelopments: true });
  const page = await openApp(server, `/editor${path}`, options);
  await signIn(page, EDITOR);
  return page;
};

export const field = (scope, label) => scope.getByRole("textbox", { name: label, exact: true });

/** Types into each text field, by its label. */
export const fill = async (scope, values) => {
  for (const [label, value] of Object.entries(values)) await field(scope, label).fill(value);
};

export const heading = (page, name) => page.getByRole("heading", { name, exact: true }).waitFor();

/** Saves the open form, and waits for the screen behind it. */
export const saveTo = async (page, title) => {
  await press(page, "Save");
  await heading(page, title);
};

/** Presses a button that opens the file picker, and picks a path or `{name, mimeType, buffer}`. */
export const pickFile = async (page, button, file) => {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), press(page, button)]);
  await chooser.setFiles(file);
};

export const aPicture = async (background = "#CFE5B8") => ({
  name: "picture.png",
  mimeType: "image/png",
  buffer: await sharp({ create: { width: 800, height: 600, channels: 3, background } })
    .png()
    .toBuffer(),
});

export const upload = async (page, label, file) => {
  await pickFile(page, `Choose: ${label}`, file ?? (await aPicture()));
  await page.getByRole("button", { name: `Replace: ${label}` }).waitFor();
};

/** Answers the open question. */
export const answer = (page, label) => press(page.getByRole("dialog"), label);
