import { HttpError } from "../../platform/http/errors";
import { KeyedCounter } from "../../platform/keyedCounter";

/** Only an app in the foreground polls, so this exceeds one person's open devices. */
const MAX_POLLS_PER_USER = 20;

/** Limits each user's open polls, so that one account cannot delay the others' responses. */
export class PollLimiter {
  private readonly countsByUserId = new KeyedCounter();

  /** Runs `poll`, or throws a 429 if `userId` is at the limit. */
  async runPoll<Result>(userId: string, poll: () => Promise<Result>): Promise<Result> {
    if (this.countsByUserId.getCount(userId) === MAX_POLLS_PER_USER) {
      throw new HttpError(429, "too_many_polls", "This account is open on too many devices.");
    }
    this.countsByUserId.changeCount(userId, 1);
    try {
      return await poll();
    } finally {
      this.countsByUserId.changeCount(userId, -1);
    }
  }
}
