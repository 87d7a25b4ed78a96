// Finds things on the screen and uses them, as a person or the system would.
import { setTimeout as sleep } from "node:timers/promises";
import { textOf } from "./screen/text.js";

const PATIENCE_MS = 60_000;
const QUIET_CPU_MS = 3;
// The app drops a second tap on the same spot, as half of a double tap.
const DOUBLE_TAP = { ms: 600, reach: 44 };
// Icons are hidden from screen readers too, but only something wider is a covered screen.
const WIDEST_ICON = 100;

export const isHidden = (box) => {
  if (!box) return false;
  const { props } = box;
  const isUnspoken =
    props.importantForAccessibility === "no-hide-descendants" || props.accessibilityElementsHidden;
  // A plan's markers are unspoken as well, yet in full view.
  const holdsMarkers = box.parent?.props.testID === "zoomed-picture";
  return (
    props.opacity === 0 ||
    props.display === "none" ||
    props.activityState === 0 ||
    (Boolean(isUnspoken) && box.width > WIDEST_ICON && !holdsMarkers) ||
    isHidden(box.parent)
  );
};

const matches = (wanted, text) =>
  typeof text === "string" && (typeof wanted === "string" ? wanted === text : wanted.test(text));

export const createDriver = ({ fabric, meter, broken }) => {
  const shown = (test) => fabric.boxes().filter((box) => test(box) && !isHidden(box));
  const isText = ({ name, props }) => name === "RCTText" && props.fontFamily !== "ionicons";
  const texts = () => shown(isText).map(({ node }) => textOf(node));

  /** By label or test id, or else by text. `wanted` is a string or a pattern. */
  const findAll = (wanted) => {
    const named = shown(
      ({ props }) => matches(wanted, props.accessibilityLabel) || matches(wanted, props.testID),
    );
    if (named.length > 0) return named;
    return shown((box) => isText(box) && matches(wanted, textOf(box.node)));
  };
  // What comes last is on top.
  const find = (wanted) => findAll(wanted).at(-1);

  /**
   * Resolves with what `look` returns at the first layout in which that is something. An error in
   * the app ends the wait.
   */
  const until = (look, what = look) =>
    new Promise((resolve, reject) => {
      const finish = (settle, result) => {
        clearTimeout(timer);
        fabric.layoutListeners.delete(check);
        broken.removeEventListener("abort", check);
        settle(result);
      };
      const check = () => {
        if (broken.aborted) return finish(reject, broken.reason);
        const found = look();
        if (found) finish(resolve, found);
      };
      const giveUp = () =>
        finish(reject, new Error(`Never saw ${what}. Shown: ${texts().slice(-25).join(" | ")}`));
      const timer = setTimeout(giveUp, PATIENCE_MS);
      fabric.layoutListeners.add(check);
      broken.addEventListener("abort", check);
      check();
    });
  const see = (wanted) => until(() => find(wanted), wanted);

  /** Waits until the app has done next to nothing for `ms`. Fixed pauses fail on a busy machine. */
  const settle = async (ms = 400) => {
    const deadline = Date.now() + PATIENCE_MS;
    const progress = () => ({ cpuMs: meter.read().js, ...fabric.counts });
    while (Date.now() < deadline) {
      const before = progress();
      await sleep(ms);
      const after = progress();
      const isStill = after.commits === before.commits && after.viewUpdates === before.viewUpdates;
      if (isStill && after.cpuMs - before.cpuMs < QUIET_CPU_MS) return;
    }
    throw new Error("The app never went quiet.");
  };

  let lastPress = { pageX: Infinity, pageY: Infinity, at: 0 };
  const aimAt = async (wanted) => {
    const { pageX, pageY } = await see(wanted);
    if (Math.hypot(pageX - lastPress.pageX, pageY - lastPress.pageY) < DOUBLE_TAP.reach) {
      await sleep(Math.max(0, lastPress.at + DOUBLE_TAP.ms - Date.now()));
    }
    return see(wanted);
  };

  /**
   * Touches a `Pressable`: by its name, as a person who looks first, or at once given its box. The
   * site plan listens for gestures instead: see `tap`.
   */
  const press = async (target, { holdMs = 20 } = {}) => {
    const { view, pageX, pageY } = target.view ? target : await aimAt(target);
    const touch = {
      ...{ identifier: 0, target: view.tag, timestamp: Date.now() },
      ...{ pageX: pageX + 2, pageY: pageY + 2, locationX: 2, locationY: 2 },
    };
    fabric.emit(view, "topTouchStart", { ...touch, touches: [touch], changedTouches: [touch] });
    await sleep(holdMs);
    fabric.emit(view, "topTouchEnd", { ...touch, touches: [], changedTouches: [touch] });
    lastPress = { pageX, pageY, at: Date.now() };
  };

  const type = async (label, text) => {
    const field = () => findAll(label).findLast(({ name }) => /TextInput/.test(name));
    const { view } = await until(field, label);
    view.changeCount = (view.changeCount ?? 0) + 1;
    fabric.emit(view, "topChange", { text, eventCount: view.changeCount });
    await sleep(80);
  };

  /** Works a switch, once it is enabled. */
  const toggle = async (label) => {
    const isReady = ({ name, props }) => /Switch$/.test(name) && (props.enabled ?? !props.disabled);
    const look = () => findAll(label).findLast(isReady);
    const { view, props } = await until(look, label);
    fabric.emit(view, "topChange", { value: !(props.on ?? props.value) });
  };

  const pullToRefresh = async () => {
    const look = () => shown(({ name }) => /RefreshControl|SwipeRefresh/.test(name)).at(-1);
    fabric.emit((await until(look, "a list to pull")).view, "topRefresh");
  };

  const seeNo = (wanted) => until(() => !find(wanted), `${wanted} go`);

  return { texts, find, findAll, until, see, seeNo, settle, press, type, toggle, pullToRefresh };
};
