import { connect } from "node:net";

/** A bare connection that has sent a request's head. `closed` resolves however it ends. */
export const beginRequest = ({ origin }, line, headers = {}) => {
  const socket = connect(new URL(origin).port, "127.0.0.1");
  const fields = Object.entries({ host: "localhost", ...headers }).map((each) => each.join(": "));
  socket.write([`${line} HTTP/1.1`, ...fields, "", ""].join("\r\n"));
  const closed = new Promise((resolve) => socket.on("error", resolve).on("close", resolve));
  /** Resolves once the bytes have left, or cannot. */
  const send = (bytes) => new Promise((resolve) => socket.write(bytes, resolve));
  return { socket, send, closed };
};
