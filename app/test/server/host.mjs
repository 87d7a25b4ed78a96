// Runs the real server for a Jest test, which cannot load its ES modules, and makes calls for it.
import { makePicture } from "../../../server/test/builders/pictures.js";
import { startServer } from "../../../server/test/server.js";

const start = async (options) => {
  const server = await startServer(null, options);
  return {
    ...server,
    makePicture: () => makePicture(server),
    requests: () => server.faults.requests,
    app: undefined,
    db: undefined,
  };
};

const functions = [start];

const isPlain = (value) => Array.isArray(value) || value?.constructor === Object;

/** Data is copied, and functions stay here to be called by number. */
const pack = (value) => {
  if (typeof value === "function") return { remote: functions.push(value) - 1 };
  if (value instanceof Headers) return Object.fromEntries(value);
  if (typeof value !== "object" || value === null) return value;
  if (!isPlain(value)) return undefined;
  if (Array.isArray(value)) return value.map((item) => pack(item));
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, pack(item)]));
};

process.on("message", async ({ id, remote, args }) => {
  try {
    process.send({ id, result: pack(await functions[remote](...args)) });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});

process.on("disconnect", () => process.exit());
