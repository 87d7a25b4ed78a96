import { fileURLToPath } from "node:url";
import fastifyStatic from "@fastify/static";

const PAGE = new URL("./page/", import.meta.url);
const PANNELLUM = new URL("./", import.meta.resolve("pannellum/build/pannellum.js"));

const FILES = [
  ["panorama.html", PAGE],
  ["panorama.web.js", PAGE],
  ["pannellum.js", PANNELLUM],
  ["pannellum.css", PANNELLUM],
];

/** The panorama viewer, which the app shows in a web view: `/tours/panorama.html?picture=URL`. */
export default async function tours(app) {
  await app.register(fastifyStatic, { serve: false });
  for (const [name, folder] of FILES) {
    app.get(`/tours/${name}`, { schema: { hide: true } }, (_request, reply) =>
      reply.sendFile(name, fileURLToPath(folder)),
    );
  }
}
