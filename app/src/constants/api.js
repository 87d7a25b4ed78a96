import Constants from "expo-constants";

const { extra, hostUri = "localhost" } = Constants.expoConfig;

/** From API_URL at build time. Without it, a development build tries the computer that bundles it. */
export const SERVER_URL = extra.serverUrl ?? `http://${hostUri.split(":")[0]}:3000`;
export const API_URL = `${SERVER_URL}/api`;
