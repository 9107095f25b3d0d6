import type { Sport } from "@chalkline/core/games/sports";
import type { LeaderStat } from "@chalkline/core/leaders/leaderStats";

import { buildLink } from "@/app/screenLink";
import { LeaderTiles, selectBoards } from "@/components/leaders/LeaderTiles";
import { useLeaderScope } from "@/components/leaders/useLeaderScope";
import { Section } from "@/components/stats/Section";
import { useDerivedPolling } from "@/hooks/useDerivedPolling";
import { useGetLeaderSummaryQuery } from "@/slices/leaders";

/** The last two replace a stat that has no leader. */
const STATS: LeaderStat[] = [
  "batting.AVG",
  "batting.HR",
  "batting.RBI",
  "batting.SB",
  "pitching.ERA",
  "pitching.SO",
  "batting.H",
  "batting.R",
];
const TILE_COUNT = 6;

interface ConferenceLeadersProps {
  sport: Sport;
  season: number;
  conferenceId: string;
}

/** A conference's leaders in six stats, with a link to the rest. Renders nothing without any. */
export function ConferenceLeaders({ sport, season, conferenceId }: ConferenceLeadersProps) {
  const params = { sport, season, conferenceId };
  const query = useGetLeaderSummaryQuery(useLeaderScope(params));
  useDerivedPolling(query);
  const boards = selectBoards(query.currentData, STATS, TILE_COUNT);
  if (boards.length === 0) return null;
  return (
    <Section title="Leaders" action={{ label: "All leaders", link: buildLink("Leaders", params) }}>
      <LeaderTiles boards={boards} sport={sport} season={season} hasTeams />
    </Section>
  );
}
