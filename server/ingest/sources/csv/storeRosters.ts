import { groupBy } from "es-toolkit";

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
    const entriesByTeamId = groupBy(entries, (entry) => entry.teamId);
    const teamIds = Object.keys(entriesByTeamId);
    await lockTeams(transaction, teamIds);
    const registry = new PlayerRegistry();
    await registry.loadPlayers(
      transaction.database,
      teamIds.map((teamId) => ({ teamId, season, source })),
      entries.flatMap((entry) => entry.playerSourceId ?? []),
    );
    for (const [teamId, teamEntries] of Object.entries(entriesByTeamId)) {
      registry.registerRoster({ teamId, season, source }, teamEntries);
    }
    await registry.storePlayers(transaction);
    transaction.publish(`schedule:${sport}`);
  });
}
