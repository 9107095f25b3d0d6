import { LRUCache } from "lru-cache";

import { SPORTS } from "@chalkline/core/games/sports";
import type { SeasonStats } from "@chalkline/core/schemas/players";

import type { DataContext } from "../../platform/context";

/** Exceeds the number of games that can be live at once. */
const MAX_ENTRY_COUNT = 1000;

export type SeasonRow = Pick<SeasonStats, "playerId" | "teamId" | "batting" | "pitching">;

/** Caches the season lines of each live game's batter and pitcher, which every pitch reloads. */
export class SeasonLineCache {
  private readonly entries = new LRUCache<string, { rows?: SeasonRow[] }>({ max: MAX_ENTRY_COUNT });

  constructor(private readonly context: DataContext) {
    const topics = SPORTS.map((sport) => `stats:${sport}` as const);
    context.changes.subscribe(topics, () => this.entries.clear());
  }

  async loadRows(season: number, playerIds: string[]): Promise<SeasonRow[]> {
    if (playerIds.length === 0) return [];
    const { changes, database } = this.context;
    const key = [season, ...playerIds].join();
    // The entry is stored before the query, so that a change during the query discards its result.
    const entry = this.entries.get(key) ?? {};
    if (changes.isListening) this.entries.set(key, entry);
    return (entry.rows ??= await database
      .selectFrom("seasonStats")
      .select(["playerId", "teamId", "batting", "pitching"])
      .where("playerId", "in", playerIds)
      .where("season", "=", season)
      .execute());
  }
}
