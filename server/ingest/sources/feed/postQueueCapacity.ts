import { createOverloadError } from "../../../platform/http/errors";
import { KeyedCounter } from "../../../platform/keyedCounter";

const MEGABYTE = 1024 * 1024;
const MAX_PENDING_BYTES = 96 * MEGABYTE;
export const MAX_PENDING_BYTES_PER_SOURCE = 24 * MEGABYTE;
/** A smaller post counts as this size, which bounds the number of pending posts too. */
const MIN_POST_BYTES = 16 * 1024;

/** Bounds the bytes of the posts that are being received, parsed, queued or stored. */
export class PostQueueCapacity {
  private readonly bytesBySource = new KeyedCounter();

  /** Counts `byteCount` until `signal` aborts. Throws a 503 if that would exceed a limit. */
  reserveBytes(sourceName: string, byteCount: number, signal: AbortSignal): void {
    signal.throwIfAborted();
    const reservedBytes = Math.max(byteCount, MIN_POST_BYTES);
    if (
      this.bytesBySource.totalCount + reservedBytes > MAX_PENDING_BYTES ||
      this.bytesBySource.getCount(sourceName) + reservedBytes > MAX_PENDING_BYTES_PER_SOURCE
    ) {
      throw createOverloadError();
    }
    this.bytesBySource.changeCount(sourceName, reservedBytes);
    signal.addEventListener("abort", () =>
      this.bytesBySource.changeCount(sourceName, -reservedBytes),
    );
  }
}
