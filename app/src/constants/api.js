import Constants from "expo-constants";

/** The server's origin, which app.config.js takes from the environment at build time. */
export const SERVER_URL = Constants.expoConfig.extra.serverUrl;
export const API_URL = `${SERVER_URL}/api`;
