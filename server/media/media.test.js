import assert from "node:assert/strict";
import { once } from "node:events";
import { readdir, utimes, writeFile } from "node:fs/promises";
import { request as httpRequest } from "node:http";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import sharp from "sharp";
import { pictureAtSize } from "../../domain/pictures.js";
import { MAX_PICTURE_BYTES, MAX_VIDEO_BYTES } from "../../domain/uploads.js";
import { startServer } from "../test/server.js";
import { fileForm } from "../test/builders/uploads.js";
import { makeVideo } from "../test/builders/videos.js";

const picture = (width, height, background = "green") =>
  sharp({ create: { width, height, channels: 4, background } });

const mp4 = (size) =>
  Buffer.concat([Buffer.from("\0\0\0\x18ftypmp42\0\0\0\0mp42isom", "latin1")], size);

async function setUp(t) {
  const server = await startServer(t);
  const editor = await server.make.editor({ developmentIds: [] });
  const incomingDir = join(server.settings.dataDir, "incoming");
  return {
    server,
    incomingDir,
    upload: (content, name) => editor.post("/editor/media", fileForm(content, name)),
    download: async (url) => Buffer.from(await (await fetch(server.origin + url)).arrayBuffer()),
    filesLeft: async () => [
      ...(await readdir(server.settings.mediaDir)),
      ...(await readdir(incomingDir)),
    ],
    /** Sends the start of a file and leaves the request open. */
    startUpload(firstBytes, headers) {
      const request = httpRequest(`${server.apiUrl}/editor/media`, {
        method: "POST",
        headers: {
          authorization: `Bearer ${editor.token}`,
          "content-type": "multipart/form-data; boundary=edge",
          ...headers,
        },
      });
      request.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n');
      request.write(firstBytes);
      return request;
    },
    editor,
  };
}

test("a photo is turned upright, loses its position and comes in three sizes", async (t) => {
  const { upload, download } = await setUp(t);
  const photo = await picture(3000, 1500)
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 3/1 0/1" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(photo).metadata()).exif);

  const { status, body } = await upload(photo, "IMG_0001.txt");
  assert.equal(status, 201);
  assert.match(body.url, /^\/media\/[\da-f-]{36}\/screen\.webp$/);
  for (const [size, height] of Object.entries({ list: 720, screen: 1440, zoom: 3000 })) {
    const copy = await sharp(await download(pictureAtSize(body.url, size))).metadata();
    assert.deepEqual([copy.width, copy.height, copy.exif], [height / 2, height, undefined]);
  }
});

test("print, greyscale and 16-bit pictures keep their colours", async (t) => {
  const { upload, download } = await setUp(t);
  const grey = () => picture(40, 40, "#808080").removeAlpha();
  const pictures = [
    grey().toColourspace("cmyk").withIccProfile("cmyk").jpeg(),
    grey().toColourspace("b-w").png(),
    grey().toColourspace("rgb16").png(),
  ];
  for (const source of pictures) {
    const { body } = await upload(await source.toBuffer());
    const { channels } = await sharp(await download(pictureAtSize(body.url, "zoom"))).stats();
    for (const { mean } of channels) assert.ok(Math.abs(mean - 128) < 20, `grey became ${mean}`);
  }
});

test("a video may exceed a picture's limit, and is served in ranges and cached", async (t) => {
  const { server, upload, download } = await setUp(t);
  const video = await makeVideo({ frames: 11, frameBytes: MAX_PICTURE_BYTES / 10 });
  const { body } = await upload(video, "../../tour.html");
  assert.match(body.url, /^\/media\/[\da-f-]{36}\/video\.mp4$/);
  const stored = await download(body.url);
  assert.ok(stored.length > MAX_PICTURE_BYTES);
  assert.ok(stored.indexOf("moov") < stored.indexOf("mdat"), "the index is not first");

  const response = await fetch(server.origin + body.url, { headers: { range: "bytes=4-7" } });
  assert.equal(response.status, 206);
  assert.equal(await response.text(), "ftyp");
  assert.equal(response.headers.get("content-range"), `bytes 4-7/${stored.length}`);
  assert.equal(response.headers.get("content-type"), "video/mp4");
  assert.equal(response.headers.get("cache-control"), "public, max-age=31536000, immutable");
});

test("the media folder cannot be listed, and a missing file is not cached", async (t) => {
  const { server } = await setUp(t);
  assert.equal((await fetch(`${server.origin}/media/`)).ok, false);
  const missing = await fetch(`${server.origin}/media/none/screen.webp`);
  assert.deepEqual([missing.status, missing.headers.get("cache-control")], [404, "no-store"]);
});

