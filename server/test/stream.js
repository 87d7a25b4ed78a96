import { once } from "node:events";
import http from "node:http";
import https from "node:https";
import { createInterface } from "node:readline";

/**
 * Opens a server's event stream and waits for its greeting, kept as `hello`. `next(name)` gives
 * the data of the next event of that name; `events` holds all so far; `ended` resolves at its end.
 */
export const openStream = async ({ apiUrl, ca }, { headers } = {}) => {
  const request = (ca ? https : http).get(`${apiUrl}/events`, { agent: false, ca, headers });
  const [response] = await once(request, "response");
  const events = [];
  const taken = new Set();
  const lines = createInterface({ input: response });
  // A stream that is cut off has ended, as far as a test is concerned.
  lines.on("error", () => lines.close());
  let name;
  lines.on("line", (line) => {
    if (line.startsWith("event: ")) name = line.slice(7);
    if (line.startsWith("data: ")) events.push({ name, data: JSON.parse(line.slice(6)) });
  });
  const ended = new Promise((resolve) => response.on("close", resolve));

  const next = async (wanted) => {
    for (;;) {
      const event = events.find((each) => each.name === wanted && !taken.has(each));
      if (event) return taken.add(event) && event.data;
      await once(lines, "line");
    }
  };
  return { hello: await next("hello"), events, next, ended, close: () => response.destroy() };
};
