import { createOverloadError, HttpError } from "../../platform/http/errors";
import { KeyedCounter } from "../../platform/keyedCounter";

/** Keeps a process within 512 MB. */
const MAX_POLLS_PER_PROCESS = 16_000;
/** A stadium's fans can share one address. The rest of the process's quota stays for others. */
const MAX_POLLS_PER_ADDRESS = 12_000;

/** Bounds the waiting game polls. A client that is rejected still has its 20 s refresh. */
export class PollQuota {
  private readonly countsByAddress = new KeyedCounter();

  /** Returns the function that releases the slot. Throws a 429 or a 503 if there is none. */
  acquireSlot(address: string): () => void {
    if (this.countsByAddress.getCount(address) === MAX_POLLS_PER_ADDRESS) {
      throw new HttpError(429, "too_many_polls", "Too many live games are open on this network.");
    }
    if (this.countsByAddress.totalCount === MAX_POLLS_PER_PROCESS) throw createOverloadError();
    this.countsByAddress.changeCount(address, 1);
    return () => this.countsByAddress.changeCount(address, -1);
  }
}