test("anything else is refused with the reason, and leaves no file", async (t) => {
  const { upload, filesLeft } = await setUp(t);
  const photo = await picture(800, 800).jpeg({ quality: 100 }).toBuffer();
  const huge = await picture(11_000, 11_000).jpeg({ optimiseCoding: false }).toBuffer();
  const [video, webm] = [await makeVideo(), await makeVideo({ format: "webm" })];
  const refusals = [
    ["<html><script>alert(1)</script>", 415, /not a picture or a video/],
    ['<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>', 415, /not a picture/],
    [Buffer.concat([Buffer.from("%PDF-1.7\n")], 3_000_000), 415, /\.pdf file/],
    ["\0\0\0\x18ftypheic\0\0\0\0mif1heic", 415, /HEIC photo as a JPEG/],
    ["", 400, /empty/],
    [photo.subarray(0, photo.length / 2), 400, /damaged or incomplete/],
    [Buffer.concat([photo], MAX_PICTURE_BYTES + 1), 413, /up to 40 MB/],
    [mp4(5000), 400, /video is damaged or incomplete/],
    [video.subarray(0, video.length / 2), 400, /incomplete/],
    [webm.subarray(0, webm.length / 2), 400, /incomplete/],
    [Buffer.from(video.toString("latin1").replace("vp08", "mp4v"), "latin1"), 415, /H\.264/],
    [huge, 413, /up to 120 megapixels/],
  ];
  for (const [content, status, reason] of refusals) {
    const answer = await upload(content, "photo.jpg");
    assert.match(answer.body.error.message, reason);
    assert.equal(answer.status, status);
  }
  assert.deepEqual(await filesLeft(), []);
});

test("a request without a file is refused", async (t) => {
  const { editor } = await setUp(t);
  for (const body of [undefined, { url: "/media/a" }, new FormData()]) {
    const answer = await editor.post("/editor/media", body);
    assert.equal(answer.status, 400);
    assert.ok(answer.body.error.fields.file);
  }
});

test("a wrong file is refused before it has all arrived", async (t) => {
  const { startUpload } = await setUp(t);
  const request = startUpload(Buffer.alloc(10_000, "text "));
  const [response] = await once(request, "response");
  assert.equal((await json(response)).error.code, "unsupported_type");
  request.destroy();
});

test("a file declared over its limit is refused at its start", { timeout: 30_000 }, async (t) => {
  const { startUpload, filesLeft } = await setUp(t);
  const photo = await picture(80, 80).jpeg().toBuffer();
  for (const [start, limit, reason] of [
    [mp4(500_000), MAX_VIDEO_BYTES, /video can be up to 500 MB/],
    [Buffer.concat([photo], 500_000), MAX_PICTURE_BYTES, /picture can be up to 40 MB/],
  ]) {
    const request = startUpload(start, { "content-length": limit * 2 });
    const [response] = await once(request, "response", { signal: t.signal });
    assert.match((await json(response)).error.message, reason);
    request.destroy();
  }
  assert.deepEqual(await filesLeft(), []);
});

test("an upload that breaks off leaves no file", { timeout: 30_000 }, async (t) => {
  const { startUpload, filesLeft } = await setUp(t);
  const unfinished = startUpload(mp4(100_000)).end();
  const [response] = await once(unfinished, "response");
  assert.match((await json(response)).error.message, /did not arrive whole/);

  const dropped = startUpload(mp4(100_000));
  while ((await filesLeft()).length === 0) await pause(10);
  await once(dropped.destroy(), "error");
  while ((await filesLeft()).length > 0) await pause(10);
});

test("a restart clears abandoned uploads, but not one in progress", async (t) => {
  const { server, incomingDir, filesLeft } = await setUp(t);
  for (const name of ["abandoned", "in-progress"]) await writeFile(join(incomingDir, name), "…");
  await utimes(join(incomingDir, "abandoned"), 0, 0);
  await server.stop();
  await server.start();
  assert.deepEqual(await filesLeft(), ["in-progress"]);
});

test("guests and buyers cannot upload", async (t) => {
  const { server, filesLeft } = await setUp(t);
  const form = fileForm(await picture(10, 10).png().toBuffer());
  assert.equal((await server.guest.post("/editor/media", form)).status, 401);
  assert.equal((await (await server.make.buyer()).post("/editor/media", form)).status, 403);
  assert.deepEqual(await filesLeft(), []);
});
