import { readFileSync } from "node:fs";
import { waitFor } from "@testing-library/react-native";
import { launchServices, startServer } from "../../../test/launchApp";

const uri = "file:///cache/film.mp4";
const VIDEO = readFileSync(require.resolve("../../../../demo/videos/larkfield-rise.mp4"));

const setUp = async (content = VIDEO) => {
  const server = await startServer();
  const app = await launchServices(server, { signedInAs: await server.make.editor() });
  app.device.files.set(uri, content);
  const { uploadMedia } = app.require("services/editor/uploads");
  const shares = [];
  const send = (signal) =>
    uploadMedia({ uri }, { signal, onProgress: (share) => shares.push(share) });
  return { server, app, shares, send };
};

test("a video goes from the phone's disk to the server whole, with its progress", async () => {
  const { server, shares, send } = await setUp();

  const url = await send();

  const served = await (await fetch(server.origin + url)).arrayBuffer();
  // The server wraps the frames afresh, so it is the last of them that shows that all arrived.
  expect(Buffer.from(served).includes(VIDEO.subarray(-100))).toBe(true);
  expect(shares.at(-1)).toBe(1);
});

test("a refusal gives the server's reason", async () => {
  const { send } = await setUp("<html>");
  await expect(send()).rejects.toMatchObject({
    isRefusal: true,
    message: expect.stringContaining("not a picture or a video"),
  });
});

test("with no signal it fails as any request does, and can be sent again", async () => {
  const { app, send } = await setUp();
  await app.goOffline();
  await expect(send()).rejects.toMatchObject({ isUnreachable: true });
  await app.goOnline();
  await expect(send()).resolves.toMatch(/video\.mp4$/);
});

test("a 401 ends the session", async () => {
  const { server, app, send } = await setUp();
  await server.faults.add({ path: "/editor/media", status: 401 });
  await expect(send()).rejects.toMatchObject({ status: 401 });
  expect(app.require("services/session/session").signedInId()).toBeNull();
});

test("cancelling stops it, and is not taken for a lost connection", async () => {
  const { server, app, shares, send } = await setUp();
  await server.faults.add({ path: "/editor/media", hang: true });
  const request = new AbortController();
  const sending = send(request.signal);
  await waitFor(() => expect(shares).not.toEqual([]));

  request.abort();

  await expect(sending).rejects.toMatchObject({ code: "ERR_CANCELED" });
  expect(app.require("services/api/connection").getConnection().failure).toBeNull();
});
