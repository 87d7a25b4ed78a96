import axios from "axios";
import { API_URL } from "../../constants/api";
import { reportError } from "../../utils/crashes/crashReports";
import ApiError from "./ApiError";
import { noteFailure } from "./connection";

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Rejects with an ApiError. services/session adds the token, and the `signedInAs` option. No answer
 * means that the app is offline, unless the request `failsAlone`.
 */
const client = axios.create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

const fail = (config, response) => {
  const error = new ApiError(config, response);
  if (error.status === null && !config.failsAlone) noteFailure(error);
  if (error.status >= 500) reportError(error, `${config.method} ${config.url}`);
  throw error;
};

/** A Wi-Fi login page answers any request with 200 and HTML, which must not pass for success. */
const isOurs = ({ headers, data }) => (headers["content-type"] ? typeof data === "object" : !data);

client.interceptors.response.use(
  (response) => (isOurs(response) ? response : fail(response.config)),
  (error) => {
    if (axios.isCancel(error) || !axios.isAxiosError(error)) throw error;
    return fail(error.config, error.response);
  },
);

export default client;
