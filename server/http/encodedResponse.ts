import { hash } from "node:crypto";
import type { IncomingHttpHeaders, OutgoingHttpHeaders } from "node:http";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

import { negotiate } from "@fastify/accept-negotiator";

const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 4 } };

/** Compression runs in the thread pool, because a live scoreboard changes many times a second. */
const ENCODERS = {
  br: (json: Buffer) => promisify(brotliCompress)(json, BROTLI_OPTIONS),
  gzip: (json: Buffer) => promisify(gzip)(json),
  identity: (json: Buffer) => Promise.resolve(json),
};
type Encoding = keyof typeof ENCODERS;
const PREFERRED_ENCODINGS: Encoding[] = ["br", "gzip"];

export interface ResponseVariant {
  statusCode: number;
  headers: OutgoingHttpHeaders;
  body?: Buffer;
}

/** A JSON response that is serialized once, and compressed at most once per encoding. */
export class EncodedResponse {
  private readonly json: Buffer;
  private readonly etag: string;
  private readonly notModified: ResponseVariant;
  private readonly variants: Partial<Record<Encoding, Promise<ResponseVariant>>> = {};

  /** `value` is serialized, unless it is a `Buffer` that already holds JSON. */
  constructor(value: object) {
    this.json = Buffer.isBuffer(value) ? value : Buffer.from(JSON.stringify(value));
    this.etag = `W/"${hash("sha1", this.json, "base64url")}"`;
    this.notModified = {
      statusCode: 304,
      headers: {
        etag: this.etag,
        "cache-control": "no-cache",
        vary: "accept-encoding",
        "access-control-allow-origin": "*",
      },
    };
  }

  get byteLength(): number {
    return this.json.length;
  }

  selectVariant(requestHeaders: IncomingHttpHeaders): Promise<ResponseVariant> {
    if (requestHeaders["if-none-match"]?.includes(this.etag))
      return Promise.resolve(this.notModified);
    const accepted = String(requestHeaders["accept-encoding"] ?? "");
    const encoding = negotiate(accepted, PREFERRED_ENCODINGS) ?? "identity";
    return (this.variants[encoding] ??= this.encodeVariant(encoding));
  }

  private async encodeVariant(encoding: Encoding): Promise<ResponseVariant> {
    const body = await ENCODERS[encoding](this.json);
    const headers = {
      ...this.notModified.headers,
      "content-type": "application/json; charset=utf-8",
      "content-length": String(body.length),
      "x-content-type-options": "nosniff",
      ...(encoding !== "identity" && { "content-encoding": encoding }),
    };
    return { statusCode: 200, headers, body };
  }
}
