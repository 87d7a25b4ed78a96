// What a browser forgives and a phone does not, checked with NativeWind switched on.
import { getStateFromPath } from "@react-navigation/native";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import postcss from "postcss";
import { AccessibilityInfo, Keyboard, Modal, Platform } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { launchApp, startServer } from "../test/launchApp";
import { phoneFaults, plainFunctionsIn } from "../test/phoneRules";
import { showPicture } from "../test/showPicture";
import { applyStylesheet, compileCss, toNativeStyles } from "../test/stylesheet";
import { everyScreen, fillCatalogue } from "../../e2e/support/screens";

const css = compileCss(Platform.OS);
applyStylesheet(css);

/** By class, the CSS properties that it sets. Tailwind also finds "classes" in plain words. */
const propertiesByClass = (text) => {
  const classes = {};
  postcss.parse(text).walkDecls(/^[a-z]/, ({ prop, parent: { selector } }) => {
    const name = /^\.((\\.|[\w-])+)/.exec(selector)?.[1].replaceAll("\\", "");
    if (name?.includes("-") && !name.startsWith("web:")) (classes[name] ??= new Set()).add(prop);
  });
  return classes;
};

test("each class sets the same properties as in a browser, and NativeWind drops none", () => {
  const onPhone = propertiesByClass(css);
  expect(onPhone).toEqual(propertiesByClass(compileCss("web")));

  const { rules } = toNativeStyles(css);
  const isSpoilt = (name) => {
    const { warnings, variables, animation, container } = rules[name];
    // The last three remount a view when the class is added after its first render.
    return warnings || variables || animation || container;
  };
  expect(Object.keys(onPhone).filter(isSpoilt)).toEqual([]);
});

const launch = async (path, { isEditor } = {}) => {
  const server = await startServer();
  const records = await fillCatalogue(server, await server.makePicture());
  const signedInAs = isEditor && (await server.make.editor());
  return { records, app: await launchApp(server, path(records), { signedInAs }) };
};

test.each(["guest", "editor"])("every screen of a %s keeps the phone's rules", async (person) => {
  const { app, records } = await launch(() => "/", { isEditor: person === "editor" });
  const { navigationRef } = app.require("services/navigationRef");
  const { linking } = app.require("navigation/linking");
  const [plot] = records.development.plots;
  await app.require("services/favourites/editFavourites").savePlot(plot);
  const { addedToCompare } = app.require("redux/slices/compareSlice");
  app.require("redux/store").default.dispatch(addedToCompare(plot.id));

  const faults = [];
  for (const { path, shows } of everyScreen(records).filter((one) => one.person === person)) {
    await act(async () => navigationRef.resetRoot(getStateFromPath(path, linking.config)));
    await screen.findAllByText(shows);
    faults.push(...phoneFaults(screen.UNSAFE_root).map((fault) => `${path}: ${fault}`));
  }
  expect(faults).toEqual([]);
});

test("the site plan's gestures hold no function that the UI thread cannot call", async () => {
  await launch(({ development }) => `/developments/${development.id}/site`);
  await showPicture();
  expect(phoneFaults(screen.UNSAFE_root)).toEqual([]);
  const handlers = ["pinch", "pan", "double-tap", "tap"].map(
    (id) => getByGestureTestId(id).handlers,
  );
  // These two are only ever handed back to the JavaScript thread.
  expect(plainFunctionsIn(handlers).sort()).toEqual(["onTap", "setRestingView"]);
});

test("a modal turns with the phone, and Android's Back closes it before its screen", async () => {
  await launch(() => "/search");
  fireEvent.press(await screen.findByRole("button", { name: "Filters" }));
  await screen.findByText("Bedrooms");
  expect(phoneFaults(screen.UNSAFE_root)).toEqual([]);
  const modal = screen.UNSAFE_getByType(Modal);
  expect(modal.props.supportedOrientations).toContain("landscape");

  fireEvent(modal, "requestClose");
  await waitFor(() => expect(screen.queryByText("Bedrooms")).toBeNull());
  expect(screen.getByRole("heading", { name: "Search" })).toBeOnTheScreen();
});

test("leaving the Contact tab puts the keyboard away", async () => {
  await launch(({ development }) => `/developments/${development.id}/contact`);
  await screen.findByLabelText("Your name");
  const dismiss = jest.spyOn(Keyboard, "dismiss").mockClear();
  fireEvent.press(screen.getByRole("tab", { name: "Tours" }));
  expect(dismiss).toHaveBeenCalled();
});

test("VoiceOver, which has no live regions, is told of a field's error", async () => {
  await launch(() => "/sign-in");
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();
  fireEvent.press(await screen.findByRole("button", { name: "Sign in" }));
  const errors = (await screen.findAllByRole("alert")).map(({ props }) => props.children);
  await waitFor(() =>
    expect(announce.mock.calls.map(([words]) => words)).toEqual(
      Platform.OS === "ios" ? errors : [],
    ),
  );
});
