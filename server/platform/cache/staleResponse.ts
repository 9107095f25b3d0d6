import type { IncomingHttpHeaders } from "node:http";

import { omit } from "es-toolkit";

import { STALE_SECONDS_HEADER } from "@chalkline/core/schemas/headers";

import {
  createVariant,
  type CachedResponse,
  type EncodedResponse,
  type ResponseVariant,
} from "./encodedResponse";

/** The last good response of a key that cannot be reloaded, marked with its age. */
export class StaleResponse implements CachedResponse {
  readonly isStale = true;

  /** `invalidationTime` is the `performance.now()` until which `response` was current. */
  constructor(
    private readonly response: EncodedResponse,
    private readonly invalidationTime: number,
  ) {}

  get json(): Buffer {
    return this.response.json;
  }

  /** Never a 304 and never stored, because an HTTP cache would keep the mark after the outage. */
  async selectVariant(requestHeaders: IncomingHttpHeaders): Promise<ResponseVariant> {
    const variant = await this.response.selectVariant(omit(requestHeaders, ["if-none-match"]));
    const staleSeconds = Math.ceil((performance.now() - this.invalidationTime) / 1000);
    const headers = {
      ...omit(variant.headers, ["etag"]),
      "cache-control": "no-store",
      "access-control-expose-headers": STALE_SECONDS_HEADER,
      [STALE_SECONDS_HEADER]: String(staleSeconds),
    };
    return createVariant(200, headers, variant.body);
  }
}
