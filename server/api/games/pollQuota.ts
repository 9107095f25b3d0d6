import { createOverloadError, HttpError } from "../../platform/http/errors";

/** Keeps a process within 512 MB. */
const MAX_POLLS_PER_PROCESS = 16_000;
/** A stadium's fans can share one address. The rest of the process's quota stays for others. */
const MAX_POLLS_PER_ADDRESS = 12_000;

/** Bounds the waiting game polls. A client that is rejected still has its 20 s refresh. */
export class PollQuota {
  private totalCount = 0;
  private readonly countsByAddress = new Map<string, number>();

  /** Returns the function that releases the slot. Throws a 429 or a 503 if there is none. */
  acquireSlot(address: string): () => void {
    if (this.countsByAddress.get(address) === MAX_POLLS_PER_ADDRESS) {
      throw new HttpError(429, "too_many_polls", "Too many live games are open on this network.");
    }
    if (this.totalCount === MAX_POLLS_PER_PROCESS) throw createOverloadError();
    this.changeCounts(address, 1);
    return () => this.changeCounts(address, -1);
  }

  private changeCounts(address: string, delta: number): void {
    this.totalCount += delta;
    const count = (this.countsByAddress.get(address) ?? 0) + delta;
    if (count === 0) this.countsByAddress.delete(address);
    else this.countsByAddress.set(address, count);
  }
}
