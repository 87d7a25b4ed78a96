// The process that runConfined.js starts.
import { buffer } from "node:stream/consumers";
import { deserialize, serialize } from "node:v8";
import { Worker } from "node:worker_threads";
import { perform } from "./perform.js";

new Worker(new URL("./memoryGuard.js", import.meta.url)).unref();

const outcome = await perform(deserialize(await buffer(process.stdin)));
process.stdout.write(serialize(outcome), () => process.exit());
