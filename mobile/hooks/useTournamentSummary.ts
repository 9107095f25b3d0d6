import type { Sport } from "@chalkline/core/games/sports";

import { describeProgress } from "@/components/bracket/labels";
import { usePolling } from "@/hooks/usePolling";
import { useTeams } from "@/hooks/useTeams";
import { useGetTournamentSummaryQuery } from "@/slices/tournament";

/** Loads and polls where the national tournament stands. `headline` says it in one line. */
export function useTournamentSummary(sport: Sport, season?: number) {
  const query = useGetTournamentSummaryQuery({ sport, season });
  const { getTeam } = useTeams(sport, season);
  const summary = query.currentData;
  usePolling(query, [], Boolean(summary?.liveGameCount));
  return { summary, headline: summary && describeProgress(summary, getTeam) };
}
