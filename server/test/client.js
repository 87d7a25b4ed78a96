const encode = (body) =>
  body === undefined || body instanceof FormData
    ? { body }
    : { body: JSON.stringify(body), headers: { "content-type": "application/json" } };

/** Calls the API at `apiUrl`. Each method resolves to `{status, headers, body}`. */
export const createClient = (apiUrl, token) => {
  const send = async (method, path, payload, { headers } = {}) => {
    const encoded = encode(payload);
    const response = await fetch(apiUrl + path, {
      method,
      body: encoded.body,
      headers: {
        ...encoded.headers,
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = text !== "" && response.headers.get("content-type")?.includes("json");
    const body = isJson ? JSON.parse(text) : text;
    return { status: response.status, headers: response.headers, body };
  };
  return {
    get: (path, options) => send("GET", path, undefined, options),
    post: (path, body, options) => send("POST", path, body, options),
    put: (path, body, options) => send("PUT", path, body, options),
    patch: (path, body, options) => send("PATCH", path, body, options),
    delete: (path, options) => send("DELETE", path, undefined, options),
  };
};
