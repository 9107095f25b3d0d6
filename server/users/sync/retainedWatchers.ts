import type { ChangeWatcher } from "./changeWatcher";

/** An open app sends its next poll as soon as it has a response. */
const RETENTION_MS = 10_000;

interface Entry {
  cursor: string;
  watcher: ChangeWatcher;
  expiryTimer: NodeJS.Timeout;
}

/**
 * Keeps the watcher of each session's last completed poll subscribed. The session's next poll takes
 * it over, and needs no load unless the watcher has seen a change since that response.
 */
export class RetainedWatchers {
  private readonly entriesByTokenHash = new Map<string, Entry>();

  /** Retains `watcher`, whose poll responded with `cursor`, unless it is closed. */
  retainWatcher(tokenHash: string, cursor: string, watcher: ChangeWatcher): void {
    if (watcher.isClosed) return;
    this.closeWatcher(tokenHash);
    const expiryTimer = setTimeout(() => this.closeWatcher(tokenHash), RETENTION_MS);
    this.entriesByTokenHash.set(tokenHash, { cursor, watcher, expiryTimer });
  }

  /** Removes and returns the session's watcher, if `cursor` is that of the last response. */
  takeWatcher(tokenHash: string, cursor: string | undefined): ChangeWatcher | undefined {
    if (this.entriesByTokenHash.get(tokenHash)?.cursor !== cursor) return undefined;
    return this.removeWatcher(tokenHash);
  }

  closeAll(): void {
    for (const tokenHash of this.entriesByTokenHash.keys()) this.closeWatcher(tokenHash);
  }

  private closeWatcher(tokenHash: string): void {
    this.removeWatcher(tokenHash)?.close();
  }

  private removeWatcher(tokenHash: string): ChangeWatcher | undefined {
    const entry = this.entriesByTokenHash.get(tokenHash);
    this.entriesByTokenHash.delete(tokenHash);
    clearTimeout(entry?.expiryTimer);
    return entry?.watcher;
  }
}
