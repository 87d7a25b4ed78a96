import { waitFor } from "@testing-library/react-native";
import { notificationCentre } from "expo-notifications";
import { createDevice, launchApp } from "../launchApp";

export const RELEASE = "New development: Larkfield Rise";
export const OFFER = "New offer at Larkfield Rise";

/** A buyer with alerts on for all developments, and a phone of theirs that has not yet run the app. */
export const optedInPhone = async (server, { permission = "granted", ...choices } = {}) => {
  const buyer = await server.make.buyer();
  await buyer.put("/alert-preferences", { enabled: true, developmentIds: [], ...choices });
  const device = createDevice();
  const centre = Object.assign(notificationCentre(device), { permission });
  const titles = () => centre.delivered.map(({ title }) => title);
  return { buyer, device, centre, titles };
};

export const untilListening = async (app) => {
  const { default: store, confirmStored } = app.require("redux/store");
  const { getConnection } = app.require("services/api/connection");
  await waitFor(() => expect(store.getState().alerts.isListening).toBe(true));
  await waitFor(() => expect(getConnection().isStreamCurrent).toBe(true));
  await collectNow(app);
  await confirmStored("alerts");
};

/** Resolves after a whole collection, so whatever was going to be shown has been. */
export const collectNow = (app) => app.require("services/alerts/collectAlerts").default();

/** The whole app, signed in on such a phone, registered and listening. */
export const launchOptedIn = async (server, { path = "/", ...choices } = {}) => {
  const phone = await optedInPhone(server, choices);
  const app = await launchApp(server, path, { device: phone.device, signedInAs: phone.buyer });
  await untilListening(app);
  return { ...phone, app };
};

export const currentRoute = (app) => {
  const { name, params } = app.require("services/navigationRef").navigationRef.getCurrentRoute();
  return { name, ...params };
};
