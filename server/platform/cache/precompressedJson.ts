import { gzipSync } from "node:zlib";

/** A body that most clients get in gzip, because it changes too often to compress twice. */
export class PrecompressedJson {
  readonly json: Buffer;
  readonly gzip: Buffer;

  /** Takes plain arrays, which is how buffers arrive from another thread. */
  constructor({ json, gzip }: { json: Uint8Array; gzip: Uint8Array }) {
    this.json = Buffer.from(json.buffer, json.byteOffset, json.byteLength);
    // zlib returns part of a larger block, which a copy does not retain.
    this.gzip = Buffer.from(gzip);
  }
}

export function precompressJson(value: object): PrecompressedJson {
  const json = Buffer.from(JSON.stringify(value));
  return new PrecompressedJson({ json, gzip: gzipSync(json) });
}
