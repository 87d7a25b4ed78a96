import { hash } from "node:crypto";
import { promisify } from "node:util";
import { gzip } from "node:zlib";

// Readers wait for this after each save. Level 3 is nearly as small as the default and much quicker,
// and with room for all the output it takes one trip to the thread pool instead of many.
const compress = (bytes) =>
  promisify(gzip)(bytes, { level: 3, chunkSize: Math.ceil(bytes.length / 3) });

const COMPRESS_FROM_BYTES = 1024;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?![.\d]*[1-9]))/i;

/** A JSON answer that is serialised, tagged and compressed once, however often it is sent. */
export class ReadyAnswer {
  #bytes;
  #tag;
  #headers;
  #gzipped = null;

  constructor(body, headers) {
    this.#bytes = Buffer.from(JSON.stringify(body));
    this.#tag = `"${hash("sha1", this.#bytes, "base64url")}"`;
    this.#headers = {
      ...headers,
      "content-type": "application/json; charset=utf-8",
      "x-content-type-options": "nosniff",
      // A cache may keep it, but must ask before every use.
      "cache-control": "no-cache",
      vary: "accept-encoding",
      etag: `W/${this.#tag}`,
    };
  }

  get size() {
    return this.#bytes.length;
  }

  /** Sets the reply's status and headers, and gives the body for the route to return. */
  bodyFor({ headers }, reply) {
    reply.headers(this.#headers);
    if (headers["if-none-match"]?.includes(this.#tag)) return reply.code(304).send();
    if (this.size < COMPRESS_FROM_BYTES || !ACCEPTS_GZIP.test(headers["accept-encoding"])) {
      return this.#bytes;
    }
    reply.header("content-encoding", "gzip");
    return (this.#gzipped ??= compress(this.#bytes));
  }
}
