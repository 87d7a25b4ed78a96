import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  TextSubtitleSource,
  WebMOutputFormat,
} from "mediabunny";

const FORMATS = { mp4: Mp4OutputFormat, mov: MovOutputFormat, webm: WebMOutputFormat };
const decoderConfig = { codec: "vp8", codedWidth: 64, codedHeight: 48 };

/**
 * A well-formed video of a frame a second, though no player could draw them. A `position` goes in
 * its tags and, where the format has room for one, in a track of its own, as a drone's does.
 */
export async function makeVideo({ format = "mp4", frames = 10, frameBytes = 1000, position } = {}) {
  const output = new Output({ format: new FORMATS[format](), target: new BufferTarget() });
  const [picture, track] = [new EncodedVideoPacketSource("vp8"), new TextSubtitleSource("webvtt")];
  const hasTrack = position && format !== "mov";
  output.addVideoTrack(picture);
  if (hasTrack) output.addSubtitleTrack(track);
  if (position) output.setMetadataTags({ raw: { "©xyz": position, LOCATION: position } });
  await output.start();
  if (hasTrack) await track.add(`WEBVTT\n\n00:00.000 --> 00:01.000\n${position}\n`);
  for (let second = 0; second < frames; second++) {
    const frame = new EncodedPacket(Buffer.alloc(frameBytes, "frame"), "key", second, 1);
    await picture.add(frame, { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}
