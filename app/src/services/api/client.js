import axios from "axios";
import { API_URL } from "../../constants/api";
import { reportError } from "../crashReports";
import ApiError from "./ApiError";
import { noteFailure } from "./connection";

export const REQUEST_TIMEOUT_MS = 15_000;

let auth = { getToken: () => null, onRefused: () => {} };

/** `getToken` may be async. `onRefused` is given the token that the server answered with a 401. */
export const setAuth = (handlers) => {
  auth = handlers;
};

/** Rejects with an ApiError. The request option `asGuest` leaves the token out. */
const client = axios.create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

client.interceptors.request.use(async (config) => {
  const token = config.asGuest ? null : await auth.getToken();
  if (token) config.headers.Authorization = `Bearer ${token}`;
  return { ...config, token };
});

const fail = (config, response) => {
  const error = new ApiError(response);
  if (error.status === null) noteFailure(error);
  if (error.status >= 500) reportError(error, `${config.method} ${config.url}`);
  if (error.status === 401 && config.token) auth.onRefused(config.token);
  throw error;
};

/** A Wi-Fi login page answers any request with 200 and HTML, which must not pass for success. */
const isOurs = ({ status, data }) => status === 204 || (data !== null && typeof data === "object");

client.interceptors.response.use(
  (response) => (isOurs(response) ? response : fail(response.config)),
  (error) => {
    if (axios.isCancel(error) || !axios.isAxiosError(error)) throw error;
    return fail(error.config, error.response);
  },
);

export default client;
