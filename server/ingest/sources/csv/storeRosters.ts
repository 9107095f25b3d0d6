import { uniq } from "es-toolkit";

import { buildSourceKey } from "@chalkline/core/games/updates/sourceLinks";
import type { Sport } from "@chalkline/core/games/sports";

import type { DataContext } from "../../../platform/context";
import { runTransaction } from "../../../platform/database/transaction";
import type { GameSource } from "../../games/gameChange";
import { PlayerRegistry, type PlayerDescription } from "../../../catalog/players/playerRegistry";
import { lockTeams } from "../../../catalog/teams/teamLocks";

interface SeasonRosters {
  sport: Sport;
  season: number;
  entries: (PlayerDescription & { teamId: string })[];
}

/** Adds players to a season's rosters, or updates them, under the identity rules of box scores. */
export function storeRosters(
  context: DataContext,
  { sport, season, entries }: SeasonRosters,
  source: GameSource,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const teamIds = uniq(entries.map((entry) => entry.teamId));
    await lockTeams(transaction, teamIds);
    const sourceKey = buildSourceKey(source);
    const registry = new PlayerRegistry();
    await registry.loadPlayers(
      transaction.database,
      teamIds.map((teamId) => ({ teamId, season, sourceKey })),
      entries.flatMap((entry) => entry.playerSourceId ?? []),
    );
    for (const entry of entries)
      registry.registerPlayer({ teamId: entry.teamId, season, sourceKey }, entry, "roster");
    await registry.storePlayers(transaction);
    transaction.publish(`schedule:${sport}`);
  });
}
