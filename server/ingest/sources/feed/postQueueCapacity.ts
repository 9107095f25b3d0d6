import { createOverloadError } from "../../../platform/http/errors";

const MEGABYTE = 1024 * 1024;
export const MAX_PENDING_BYTES = 96 * MEGABYTE;
export const MAX_PENDING_BYTES_PER_SOURCE = 24 * MEGABYTE;
/** A smaller post counts as this size, which bounds the number of pending posts too. */
const MIN_POST_BYTES = 16 * 1024;

/** Bounds the bytes of the posts that are being received, parsed, queued or stored. */
export class PostQueueCapacity {
  private totalBytes = 0;
  private readonly bytesBySource = new Map<string, number>();

  /** Counts `byteCount` until `signal` aborts. Throws a 503 if that would exceed a limit. */
  reserveBytes(sourceName: string, byteCount: number, signal: AbortSignal): void {
    signal.throwIfAborted();
    const reservedBytes = Math.max(byteCount, MIN_POST_BYTES);
    if (
      this.totalBytes + reservedBytes > MAX_PENDING_BYTES ||
      (this.bytesBySource.get(sourceName) ?? 0) + reservedBytes > MAX_PENDING_BYTES_PER_SOURCE
    ) {
      throw createOverloadError();
    }
    this.addBytes(sourceName, reservedBytes);
    signal.addEventListener("abort", () => this.addBytes(sourceName, -reservedBytes));
  }

  private addBytes(sourceName: string, byteCount: number): void {
    this.totalBytes += byteCount;
    const sourceBytes = (this.bytesBySource.get(sourceName) ?? 0) + byteCount;
    if (sourceBytes === 0) this.bytesBySource.delete(sourceName);
    else this.bytesBySource.set(sourceName, sourceBytes);
  }
}
