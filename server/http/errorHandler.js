import { isForeignKeyViolation } from "../db/queries.js";
import { outageOf } from "../outages.js";
import { ApiError, conflict, invalid } from "./errors.js";

const CODES = {
  401: "unauthorised",
  403: "forbidden",
  404: "not_found",
  413: "too_large",
  415: "unsupported_type",
};

const OUTAGES = {
  disk: [507, "disk_full", "The server has no room left to save that. Try again later."],
  readOnly: [503, "read_only", "The server cannot save anything just now. Try again later."],
  database: [503, "unavailable", "The server cannot reach its database. Try again shortly."],
};

const fromValidation = ({ validation, validationContext }) => {
  const fields = {};
  for (const { instancePath, message } of validation) {
    fields[instancePath.slice(1).replaceAll("/", ".") || validationContext] ??= message;
  }
  return invalid(fields);
};

const toApiError = (error) => {
  if (error instanceof ApiError) return error;
  if (error.validation) return fromValidation(error);
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, CODES[error.statusCode] ?? "invalid", error.message);
  }
  // Routes check what a write refers to, so the database only refuses one that a deletion overtook.
  if (isForeignKeyViolation(error)) {
    return conflict("Something that this needs has just been deleted, so nothing was saved.");
  }
  const outage = outageOf(error);
  if (outage) return new ApiError(...OUTAGES[outage]);
  return new ApiError(500, "server_error", "The server could not do that. Try again shortly.");
};

/** Gives every failure the one shape `{error: {code, message, fields?}}`. */
export const errorHandler = (error, request, reply) => {
  const { statusCode, code, message, headers, details } = toApiError(error);
  if (statusCode >= 500) {
    // Not the whole error: PostgreSQL's `detail` quotes the row, which can be personal.
    const cause = statusCode === 500 ? { stack: error.stack } : { reason: error.message };
    const fault = { code: error.code, ...cause };
    request.log.error({ route: request.routeOptions?.url, fault }, "request failed");
  }
  return reply
    .code(statusCode)
    .headers({ ...headers, "cache-control": "no-store" })
    .type("application/json")
    .send(JSON.stringify({ error: { code, message, ...details } }));
};
