import type { TeamCoverage } from "../schemas/coverage";
import type { SeasonStats } from "../schemas/players";
import { findPlayerValue, isQualified } from "./eligibility";
import { getSortValue, isRankedValue, type LeaderStat, parseLeaderStat } from "./leaderStats";

/** The sort values in `stat`, ascending, of a team's ranked players and of its qualified ones. */
export function listSortValues(players: SeasonStats[], stat: LeaderStat, coverage: TeamCoverage) {
  const { category, key } = parseLeaderStat(stat);
  const listEntries = (group: SeasonStats[]) =>
    group
      .flatMap((player) => {
        const value = findPlayerValue(player, stat, coverage);
        return value === null
          ? []
          : { playerId: player.playerId, sortValue: getSortValue(key, value) };
      })
      .sort((first, second) => first.sortValue - second.sortValue);
  return {
    ranked: listEntries(players).filter(({ sortValue }) => isRankedValue(stat, sortValue)),
    qualified: listEntries(players.filter((player) => isQualified(player, category, coverage))),
  };
}
