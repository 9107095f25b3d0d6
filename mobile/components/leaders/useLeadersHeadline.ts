import type { Sport } from "@chalkline/core/games/sports";

import { countLeaders } from "@/components/leaders/leaderText";
import { usePolling } from "@/hooks/usePolling";
import { useGetLeaderSummaryQuery } from "@/slices/leaders";

/** "Sam Doe leads with 26 home runs". Undefined while loading, and without a leader. */
export function useLeadersHeadline(sport: Sport): string | undefined {
  const query = useGetLeaderSummaryQuery({ sport });
  usePolling(query);
  const board = query.currentData?.boards.find(({ stat }) => stat === "batting.HR");
  if (!board?.leaders[0]) return undefined;
  const { name, value } = board.leaders[0];
  const leaderCount = countLeaders(board);
  const subject = leaderCount > 1 ? `${leaderCount} players lead` : `${name} leads`;
  return `${subject} with ${value} home ${value === 1 ? "run" : "runs"}`;
}
