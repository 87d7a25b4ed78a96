import { savePicture } from "../../server/media/pictureStore.js";
import { saveVideo } from "../../server/media/videoStore.js";
import { drawFloorPlan } from "../pictures/floorPlan.js";
import { drawPanorama } from "../pictures/panorama.js";
import { drawSitePlan } from "../pictures/sitePlan.js";
import {
  drawAerialView,
  drawHousePortrait,
  drawPondView,
  drawStreetScene,
} from "../pictures/views.js";
import { videoPath } from "../sample/developments.js";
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
    const { light, pondLight, panoramaLight, aerialHeading, showHome = 1 } = source;
    const daylight = light === "dusk" ? "morning" : light;
    const item = async (kind, title, saving) => ({ kind, title, url: await saving, isCgi: true });
    const gallery = [
      item("image", "The street", save(drawStreetScene(scene, site.lots[showHome], light))),
      pondLight &&
        item("image", "Across the pond", save(drawPondView(scene, site.lots[4], pondLight))),
      item("image", "From the air", save(drawAerialView(scene, daylight, aerialHeading))),
      panoramaLight &&
        item("tour_panorama", "On the green", save(drawPanorama(scene, panoramaLight))),
      source.video &&
        item("video", `Fly over ${source.name}`, saveVideo(mediaDir, videoPath(source))),
    ];
    const [sitePlanImageUrl, houseTypes, media] = await Promise.all([
      save(drawSitePlan(site, scene)),
      Promise.all(
        records.houseTypes.map((record) => illustrateHouseType(record, site, scene, daylight)),
      ),
      Promise.all(gallery.filter(Boolean)),
    ]);
    const hero = source.hasVideoHero ? media.at(-1) : media.shift();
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
