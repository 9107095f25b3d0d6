import type { Sport } from "@chalkline/core/games/sports";

import { useDerivedPolling } from "@/hooks/useDerivedPolling";
import { useTeams } from "@/hooks/useTeams";
import { useGetRpiQuery } from "@/slices/rpi";

/** "Auburn is No. 1". Undefined while it loads, and before the season's first final. */
export function useRpiHeadline(sport: Sport): string | undefined {
  const query = useGetRpiQuery({ sport, limit: 1 });
  useDerivedPolling(query);
  const list = query.currentData;
  const { getTeam } = useTeams(sport);
  const leader = list?.teams[0];
  return list?.throughDate && leader ? `${getTeam(leader.teamId).short} is No. 1` : undefined;
}
