const SERVER_DATA = /\/(api|media)\//;

/**
 * Aeroplane mode for an installed app: its own files still load, so it can be reopened, but nothing
 * else does. Resolves to the function that brings the network back.
 */
export const loseSignal = async (server, page) => {
  await page.context().route(SERVER_DATA, (route) => route.abort("internetdisconnected"));
  server.app.server.closeAllConnections();
  return () => page.context().unroute(SERVER_DATA);
};

/** Resolves once the device's storage holds this text, so that a reload cannot lose it. */
export const untilStored = (page, text) =>
  page.waitForFunction((wanted) => Object.values(localStorage).join().includes(wanted), text, {
    polling: 50,
  });

/** Starts a list of the API addresses that the page asks for, the event stream apart. */
export const recordRequests = (page) => {
  const paths = [];
  page.on("request", (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith("/api/") && pathname !== "/api/events") paths.push(pathname);
  });
  return paths;
};

/** Notes each write to storage. The function it gives lists them once `lastKey` is written. */
export const recordWrites = async (page) => {
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    window.writes = [];
    Storage.prototype.setItem = function (key, value) {
      window.writes.push({ key, length: value.length });
      setItem.call(this, key, value);
    };
  });
  return async (lastKey) => {
    await page.waitForFunction((last) => window.writes.some(({ key }) => key === last), lastKey);
    return page.evaluate(() => window.writes);
  };
};
