import type { ChangeBus } from "../../platform/database/changeBus";
import type { Topic } from "../../platform/database/topics";

/** Tells one long poll when to reload. A change during a reload is kept for the next wait. */
export class ChangeWatcher {
  isClosed = false;
  userId: string | undefined;
  /** Whether a pending change is to the user's own topic, as opposed to a followed team's. */
  hasUserChanged = false;

  private hasChanged = false;
  private resolveWait: (() => void) | undefined;
  private unsubscribe: (() => void) | undefined;
  private bulkChangeTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly changes: ChangeBus,
    private readonly getBulkChangeDelayMs: () => number,
  ) {}

  /** Replaces the watched topics with those of `userId` and of the teams that the user follows. */
  watchUser(userId: string, teamIds: string[]): void {
    if (this.isClosed) return;
    this.userId = userId;
    const userTopic: Topic = `user:${userId}`;
    const teamTopics = teamIds.map((teamId): Topic => `followers:${teamId}`);
    this.unsubscribe?.();
    this.unsubscribe = this.changes.subscribe([userTopic, ...teamTopics], (topic) => {
      if (topic === userTopic) this.hasUserChanged = true;
      if (topic !== "all") return this.markChanged();
      this.bulkChangeTimer ??= setTimeout(() => this.markChanged(), this.getBulkChangeDelayMs());
    });
  }

  /** Resolves to true after a change since `clearChanges`, or to false once closed. */
  async waitForChange(): Promise<boolean> {
    if (!this.hasChanged && !this.isClosed) {
      await new Promise<void>((resolve) => (this.resolveWait = resolve));
    }
    return !this.isClosed;
  }

  /** Call when a load starts, since it reads every earlier change. */
  clearChanges(): void {
    this.hasChanged = false;
    this.hasUserChanged = false;
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.bulkChangeTimer);
    this.unsubscribe?.();
    this.resolveWait?.();
  }

  private markChanged(): void {
    clearTimeout(this.bulkChangeTimer);
    this.bulkChangeTimer = undefined;
    this.hasChanged = true;
    this.resolveWait?.();
  }
}
