/** Leaves out screens that lie behind the present one, and text meant only for screen readers. */
const IN_FRONT =
  "xpath=self::*[not(ancestor-or-self::*[@aria-hidden='true' or @id='announcements'])]";

/** Every visible occurrence of exactly this text, or of a pattern. `scope` is a page or locator. */
export const text = (scope, words) =>
  scope.getByText(words, { exact: true }).locator(IN_FRONT).filter({ visible: true });

export const see = (scope, words) => text(scope, words).first().waitFor();

export const seeNo = (scope, words) => text(scope, words).first().waitFor({ state: "hidden" });

/** Presses the first control with this name: exact when text, and anywhere in it when a pattern. */
export const press = (scope, name, role = "button") =>
  scope.getByRole(role, { name, exact: true }).first().click();

export const openTab = (page, name) => press(page, new RegExp(`^${name}`), "tab");
