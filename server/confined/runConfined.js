import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { deserialize, serialize } from "node:v8";
import pLimit from "p-limit";
import { perform } from "./perform.js";

const PROGRAM = fileURLToPath(new URL("./program.js", import.meta.url));
const OPTIONS = { timeout: 120_000, killSignal: "SIGKILL", encoding: "buffer" };

// A call from within a confined one stays in its process, so that one limit covers both.
const isConfined = process.argv[1] === PROGRAM;
const inTurn = pLimit(1);

const isOverLimit = ({ signal, code }) =>
  signal === "SIGKILL" || code === "ERR_CHILD_PROCESS_STDIO_MAXBUFFER";

const run = (call, maxBuffer) =>
  new Promise((resolve, reject) => {
    const onExit = (failure, stdout) => {
      if (!failure) resolve(deserialize(stdout));
      else if (isOverLimit(failure)) resolve({ isOverLimit: true });
      else reject(failure);
    };
    const { stdin } = execFile(process.execPath, [PROGRAM], { ...OPTIONS, maxBuffer }, onExit);
    stdin.on("error", reject).end(serialize(call));
  });

/**
 * Calls the function that the module at `url` exports as `name`, in a process of its own. Neither a
 * file's size nor its header tells how much memory its decoder will take, so calls take turns, and
 * each is ended at a limit. Resolves to `{result}`, `{isOverLimit}` or `{thrown}`, which holds the
 * error's own fields and its message.
 */
export const runConfined = ({ url, name, args, maxResultBytes = 2 ** 20 }) =>
  inTurn(isConfined ? perform : run, { url: url.href, name, args }, maxResultBytes);
