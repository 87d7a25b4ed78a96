import assert from "node:assert/strict";
import { test } from "node:test";
import { echoNetwork, secureRequest } from "../test/https.js";
import { NGINX, startNginx } from "../test/nginx.js";
import { startServer } from "../test/server.js";
import { openStream } from "../test/stream.js";
import { fileForm } from "../test/builders/uploads.js";
import { makeVideo } from "../test/builders/videos.js";

const skip = !NGINX && !process.env.CI && "nginx is not installed";

test("behind the manual's nginx", { skip }, async (t) => {
  const env = { TRUST_PROXY: "127.0.0.1" };
  const server = await startServer(t, { env, plugins: [echoNetwork] });
  const proxy = await startNginx(t, server);
  const { plots } = await server.make.development();

  await t.test("each event is passed on as it happens", async () => {
    const stream = await openStream(proxy);
    await server.change.plot(plots[0].id, { priceGbp: 440_000 });
    assert.equal((await stream.next("plots")).plots[0].priceGbp, 440_000);
    stream.close();
  });

  // Only Linux has a second loopback address without being asked.
  const localAddress = process.platform === "linux" ? "127.0.0.2" : "127.0.0.1";
  await t.test("throttles count the real client, whatever it claims", async () => {
    const headers = { "x-forwarded-for": "198.51.100.1" };
    const { body } = await secureRequest(proxy, "/network", { localAddress, headers });
    assert.equal(body, localAddress);
  });

  await t.test("a video past nginx's usual limit goes in, and plays from the middle", async () => {
    const { token } = await server.make.editor();
    const video = await makeVideo({ frames: 20, frameBytes: 1_000_000 });
    const form = new Response(fileForm(video));
    const upload = await secureRequest(proxy, "/api/editor/media", {
      method: "POST",
      headers: { authorization: `Bearer ${token}`, ...Object.fromEntries(form.headers) },
      body: Buffer.from(await form.arrayBuffer()),
    });
    const part = await secureRequest(proxy, JSON.parse(upload.body).url, {
      headers: { range: "bytes=100-199" },
    });
    assert.match(part.headers["content-range"], /^bytes 100-199\/20\d{6}$/);
  });

  await t.test("a restart ends the stream, and a phone reconnects where it was", async () => {
    const stream = await openStream(proxy);
    await Promise.all([server.stop(), stream.ended]);
    await server.start();
    assert.deepEqual((await openStream(proxy)).hello, stream.hello);
  });
});
