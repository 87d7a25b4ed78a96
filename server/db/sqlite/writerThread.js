import { parentPort, workerData as file } from "node:worker_threads";
import { connect } from "./connect.js";
import { erasingTraces } from "./traces.js";

const { database, run } = connect(file);
const write = erasingTraces(database, run);

const attempt = (query) => {
  try {
    return { result: write(query) };
  } catch ({ name, message, code }) {
    // An error that crosses threads loses its code.
    return { failure: { name, message, code } };
  }
};

parentPort.on("message", (query) => {
  if (query) {
    parentPort.postMessage({ ...attempt(query), inTransaction: database.inTransaction });
  } else {
    database.close();
    parentPort.close();
  }
});
