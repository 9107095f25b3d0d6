import type { Sport } from "@chalkline/core/games/sports";

import { countLeaders } from "@/components/leaders/leaderText";
import { useDerivedPolling } from "@/hooks/useDerivedPolling";
import { useGetLeaderSummaryQuery } from "@/slices/leaders";
import { formatQuantity } from "@/utils/formatQuantity";

/** "Sam Doe leads with 26 home runs". Undefined while loading, and without a leader. */
export function useLeadersHeadline(sport: Sport): string | undefined {
  const query = useGetLeaderSummaryQuery({ sport });
  useDerivedPolling(query);
  const board = query.currentData?.boards.find(({ stat }) => stat === "batting.HR");
  if (!board?.leaders[0]) return undefined;
  const { name, value } = board.leaders[0];
  const leaderCount = countLeaders(board);
  const subject = leaderCount > 1 ? `${leaderCount} players lead` : `${name} leads`;
  return `${subject} with ${formatQuantity(value, "home run")}`;
}
