import { createWriteStream } from "node:fs";
import { writeFile } from "node:fs/promises";
import { extname, join } from "node:path";
import { pipeline } from "node:stream/promises";
import {
  Conversion,
  FilePathSource,
  Input,
  MovOutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  WEBM,
  WebMOutputFormat,
} from "mediabunny";
import { invalid, unsupportedType } from "../http/errors.js";
import { inNewMediaFolder } from "./mediaFolder.js";

// With its index first, a video starts to play before it has all arrived.
const INDEX_FIRST = { fastStart: "reserve" };
const FORMATS = {
  mp4: new Mp4OutputFormat(INDEX_FIRST),
  m4v: new Mp4OutputFormat(INDEX_FIRST),
  mov: new MovOutputFormat(INDEX_FIRST),
  webm: new WebMOutputFormat(),
};

/** Tracks end a little apart, so a whole video can be this much shorter than it says. */
const LEEWAY_S = 0.5;

async function withVideo(path, work) {
  const input = new Input({ source: new FilePathSource(path), formats: [MP4, QTFF, WEBM] });
  try {
    return await work(input);
  } finally {
    input.dispose();
  }
}

/** The library's own file target neither syncs nor notices a write that a full disk cut short. */
async function fileTarget(path) {
  await writeFile(path, "");
  const write = ({ data, position }) =>
    pipeline([data], createWriteStream(path, { flags: "r+", start: position, flush: true }));
  return new StreamTarget(new WritableStream({ write }), { chunked: true });
}

/** Counted, since the library's estimate is too low where the frame rate rises. */
const roomForIndex = async (track) => ({
  maximumPacketCount: (await track.computePacketStats()).packetCount,
});

/** Resolves to the length, in seconds, that the input claims for what was copied. */
async function rewrap(input, output) {
  const conversion = await Conversion.init({
    input,
    output,
    tracks: "primary",
    copy: { mode: "forced" },
    tags: {},
    video: roomForIndex,
    audio: roomForIndex,
    showWarnings: false,
  });
  if (conversion.discardedTracks.length > 0) {
    throw unsupportedType("This kind of video cannot be used. Save it as MP4, with H.264 and AAC.");
  }
  await conversion.execute();
  return input.getDurationFromMetadata(conversion.utilizedTracks);
}

/**
 * Copies the picture and sound of the video at `path`, unchanged, to a new file in `folder`, and
 * resolves to its name. Tags and other tracks, where cameras note their position, stay behind.
 */
export async function writeVideo(folder, path, extension) {
  const name = `video.${extension}`;
  const copy = join(folder, name);
  const output = new Output({ format: FORMATS[extension], target: await fileTarget(copy) });
  const claimedS = await withVideo(path, (input) => rewrap(input, output));
  const copiedS = await withVideo(copy, (input) => input.computeDuration());
  if (copiedS < claimedS - LEEWAY_S) {
    throw invalid({ file: "The video is incomplete: it stops before its end. Save it again." });
  }
  return name;
}

/** Stores a video that we made ourselves, and resolves to its address. */
export const saveVideo = (mediaDir, path) =>
  inNewMediaFolder(mediaDir, (folder) => writeVideo(folder, path, extname(path).slice(1)));
