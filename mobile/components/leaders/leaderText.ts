import type { Sport } from "@chalkline/core/games/sports";
import {
  formatLeaderValue,
  getLeaderLabel,
  type LeaderStat,
  parseLeaderStat,
} from "@chalkline/core/leaders/leaderStats";
import type { Leader, LeaderBoard } from "@chalkline/core/schemas/leaders";
import { getStatName } from "@chalkline/core/stats/glossary";
import { markPartial } from "@chalkline/core/stats/seasonFigures";

export function getLeaderStatName(stat: LeaderStat, sport: Sport): string {
  return getStatName(getLeaderLabel(stat, sport), parseLeaderStat(stat).category);
}

/** The leader's figure, with a star if it is partial. */
export function formatLeaderFigure(stat: LeaderStat, { value, isPartial }: Leader): string {
  return markPartial(formatLeaderValue(stat, value), isPartial);
}

/** How many share `rank`, including those that `board` does not list. */
export function countLeaders({ leaders, moreTiedCount }: LeaderBoard, rank = 1): number {
  const listedCount = leaders.filter((leader) => leader.rank === rank).length;
  return listedCount + (leaders.at(-1)?.rank === rank ? moreTiedCount : 0);
}

/** "3", or "T3" for a tie. */
export function formatLeaderRank(board: LeaderBoard, { rank }: Leader): string {
  return countLeaders(board, rank) > 1 ? `T${rank}` : String(rank);
}

export function getLeaderKey({ playerId, teamId }: Leader): string {
  return `${teamId} ${playerId}`;
}
