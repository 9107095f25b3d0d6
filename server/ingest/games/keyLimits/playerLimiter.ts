import { describeKeyLimit, KEY_LIMITS } from "@chalkline/core/games/updates/keyLimits";

import { isOpponentRoster } from "../../../catalog/players/playerDrafts";
import type { PlayerRegistry, Roster } from "../../../catalog/players/playerRegistry";
import { getRoster } from "../boxLineDrafts";
import type { DetailUpdate } from "../detailDigests";
import { getTeamKey, type LimitReasons } from "./keyLimitError";

function getPlayerLimit(roster: Roster): number {
  return isOpponentRoster(roster)
    ? KEY_LIMITS.opponentPlayersPerSeason
    : KEY_LIMITS.ownPlayersPerSeason;
}

/** Finds the updates of a batch that take a team's key over its limit on a roster's players. */
export class PlayerLimiter {
  readonly reasons: LimitReasons = new Map();
  /** By roster. The registry still holds these players, but they must not count against later updates. */
  private readonly rejectedPlayerCounts = new Map<string, number>();

  constructor(private readonly registry: PlayerRegistry) {}

  /** Calls `registerPlayers`, which adds the players of `accepted` to the registry, and counts them. */
  trackUpdate<Result>(accepted: DetailUpdate, registerPlayers: () => Result): Result {
    if (!getTeamKey(accepted.update.source)) return registerPlayers();
    const rosters = [getRoster(accepted, "home"), getRoster(accepted, "away")].map((roster) => ({
      roster,
      previousCount: this.registry.countKeyPlayers(roster),
    }));
    const result = registerPlayers();

    for (const { roster, previousCount } of rosters) {
      const rosterKey = [roster.source.keyId, roster.teamId, roster.season].join();
      const rejectedCount = this.rejectedPlayerCounts.get(rosterKey) ?? 0;
      const addedCount = this.registry.countKeyPlayers(roster) - previousCount;
      const limit = getPlayerLimit(roster);
      if (addedCount <= 0 || previousCount + addedCount - rejectedCount <= limit) continue;
      this.rejectedPlayerCounts.set(rosterKey, rejectedCount + addedCount);
      const subject = `players to the ${roster.season} roster of ${roster.teamId}`;
      this.reasons.set(accepted.reportedUpdate, describeKeyLimit(limit, subject));
    }
    return result;
  }
}
