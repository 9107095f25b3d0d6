import { getTeamSport } from "@chalkline/core/games/sports";
import type { LeaderStat } from "@chalkline/core/leaders/leaderStats";

import { LeaderTiles, selectBoards } from "@/components/leaders/LeaderTiles";
import { useDerivedPolling } from "@/hooks/useDerivedPolling";
import { useGetLeaderSummaryQuery } from "@/slices/leaders";

/** The last two replace a stat that has no leader. */
const STATS: LeaderStat[] = [
  "batting.AVG",
  "batting.HR",
  "pitching.ERA",
  "pitching.SO",
  "batting.RBI",
  "batting.H",
];
const TILE_COUNT = 4;

/** A team's leaders in four stats. Renders nothing without any. */
export function TeamLeaders({ teamId, season }: { teamId: string; season: number }) {
  const sport = getTeamSport(teamId);
  const query = useGetLeaderSummaryQuery({ sport, season, teamId });
  useDerivedPolling(query);
  const boards = selectBoards(query.currentData, STATS, TILE_COUNT);
  if (boards.length === 0) return null;
  return <LeaderTiles title="Team leaders" boards={boards} sport={sport} season={season} />;
}
