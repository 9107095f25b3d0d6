import { hash } from "node:crypto";
import type { IncomingHttpHeaders } from "node:http";
import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

import { negotiate } from "@fastify/accept-negotiator";

import { PrecompressedJson } from "./precompressedJson";

const BROTLI_OPTIONS = {
  params: {
    [constants.BROTLI_PARAM_QUALITY]: 6,
    // 256 KB fits a scoreboard. The default window's allocations cause full garbage collections.
    [constants.BROTLI_PARAM_LGWIN]: 18,
  },
};

/** The best level takes twice as long and saves 5%, which only a busy day's scoreboard needs. */
const MIN_BEST_COMPRESSION_BYTES = 128 * 1024;

function chooseGzipLevel(json: Buffer): number {
  const isLarge = json.length >= MIN_BEST_COMPRESSION_BYTES;
  return isLarge ? constants.Z_BEST_COMPRESSION : constants.Z_DEFAULT_COMPRESSION;
}

/** Compression runs in the thread pool, because a live scoreboard changes many times a second. */
const ENCODERS = {
  br: (json: Buffer) => promisify(brotliCompress)(json, BROTLI_OPTIONS),
  gzip: (json: Buffer) => promisify(gzip)(json, { level: chooseGzipLevel(json) }),
  identity: (json: Buffer) => Promise.resolve(json),
};
type Encoding = keyof typeof ENCODERS;
/** Bounds the distinct Accept-Encoding values remembered per response. Real clients send a handful. */
const MAX_ACCEPT_ENCODING_COUNT = 8;

function readAcceptEncoding(requestHeaders: IncomingHttpHeaders): string {
  return String(requestHeaders["accept-encoding"] ?? "");
}

/** The UTF-8 JSON of a `Body`. The property exists only in the type. */
export type SerializedJson<Body> = Buffer & { readonly serializedType: Body };

export interface ResponseVariant {
  statusCode: number;
  headers: Record<string, string>;
  /** `headers` as alternating names and values, the form that `writeHead` reads fastest. */
  rawHeaders: string[];
  body: Buffer | undefined;
}

export interface CachedResponse {
  readonly json: Buffer;
  /** Whether this is the last good response, sent because the database is unavailable. */
  readonly isStale: boolean;
  selectVariant(requestHeaders: IncomingHttpHeaders): Promise<ResponseVariant>;
}

export function createVariant(
  statusCode: number,
  headers: Record<string, string>,
  body?: Buffer,
): ResponseVariant {
  return { statusCode, headers, rawHeaders: Object.entries(headers).flat(), body };
}

function serializeJson(value: object): Buffer {
  return Buffer.isBuffer(value) ? value : Buffer.from(JSON.stringify(value));
}

/** A JSON response that is serialized once, and compressed at most once per encoding. */
export class EncodedResponse implements CachedResponse {
  readonly json: Buffer;
  readonly isStale = false;
  private readonly etag: string;
  private readonly encodingOrder: Encoding[];
  private readonly notModified: ResponseVariant;
  private readonly variants: Partial<Record<Encoding, Promise<ResponseVariant>>> = {};
  private readonly variantsByAcceptEncoding = new Map<string, ResponseVariant>();

  /** `value` is serialized, unless it is a `Buffer` that holds JSON or a `PrecompressedJson`. */
  constructor(value: object) {
    const isPrecompressed = value instanceof PrecompressedJson;
    this.json = isPrecompressed ? value.json : serializeJson(value);
    this.encodingOrder = isPrecompressed ? ["gzip", "br"] : ["br", "gzip"];
    this.etag = `W/"${hash("sha1", this.json, "base64url")}"`;
    this.notModified = createVariant(304, {
      etag: this.etag,
      "cache-control": "no-cache",
      vary: "accept-encoding",
      "access-control-allow-origin": "*",
    });
    if (isPrecompressed)
      this.variants.gzip = Promise.resolve(this.buildVariant("gzip", value.gzip));
  }

  /** Returns the variant for `requestHeaders` if it needs no negotiation and no compression. */
  findReadyVariant(requestHeaders: IncomingHttpHeaders): ResponseVariant | undefined {
    if (requestHeaders["if-none-match"]?.includes(this.etag)) return this.notModified;
    return this.variantsByAcceptEncoding.get(readAcceptEncoding(requestHeaders));
  }

  async selectVariant(requestHeaders: IncomingHttpHeaders): Promise<ResponseVariant> {
    const readyVariant = this.findReadyVariant(requestHeaders);
    if (readyVariant) return readyVariant;

    const acceptEncoding = readAcceptEncoding(requestHeaders);
    const encoding = negotiate(acceptEncoding, this.encodingOrder) ?? "identity";
    const variant = await (this.variants[encoding] ??= this.encodeVariant(encoding));
    if (this.variantsByAcceptEncoding.size < MAX_ACCEPT_ENCODING_COUNT) {
      this.variantsByAcceptEncoding.set(acceptEncoding, variant);
    }
    return variant;
  }

  private async encodeVariant(encoding: Encoding): Promise<ResponseVariant> {
    return this.buildVariant(encoding, await ENCODERS[encoding](this.json));
  }

  private buildVariant(encoding: Encoding, body: Buffer): ResponseVariant {
    const headers = {
      ...this.notModified.headers,
      "content-type": "application/json; charset=utf-8",
      "content-length": String(body.length),
      "x-content-type-options": "nosniff",
      ...(encoding !== "identity" && { "content-encoding": encoding }),
    };
    return createVariant(200, headers, body);
  }
}
