/** The browser build is served by the server that it talks to. */
export const SERVER_URL = window.location.origin;
export const API_URL = `${SERVER_URL}/api`;
