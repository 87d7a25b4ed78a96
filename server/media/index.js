import { mkdir } from "node:fs/promises";
import fastifyStatic from "@fastify/static";
import { editorRoute } from "../catalogue/editor/checks.js";
import { acceptUploads } from "../http/upload.js";
import { noteUploadsInUse } from "./keeping/unusedUploads.js";
import { prepareIncoming, receiveMedia } from "./receiveMedia.js";

const uploadRoute = editorRoute({
  summary: "Upload a picture or a video as the multipart field `file`, and get its `url`",
});

export default async function media(app) {
  const { settings } = app;
  await mkdir(settings.mediaDir, { recursive: true });
  await prepareIncoming(settings);
  await acceptUploads(app);
  app.catalogue.onWrite(async ({ trx, touchedDetails }) => {
    if (touchedDetails.size > 0) await noteUploadsInUse(trx);
  });

  // A stored file never changes: a new upload gets a new address.
  await app.register(fastifyStatic, {
    root: settings.mediaDir,
    prefix: "/media/",
    maxAge: "1y",
    immutable: true,
    index: false,
    decorateReply: false,
  });

  app.post("/api/editor/media", uploadRoute, async (request, reply) => {
    const url = await receiveMedia(request, settings);
    return reply.code(201).send({ url });
  });
}
