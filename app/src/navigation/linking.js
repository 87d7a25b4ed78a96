import { readLink, tidyLink } from "@new-homes/domain/links";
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
          Map: "",
          Search: "search",
          Favourites: "favourites",
          Account: "account",
          Editor: { path: "editor", initialRouteName: "EditorHome", screens: editorScreens },
        },
      },
      Development: "developments/:developmentId/:tab?",
      Tour: "developments/:developmentId/tours/:mediaId",
      Plot: "plots/:plotId",
      FloorPlan: "plots/:plotId/floor-plan",
      Compare: "compare",
      Updates: "updates",
      SignIn: "sign-in",
      Register: "register",
      ForgotPassword: "forgot-password",
      Privacy: "privacy",
      NotFound: "*",
    },
  },
};

/** The screen that a link opens, as `{name, params}`. */
export const routeOf = (link) => stateOf(link, linking.config).routes.at(-1);
