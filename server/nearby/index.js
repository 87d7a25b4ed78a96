import { isVisibleToBuyers } from "../../domain/catalogue/developments.js";
import { findById } from "../db/queries.js";
import { notFound } from "../http/errors.js";
import { idParams } from "../http/params.js";
import { findNearby } from "./findNearby.js";

const schema = {
  summary: "Schools, transport and shops within 2 km, nearest first",
  description:
    "`X-Loaded-Categories` lists the categories that have any data loaded, and `X-Credits` the " +
    "sources to credit. Both are comma-separated, and each credit is percent-encoded. " +
    "`X-Only-Stations` is true while transport is no more than the bundled railway stations.",
  tags: ["Nearby"],
  params: idParams,
};

export default async function nearby(app) {
  app.get("/developments/:id/nearby", { schema }, async (request, reply) => {
    const development = await findById(app.db, "developments", request.params.id);
    if (!development || !isVisibleToBuyers(development)) throw notFound("That development");
    const { places, categories, hasOnlyStations, credits } = await findNearby(app.db, development);
    reply.headers({
      "x-loaded-categories": categories.join(),
      "x-only-stations": String(hasOnlyStations),
      "x-credits": credits.map(encodeURIComponent).join(),
    });
    return places;
  });
}
