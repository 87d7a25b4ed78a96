import assert from "node:assert/strict";
import { test } from "node:test";
import { pictureAtSize } from "../../domain/pictures.js";
import { makePicture } from "../test/builders/pictures.js";
import { startServer } from "../test/server.js";
import { fileForm } from "../test/builders/uploads.js";

const POSITION = "+51.0632-001.3080/";

const box = (type, ...parts) => {
  const bytes = Buffer.concat([`    ${type}`, ...parts].map((part) => Buffer.from(part, "latin1")));
  bytes.writeUInt32BE(bytes.length);
  return bytes;
};

const MP4 = box("ftyp", "mp42\0\0\0\0mp42isom");

test("a video loses its position, and every frame stays where it was", async (t) => {
  const server = await startServer(t);
  const editor = await server.make.editor();
  const frames = "\0\0\0\x01mdat\0\0\0\0\0\0\0\x1cmeta in film";
  const video = (tag) =>
    Buffer.concat([
      MP4,
      Buffer.from(frames, "latin1"),
      box("moov", tag("udta"), box("trak", box("tkhd", "size"), tag("udta")), tag("meta")),
    ]);
  const located = box("©xyz", POSITION);

  const { body } = await editor.post(
    "/editor/media",
    fileForm(video((type) => box(type, located))),
  );

  assert.deepEqual(
    Buffer.from(await (await fetch(server.origin + body.url)).arrayBuffer()),
    video(() => box("free", Buffer.alloc(located.length))),
  );
});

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
