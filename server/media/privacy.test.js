import assert from "node:assert/strict";
import { test } from "node:test";
import { pictureAtSize } from "../../domain/pictures.js";
import { makePicture } from "../test/builders/pictures.js";
import { startServer } from "../test/server.js";
import { fileForm } from "../test/builders/uploads.js";
import { makeVideo } from "../test/builders/videos.js";

const POSITION = "+51.0632-001.3080/";

for (const format of ["mp4", "mov", "webm"]) {
  test(`a video loses its position and keeps every frame, as ${format}`, async (t) => {
    const server = await startServer(t);
    const editor = await server.make.editor();
    const video = await makeVideo({ format, frames: 10, frameBytes: 1000, position: POSITION });
    assert.ok(video.includes(POSITION));

    const { body } = await editor.post("/editor/media", fileForm(video));

    assert.ok(body.url.endsWith(`/video.${format}`));
    const stored = Buffer.from(await (await fetch(server.origin + body.url)).arrayBuffer());
    assert.equal(stored.includes(POSITION), false);
    assert.equal(stored.toString("latin1").match(/(frame){200}/g).length, 10);
  });
}

test("deleting a picture takes its file off the server, once nothing else shows it", async (t) => {
  const server = await startServer(t);
  const editor = await server.make.editor();
  const url = await makePicture(server);
  const development = await server.make.development();
  const addAndDelete = async () => {
    const { id } = await server.make.media(development, { kind: "image", url });
    assert.equal((await editor.delete(`/editor/media/${id}`)).status, 204);
    return (await fetch(server.origin + pictureAtSize(url, "zoom"))).status;
  };

  await server.change.development(development.id, { heroMediaUrl: url });
  assert.equal(await addAndDelete(), 200);

  await server.change.development(development.id, { heroMediaUrl: null });
  assert.equal(await addAndDelete(), 404);
});
