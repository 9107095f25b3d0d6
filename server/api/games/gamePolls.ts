import type { ServerResponse } from "node:http";

import { GAME_POLL_WAIT_MS } from "@chalkline/core/games/polling";

import type { CachedResponse } from "../../platform/cache/encodedResponse";
import type { ChangeBus } from "../../platform/database/changeBus";
import { PollQuota } from "./pollQuota";

const UPDATED_AT_KEY = Buffer.from('"updatedAt":"');

/** `game` is the first field of the response, and nothing before its `updatedAt` has that key. */
function readUpdatedAtMs({ json }: CachedResponse): number {
  const start = json.indexOf(UPDATED_AT_KEY) + UPDATED_AT_KEY.length;
  return Date.parse(json.toString("latin1", start, json.indexOf('"', start)));
}

export interface PollRequest {
  gameId: string;
  clientAddress: string;
  /** The `updatedAt` of the client's copy of the game. */
  afterMs: number;
  loadResponse: () => Promise<CachedResponse>;
}

interface Poll extends PollRequest {
  /** Ends the wait. Without `response`, the poll loads its own. */
  release: (response?: CachedResponse) => void;
}

interface WatchedGame {
  polls: Set<Poll>;
  unsubscribe: () => void;
}

/** The game long polls of one process. A change costs one load a game, however many polls wait. */
export class GamePolls {
  private isShuttingDown = false;
  private readonly watchedGames = new Map<string, WatchedGame>();
  private readonly quota = new PollQuota();

  constructor(private readonly changes: ChangeBus) {}

  /** Resolves to the game's response once it is newer than `afterMs`, or when the wait ends. */
  async waitForResponse(output: ServerResponse, request: PollRequest): Promise<CachedResponse> {
    const poll: Poll = { ...request, release: () => {} };
    const released = new Promise<CachedResponse | undefined>((resolve) => (poll.release = resolve));
    // Subscribes before the first read, so that no change falls between the two.
    const removePoll = this.addPoll(poll);
    const timer = setTimeout(poll.release, GAME_POLL_WAIT_MS);
    output.once("close", poll.release);
    let releaseQuota: (() => void) | undefined;
    try {
      const response = await poll.loadResponse();
      if (readUpdatedAtMs(response) > poll.afterMs || this.isShuttingDown) return response;
      releaseQuota = this.quota.acquireSlot(poll.clientAddress);
      return (await released) ?? (await poll.loadResponse());
    } finally {
      releaseQuota?.();
      clearTimeout(timer);
      removePoll();
      // A connection that is kept alive would delay the shutdown until its timeout.
      if (this.isShuttingDown) output.setHeader("connection", "close");
    }
  }

  /** Ends every poll, so that the server can close and the apps reconnect to another process. */
  shutDown(): void {
    this.isShuttingDown = true;
    for (const { polls } of this.watchedGames.values()) for (const poll of polls) poll.release();
  }

  private addPoll(poll: Poll): () => void {
    const { gameId } = poll;
    const { polls, unsubscribe } = this.watchedGames.get(gameId) ?? this.watchGame(gameId);
    polls.add(poll);
    return () => {
      polls.delete(poll);
      if (polls.size > 0) return;
      unsubscribe();
      this.watchedGames.delete(gameId);
    };
  }

  private watchGame(gameId: string): WatchedGame {
    const polls = new Set<Poll>();
    // The cache's listener, which invalidates the response, may be called after this one.
    const unsubscribe = this.changes.subscribe([`game:${gameId}`], () =>
      setImmediate(() => void releaseOutdatedPolls(polls)),
    );
    const watchedGame = { polls, unsubscribe };
    this.watchedGames.set(gameId, watchedGame);
    return watchedGame;
  }
}

async function releaseOutdatedPolls(polls: Set<Poll>): Promise<void> {
  const [firstPoll] = polls;
  if (!firstPoll) return;
  // If the game is gone, each poll gets its own 404 or redirect.
  const response = await firstPoll.loadResponse().catch(() => undefined);
  const updatedAtMs = response ? readUpdatedAtMs(response) : Infinity;
  for (const poll of polls) if (updatedAtMs > poll.afterMs) poll.release(response);
}
