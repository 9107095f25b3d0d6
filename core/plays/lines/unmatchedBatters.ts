import type { Side } from "../../schemas/games";
import type { BattingStats } from "../../schemas/stats";
import type { TeamPlayers } from "../names/teamPlayers";
import type { Player } from "../types";

function isSubset(reported: BattingStats, counted: BattingStats): boolean {
  const keys = Object.keys(reported) as (keyof BattingStats)[];
  return keys.every((key) => reported[key] === undefined || reported[key] === counted[key]);
}

/**
 * Moves the figures counted under a name that fits nobody, such as a nickname, to the one batter
 * who has at-bats in the box, none in the plays, and exactly those figures.
 */
export function reassignUnmatchedBatters(
  counted: Map<Player, BattingStats>,
  team: TeamPlayers,
  side: Side,
): void {
  counted.forEach((stats, unmatched) => {
    if (unmatched.side !== side || !stats.AB || !team.isUnmatched(unmatched)) return;
    const [match, ...otherMatches] = team.lines.filter(
      ({ player, line }) =>
        line.type === "bat" && line.stats.AB && !counted.has(player) && isSubset(line.stats, stats),
    );
    if (!match || otherMatches.length > 0) return;
    counted.delete(unmatched);
    counted.set(match.player, stats);
  });
}
