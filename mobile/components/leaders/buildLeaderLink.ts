import { type LeaderStat, parseLeaderStat } from "@chalkline/core/leaders/leaderStats";
import type { Leader } from "@chalkline/core/schemas/leaders";

import { buildLink, type ScreenLink } from "@/app/screenLink";

/** Links to a leader's page, on the stats of `season`. */
export function buildLeaderLink(
  { playerId, teamId }: Leader,
  stat: LeaderStat,
  season: number,
): ScreenLink {
  if (playerId === null) return buildLink("Team", { teamId, season, tab: "stats" });
  return buildLink("Player", { playerId, season, tab: parseLeaderStat(stat).category });
}
