import axios, { type AxiosError, type AxiosInstance } from "axios";
import PQueue from "p-queue";

import { SECOND_MS } from "@chalkline/core/format/durations";

import type { NationalFeedSettings } from "../../../platform/settings/settings";

const MAX_REPLY_BYTES = 4 * 1024 * 1024;
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

interface ClientOptions {
  url: string;
  key: string | undefined;
  requestsPerSecond: number;
  timeoutMs: number;
  /** Cancels waiting and running requests. */
  signal: AbortSignal;
}

/** A failed request. `status` is undefined when no complete reply arrived. */
class RequestError extends Error {
  constructor(
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof RequestError && error.status === status;
}

/** Resolves to `undefined` if `request` fails with `status`. */
export async function ignoreStatus<Reply>(
  status: number,
  request: Promise<Reply>,
): Promise<Reply | undefined> {
  try {
    return await request;
  } catch (error) {
    if (hasStatus(error, status)) return undefined;
    throw error;
  }
}

/** Requests to one ncaa-api server, within a rate, a timeout and a size limit. */
export class NcaaApiClient {
  private readonly http: AxiosInstance;
  private readonly queue: PQueue;

  constructor(private readonly options: ClientOptions) {
    this.http = axios.create({
      baseURL: options.url,
      headers: { "x-ncaa-key": options.key },
      maxContentLength: MAX_REPLY_BYTES,
      // A redirect would carry the key to another host.
      maxRedirects: 0,
      proxy: false,
      responseType: "arraybuffer",
    });
    this.queue = new PQueue({
      interval: SECOND_MS,
      intervalCap: options.requestsPerSecond,
      strict: true,
    });
  }

  async getJson(path: string): Promise<unknown> {
    return JSON.parse((await this.getBytes(path)).toString());
  }

  getBytes(path: string): Promise<Buffer> {
    return this.queue.add(() => this.sendRequest(path), { signal: this.options.signal });
  }

  private async sendRequest(path: string): Promise<Buffer> {
    const { timeoutMs } = this.options;
    // Unlike axios's own timeout, this one also ends a reply that trickles in.
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const signal = AbortSignal.any([this.options.signal, timeoutSignal]);
    try {
      return (await this.http.get<Buffer>(path, { signal })).data;
    } catch (error) {
      const { message, status } = error as AxiosError;
      const reason = timeoutSignal.aborted ? `No reply within ${timeoutMs} ms` : message;
      throw new RequestError(`GET ${path}: ${reason}`, status);
    }
  }
}

export function createClient(
  settings: NationalFeedSettings,
  signal = new AbortController().signal,
): NcaaApiClient {
  return new NcaaApiClient({
    url: settings.NCAA_API_URL,
    key: settings.NCAA_API_KEY,
    requestsPerSecond: settings.NCAA_API_REQUESTS_PER_SECOND,
    timeoutMs: REQUEST_TIMEOUT_MS,
    signal,
  });
}
