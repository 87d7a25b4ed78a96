import { setTimeout } from "node:timers/promises";

/** Leaves out screens that lie behind the present one, and text meant only for screen readers. */
const IN_FRONT =
  "xpath=self::*[not(ancestor-or-self::*[@aria-hidden='true' or @id='announcements'])]";

/** Every visible occurrence of exactly this text, or of a pattern. `scope` is a page or locator. */
export const text = (scope, words) =>
  scope.getByText(words, { exact: true }).locator(IN_FRONT).filter({ visible: true });

export const see = (scope, words) => text(scope, words).first().waitFor();

export const seeNo = (scope, words) => text(scope, words).first().waitFor({ state: "hidden" });

const lastPresses = new WeakMap();
const DOUBLE_CLICK = { ms: 600, points: 8 };

/** Where a press would land, once the control is still, enabled and in view. */
export const centreOf = async (control) => {
  await control.click({ trial: true });
  const { x, y, width, height } = await control.evaluate((it) =>
    it.getBoundingClientRect().toJSON(),
  );
  return { x: x + width / 2, y: y + height / 2 };
};

/**
 * Presses the first control with this name: exact when text, and anywhere in it when a pattern.
 * It pauses before pressing one spot twice, which the app would take for a double click.
 */
export const press = async (scope, name, role = "button") => {
  const control = scope.getByRole(role, { name, exact: true }).first();
  const [spot, last] = [await centreOf(control), lastPresses.get(control.page())];
  if (last && Math.hypot(spot.x - last.x, spot.y - last.y) <= DOUBLE_CLICK.points) {
    await setTimeout(Math.max(0, last.at + DOUBLE_CLICK.ms - Date.now()));
  }
  await control.click();
  lastPresses.set(control.page(), { ...spot, at: Date.now() });
};

export const openTab = (page, name) => press(page, new RegExp(`^${name}`), "tab");
