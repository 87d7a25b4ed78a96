import { readLink, tidyLink } from "@new-homes/domain/links";
import { PUBLIC_LINKS } from "@new-homes/domain/publicLinks";
import { getStateFromPath } from "@react-navigation/native";
import { Platform } from "react-native";
import { SERVER_URL } from "../constants/api";
import { iosLinks } from "./iosLinks";

const DEVELOPMENT = "developments/:developmentId";

const editorScreens = {
  EditorHome: "",
  Inbox: "inbox",
  NewDevelopment: "new",
  EditorDevelopment: DEVELOPMENT,
  DetailsForm: `${DEVELOPMENT}/details`,
  SalesSuiteForm: `${DEVELOPMENT}/sales-suite`,
  ReleaseTimeForm: `${DEVELOPMENT}/release-time`,
  Releases: `${DEVELOPMENT}/releases`,
  ReleaseForm: `${DEVELOPMENT}/releases/:recordId`,
  Preview: {
    path: `${DEVELOPMENT}/preview`,
    initialRouteName: "Development",
    screens: { Development: "", Plot: "plot", FloorPlan: "floor-plan", Tour: "tour" },
  },
  HouseTypes: `${DEVELOPMENT}/house-types`,
  HouseTypeForm: `${DEVELOPMENT}/house-types/:recordId`,
  Plots: `${DEVELOPMENT}/plots`,
  PlotForm: `${DEVELOPMENT}/plots/:recordId`,
  PriceList: `${DEVELOPMENT}/price-list`,
  Offers: `${DEVELOPMENT}/offers`,
  OfferForm: `${DEVELOPMENT}/offers/:recordId`,
  Media: `${DEVELOPMENT}/media`,
  MediaForm: `${DEVELOPMENT}/media/:recordId`,
};

const [tabs, stack] = [{}, {}];
for (const [screen, { path, isInTabBar }] of Object.entries(PUBLIC_LINKS)) {
  (isInTabBar ? tabs : stack)[screen] = path.slice(1);
}

/** A link that is cut short goes to NotFound, which looks for its record. */
const stateOf = (path, config) => {
  const { link } = readLink(path);
  if (link) return getStateFromPath(link, config);
  return { index: 1, routes: [{ name: "Tabs" }, { name: "NotFound", path: tidyLink(path) }] };
};

/** The same paths open the phone app and the browser build. */
export const linking = {
  ...(Platform.OS === "ios" && iosLinks),
  prefixes: ["newhomes://", SERVER_URL],
  // A development build is launched by a link of its own, which names no screen.
  filter: (url) => !url.includes("expo-development-client"),
  getStateFromPath: stateOf,
  config: {
    // A shared link opens with the map behind it, so Back always leads somewhere.
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          ...tabs,
          Editor: { path: tabs.Editor, initialRouteName: "EditorHome", screens: editorScreens },
        },
      },
      ...stack,
      // Nobody shares these, so a phone does not hand them to the app.
      Updates: "updates",
      AlertSettings: "alert-settings",
      SignIn: "sign-in",
      Register: "register",
      ForgotPassword: "forgot-password",
      NotFound: "*",
    },
  },
};
