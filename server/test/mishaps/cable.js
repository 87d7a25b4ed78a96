import { once } from "node:events";
import { connect, createServer } from "node:net";

/**
 * Stands between a server and the test's own PostgreSQL: `{url, cut, mend}`. Once cut it passes
 * nothing and closes nothing, as when the database hangs or its host vanishes.
 */
export const layCable = async (t, databaseUrl) => {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let isCut = false;
  const relay = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(target.port, target.hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from.on("error", () => to.destroy()));
      if (!isCut) from.pipe(to);
    }
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  const dropAll = () => sockets.forEach((socket) => socket.destroy());
  t.after(() => relay.close(dropAll()));
  return {
    url: Object.assign(new URL(target), { port: relay.address().port }).href,
    cut: () => {
      isCut = true;
      for (const socket of sockets) socket.unpipe();
    },
    mend: () => {
      isCut = false;
      dropAll();
    },
  };
};
