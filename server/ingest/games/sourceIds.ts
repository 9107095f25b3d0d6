import { buildGameSourceKey } from "@chalkline/core/games/updates/sourceLinks";
import type { Sport } from "@chalkline/core/games/sports";

import type { Database } from "../../platform/database/schema";
import type { GameSource } from "./gameChange";
import type { GameRow } from "./tables";

/** Maps the ids that `source` has used in one season to their games. */
export async function findGamesBySourceId(
  database: Database,
  source: GameSource,
  { sport, season }: { sport: Sport; season: number },
): Promise<Map<string, GameRow>> {
  const rows = await database
    .selectFrom("gameSourceIds as link")
    .innerJoin("games", "games.id", "link.gameId")
    .selectAll("games")
    .select("link.sourceId")
    .where("link.source", "=", buildGameSourceKey(source))
    .where("link.sport", "=", sport)
    .where("link.season", "=", season)
    .execute();
  return new Map(rows.map(({ sourceId, ...game }) => [sourceId, game]));
}
