import { hash } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import { promisify } from "node:util";
import { createGunzip, createGzip, gzip } from "node:zlib";

// Readers wait for compression after each save. This is nearly as small as the default, and quicker.
const LEVEL = 3;
const PIECE_BYTES = 256 * 1024;

// With room for all the output, it takes one trip to the thread pool instead of many.
const compress = (bytes) =>
  promisify(gzip)(bytes, { level: LEVEL, chunkSize: Math.ceil(bytes.length / 3) });

const COMPRESS_FROM_BYTES = 1024;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?![.\d]*[1-9]))/i;

/** A JSON answer that is serialised, tagged and compressed once, however often it is sent. */
export class ReadyAnswer {
  #bytes;
  #tag;
  #headers;
  #gzipped;

  static of(body, headers) {
    return new ReadyAnswer({ bytes: Buffer.from(JSON.stringify(body)) }, headers);
  }

  /** For JSON too large to make in one go, or to keep uncompressed. `pieces` yields its text. */
  static async ofPieces(pieces, headers) {
    const compressor = createGzip({ level: LEVEL, chunkSize: PIECE_BYTES });
    return new ReadyAnswer({ gzipped: await pipeline(pieces, compressor, buffer) }, headers);
  }

  constructor({ bytes, gzipped }, headers) {
    this.#bytes = bytes;
    this.#gzipped = gzipped;
    this.#tag = `"${hash("sha1", bytes ?? gzipped, "base64url")}"`;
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
    return (this.#bytes ?? this.#gzipped).length;
  }

  /** Sets the reply's status and headers, and gives the body for the route to return. */
  bodyFor({ headers }, reply) {
    reply.headers(this.#headers);
    if (headers["if-none-match"]?.includes(this.#tag)) return reply.code(304).send();
    const isSmall = this.#bytes?.length < COMPRESS_FROM_BYTES;
    if (isSmall || !ACCEPTS_GZIP.test(headers["accept-encoding"])) {
      return this.#bytes ?? createGunzip().end(this.#gzipped);
    }
    reply.header("content-encoding", "gzip");
    return (this.#gzipped ??= compress(this.#bytes));
  }
}
