import { fail } from "./run.js";

// A terminal rewrites one line. A log gets a new one each time, so it gets few.
const isTerminal = process.stdout.isTTY;
const REPORT_EVERY_MS = isTerminal ? 1000 : 20_000;
const START_OF_LINE = isTerminal ? "\r\x1b[K" : "";

/**
 * Shows a step's title and how long it has been going. `work` resolves to whether it succeeded, and
 * is given the options that make `run` keep a command's output, which is shown only on failure.
 */
export const step = async (title, work, explainFailure = () => `${title} failed.`) => {
  const started = Date.now();
  const seconds = () => Math.round((Date.now() - started) / 1000);
  const show = (state, end = isTerminal ? "" : "\n") =>
    process.stdout.write(`${START_OF_LINE}${title}…${state}${end}`);

  const output = [];
  show("");
  const timer = setInterval(() => show(` ${seconds()} s`), REPORT_EVERY_MS);
  const isDone = await work({ onOutput: (chunk) => output.push(chunk) }).finally(() =>
    clearInterval(timer),
  );
  show(` ${isDone ? "done" : "failed"} after ${seconds()} s`, "\n");
  if (isDone) return;
  // Exiting straight away could cut a long output short.
  await new Promise((resolve) => process.stderr.write(Buffer.concat(output), resolve));
  fail(explainFailure());
};
