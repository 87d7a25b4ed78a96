import { MAX_VIDEO_BYTES } from "../../../domain/uploads.js";

/** For a connection on which nothing moves either way. A stream's pings keep it open. */
export const SILENCE_LIMIT_MS = 120_000;

const CHECK_EVERY_MS = 30_000;
const LEAST_BYTES_PER_CHECK = 30_000;
// The rest of a refused body is let in, so that its sender can read the reason. This ends that.
const MOST_BYTES = MAX_VIDEO_BYTES * 1.2;

const hasBody = ({ headers }) => headers["content-length"] > 0 || "transfer-encoding" in headers;

/**
 * Drops a request whose body comes at under 1 kB a second. One limit on time could not do this: it
 * would have to allow hours, for a video sent from a building site.
 */
export const cutOffSlowBodies = (app) => {
  const arriving = new Map();
  app.server.on("request", (request) => {
    if (!hasBody(request)) return;
    const { socket } = request;
    arriving.set(socket, { request, atStart: socket.bytesRead, atLastCheck: -Infinity });
  });
  const forgetOnClose = (socket) => socket.on("close", () => arriving.delete(socket));
  app.server.on(app.settings.tls ? "secureConnection" : "connection", forgetOnClose);

  const check = (progress, socket) => {
    const { request, atStart, atLastCheck } = progress;
    if (request.complete) return arriving.delete(socket);
    progress.atLastCheck = socket.bytesRead;
    const isWaitingForUs = request.readableLength >= request.readableHighWaterMark;
    const isSlow = socket.bytesRead - atLastCheck < LEAST_BYTES_PER_CHECK && !isWaitingForUs;
    if (isSlow || socket.bytesRead - atStart > MOST_BYTES) socket.destroy();
  };

  let timer;
  app.addHook("onReady", async () => {
    timer = setInterval(() => arriving.forEach(check), CHECK_EVERY_MS);
  });
  app.addHook("onClose", async () => clearInterval(timer));
};
