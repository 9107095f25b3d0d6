import { hash } from "node:crypto";
import type { IncomingHttpHeaders, OutgoingHttpHeaders } from "node:http";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";

import { negotiate } from "@fastify/accept-negotiator";

const ENCODERS = {
  br: (json: Buffer) =>
    brotliCompressSync(json, { params: { [constants.BROTLI_PARAM_QUALITY]: 4 } }),
  gzip: (json: Buffer) => gzipSync(json),
  identity: (json: Buffer) => json,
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
  private readonly variants: Partial<Record<Encoding, ResponseVariant>> = {};

  constructor(value: object) {
    this.json = Buffer.from(JSON.stringify(value));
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

  selectVariant(requestHeaders: IncomingHttpHeaders): ResponseVariant {
    if (requestHeaders["if-none-match"]?.includes(this.etag)) return this.notModified;
    const accepted = String(requestHeaders["accept-encoding"] ?? "");
    const encoding = negotiate(accepted, PREFERRED_ENCODINGS) ?? "identity";
    return (this.variants[encoding] ??= this.encodeVariant(encoding));
  }

  private encodeVariant(encoding: Encoding): ResponseVariant {
    const body = ENCODERS[encoding](this.json);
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
