import { onlineManager } from "@tanstack/react-query";
import { act, render, waitFor } from "@testing-library/react-native";
import Constants from "expo-constants";
import { holdLink } from "expo-linking";
import { AppState, Linking, Platform } from "react-native";
import createSignal from "../src/utils/createSignal";
import { beginLaunch, createDevice } from "./createDevice";
import { closeServers, stopHost } from "./server/startServer";

export { createDevice } from "./createDevice";
export { startServer } from "./server/startServer";

const running = new Set();
const appStates = createSignal();

const setAppState = (state) =>
  act(async () => {
    AppState.currentState = state;
    appStates.emit(state);
  });

/** Loads the app's modules afresh, as a new process on that device would. */
const startProcess = (server, device) => {
  const launch = beginLaunch(device);
  Constants.expoConfig.extra.serverUrl = server.origin;
  AppState.currentState = "active";
  AppState.addEventListener = (name, listener) => ({
    remove: name === "change" ? appStates.subscribe(listener) : () => {},
  });
  onlineManager.setOnline(true);
  jest.resetModules();
  require("./device/network");

  const setOnline = async (isOnline) => {
    device.isOnline = isOnline;
    device.networkChanges.emit();
  };
  const app = {
    device,
    /** This launch's copy of a module, by its path under src. Call it before the next launch. */
    require: (name) => require(`../src/${name}`),
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    toBackground: () => setAppState("background"),
    toForeground: () => setAppState("active"),
    onKill: () => {},
    /** Whatever the app had not yet stored is lost. */
    kill: async () => {
      if (!running.delete(app)) return;
      launch.isRunning = false;
      await app.onKill();
    },
  };
  running.add(app);
  return app;
};

const signIn = (app, user) => app.require("services/session/session").beginSession(user.token);

/** Starts everything but the screens. Several can run at once, each on its own device. */
export const launchServices = async (server, { device = createDevice(), signedInAs } = {}) => {
  const app = startProcess(server, device);
  const { restoreDevice, startServices } = app.require("services/startServices");
  await restoreDevice();
  app.onKill = startServices();
  if (signedInAs) await signIn(app, signedInAs);
  return app;
};

/**
 * Renders the whole app, opened by a link to `path`. `signedInAs` is a user from `server.make`.
 * `restart(path)` kills it and resolves to a new launch on the same device.
 */
export const launchApp = async (server, path = "/", options = {}) => {
  const { device = createDevice(), signedInAs } = options;
  if (signedInAs) {
    const earlier = await launchServices(server, { device, signedInAs });
    await earlier.require("redux/store").confirmStored("session");
    await earlier.kill();
  }
  const app = startProcess(server, device);
  const link = `newhomes://${path.slice(1)}`;
  // On iOS the background task may have started the runtime, and then only Expo knows the link.
  Linking.getInitialURL.mockResolvedValue(Platform.OS === "ios" ? null : link);
  holdLink(link);
  const App = require("../App").default;
  const { unmount } = render(<App />);
  app.onKill = unmount;
  app.restart = async (nextPath = path) => {
    await app.kill();
    return launchApp(server, nextPath, { device });
  };
  const { navigationRef } = app.require("services/navigationRef");
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return app;
};

afterEach(async () => {
  for (const app of running) await app.kill();
  await closeServers();
});

afterAll(stopHost);
