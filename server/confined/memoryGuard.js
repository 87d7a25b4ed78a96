// A thread of its own, so that it can end the process while a decoder has the main one busy.
import { MAX_OPENING_BYTES } from "../../domain/uploads.js";

const LOOK_EVERY_MS = 5;

setInterval(() => {
  if (process.memoryUsage.rss() > MAX_OPENING_BYTES) process.kill(process.pid, "SIGKILL");
}, LOOK_EVERY_MS);
