/** A refusal that the client may show. `details` join `code` and `message` in the answer. */
export class ApiError extends Error {
  constructor(statusCode, code, message, { headers = {}, ...details } = {}) {
    super(message);
    Object.assign(this, { statusCode, code, headers, details });
  }
}

/** `fields` maps each field to the text shown beside it. */
export const invalid = (fields, message = Object.values(fields)[0]) =>
  new ApiError(400, "invalid", message, { fields });

export const unauthorised = (message = "Sign in to continue.") =>
  new ApiError(401, "unauthorised", message);

export const forbidden = (message = "You do not have access to this.") =>
  new ApiError(403, "forbidden", message);

export const notFound = (what) => new ApiError(404, "not_found", `${what} was not found.`);

export const conflict = (message, details) => new ApiError(409, "conflict", message, details);

/** A conflict that a form shows beside one field. */
export const fieldConflict = (field, message) =>
  conflict(message, { fields: { [field]: message } });

export const tooLarge = (message) => new ApiError(413, "too_large", message);

export const unsupportedType = (message) => new ApiError(415, "unsupported_type", message);

export const tooManyRequests = (retryAfterS, message = "Too many attempts. Try again shortly.") =>
  new ApiError(429, "too_many_requests", message, { headers: { "retry-after": retryAfterS } });
