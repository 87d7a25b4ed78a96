// Redraws the clips in demo/videos. Needs ffmpeg. Run: node demo/scripts/drawVideos.js
import { spawn } from "node:child_process";
import { once } from "node:events";
import { pipeline } from "node:stream/promises";
import { aerialCamera, photograph } from "../pictures/views.js";

import { DEVELOPMENTS, videoPath } from "../sample/developments.js";
import { buildScene } from "../scene/landscape.js";
import { layOutSite } from "../site/layout.js";

const SIZE = { width: 960, height: 720 };
const FRAMES = 60;
const SWEEP = 0.16;

/** A slow arc around the green that eases to rest at both ends. */
async function* frames(development) {
  const scene = buildScene(layOutSite(development), development);
  const detailFrom = aerialCamera(scene, development.aerialHeading, SIZE).eye;
  for (let frame = 0; frame < FRAMES; frame += 1) {
    const heading =
      development.aerialHeading - (SWEEP / 2) * Math.cos((Math.PI * (frame + 0.5)) / FRAMES);
    const sunTurn = development.aerialHeading + 2.35 - heading;
    yield await photograph(
      scene,
      { ...aerialCamera(scene, heading, SIZE), detailFrom },
      {
        light: development.light,
        sunTurn,
        hazeRange: 900,
      },
    )
      .png({ compressionLevel: 1 })
      .toBuffer();
  }
}

for (const development of DEVELOPMENTS.filter(({ video }) => video)) {
  // Played forwards and then backwards, so that it loops without a jump.
  const options = [
    "-y -loglevel error -f image2pipe -framerate 24 -i -",
    "-filter_complex split[out][copy];[copy]reverse[back];[out][back]concat",
    "-c:v libx264 -profile:v main -crf 29 -pix_fmt yuv420p -movflags +faststart",
  ];
  const ffmpeg = spawn("ffmpeg", [...options.join(" ").split(" "), videoPath(development)], {
    stdio: ["pipe", "inherit", "inherit"],
  });
  const [[exitCode]] = await Promise.all([
    once(ffmpeg, "close"),
    pipeline(frames(development), ffmpeg.stdin),
  ]);
  if (exitCode !== 0) throw new Error(`ffmpeg could not encode ${development.name}.`);
}
