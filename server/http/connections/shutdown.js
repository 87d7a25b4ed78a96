const SWEEP_EVERY_MS = 50;
const GRACE_MS = 10_000;

/**
 * Lets the requests in hand finish when the server closes, then drops their connections. Node would
 * wait on each until it timed out, and on a browser's spare one that never sent a request.
 */
export const closeConnectionsOnShutdown = (app) => {
  const sockets = new Set();
  const watch = (socket) => {
    sockets.add(socket);
    socket.on("close", () => sockets.delete(socket));
  };
  // Under TLS the first has read a handshake, and only the second shows that no request followed.
  app.server.on("connection", watch).on("secureConnection", watch);

  let sweeper;
  app.addHook("preClose", async () => {
    const deadline = Date.now() + GRACE_MS;
    sweeper = setInterval(() => {
      app.server.closeIdleConnections();
      for (const socket of sockets) {
        if (socket.bytesRead === 0 || Date.now() > deadline) socket.destroy();
      }
    }, SWEEP_EVERY_MS);
  });
  app.addHook("onClose", async () => clearInterval(sweeper));
};
