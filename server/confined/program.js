// The process that runConfined.js starts.
import { buffer } from "node:stream/consumers";
import { deserialize, serialize } from "node:v8";
import { Worker } from "node:worker_threads";

new Worker(new URL("./memoryGuard.js", import.meta.url)).unref();

const { url, name, args } = deserialize(await buffer(process.stdin));
const work = (await import(url))[name];
const outcome = await work(...args).then(
  (result) => ({ result }),
  (error) => ({ thrown: { ...error, message: error.message } }),
);
process.stdout.write(serialize(outcome), () => process.exit());
