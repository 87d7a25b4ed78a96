import { SERVER_URL } from "../constants/api";

/** The same paths open the phone app and the browser build. */
export const linking = {
  prefixes: ["newhomes://", SERVER_URL],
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
          Editor: "editor",
        },
      },
      Development: "developments/:developmentId/:tab?",
      Tour: "developments/:developmentId/tours/:mediaId",
      Plot: "plots/:plotId",
      FloorPlan: "plots/:plotId/floor-plan",
      Compare: "compare",
      SignIn: "sign-in",
      Register: "register",
      ForgotPassword: "forgot-password",
      Privacy: "privacy",
    },
  },
};
