import { MINUTE_MS } from "@chalkline/core/format/durations";

import type { ServerContext } from "../../../platform/context";

const GAME_URL = /^\/games\/(\d+)/;

/**
 * Collects the games that fans read from this process. Returns a function that marks them as
 * watched in the database, where the process that pulls finds them.
 */
export function collectWatchedGames(context: ServerContext): () => Promise<void> {
  const gameIds = new Set<string>();
  context.cache.onRead = (url) => {
    const gameId = GAME_URL.exec(url)?.[1];
    if (gameId) gameIds.add(gameId);
  };

  return async function storeWatchedGames() {
    if (gameIds.size === 0) return;
    const watchedIds = [...gameIds];
    gameIds.clear();
    await context.database
      .updateTable("pulledGames")
      .set({ watchedUntil: new Date(context.clock.now().getTime() + MINUTE_MS).toISOString() })
      .where("gameId", "in", watchedIds)
      .execute();
  };
}
