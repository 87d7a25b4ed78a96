import { savePicture } from "../../server/media/pictureStore.js";
import { drawFloorPlan } from "../pictures/floorPlan.js";
import { drawSitePlan } from "../pictures/sitePlan.js";
import {
  drawAerialView,
  drawHousePortrait,
  drawPondView,
  drawStreetScene,
} from "../pictures/views.js";
import { floorsOf } from "../sample/floors.js";
import { buildScene } from "../scene/landscape.js";

/** Returns a function that draws and stores a development's pictures, and adds them to its records. */
export function createIllustrator(mediaDir) {
  const save = async (drawing) => savePicture(mediaDir, await drawing);

  // Developments share house types, so each floor is drawn once.
  const floorPlanUrls = new Map();
  const floorPlansOf = (houseType) => {
    if (!floorPlanUrls.has(houseType)) {
      floorPlanUrls.set(
        houseType,
        Promise.all(floorsOf(houseType).map((floor) => save(drawFloorPlan(floor)))),
      );
    }
    return floorPlanUrls.get(houseType);
  };

  async function illustrateHouseType(record, site, scene, light) {
    const lot = site.lots.find(({ houseType }) => houseType.name === record.name);
    const [imageUrl, urls] = await Promise.all([
      save(drawHousePortrait(scene, lot, light)),
      floorPlansOf(lot.houseType),
    ]);
    const floorPlans = record.floorPlans.map((floor, index) => ({
      ...floor,
      imageUrl: urls[index],
    }));
    return { ...record, imageUrl, floorPlans };
  }

  return async (records, source, site) => {
    const scene = buildScene(site, source);
    const { light } = source;
    const daylight = light === "dusk" ? "morning" : light;
    const views = [
      ["The street", () => drawStreetScene(scene, site.lots[source.showHome ?? 1], light)],
      [
        "Across the pond",
        () =>
          drawPondView(
            scene,
            site.lots[4],
            light === "golden" || light === "dusk" ? "noon" : "dusk",
          ),
      ],
      ["From the air", () => drawAerialView(scene, daylight)],
    ];
    const [sitePlanImageUrl, houseTypes, pictures] = await Promise.all([
      save(drawSitePlan(site, scene)),
      Promise.all(
        records.houseTypes.map((record) => illustrateHouseType(record, site, scene, daylight)),
      ),
      Promise.all(
        views.map(async ([title, draw]) => ({
          kind: "image",
          title,
          url: await save(draw()),
          isCgi: true,
        })),
      ),
    ]);
    const [hero, ...media] = pictures;
    return {
      ...records,
      sitePlanImageUrl,
      heroMediaUrl: hero.url,
      heroIsCgi: true,
      houseTypes,
      media,
    };
  };
}
