import { SPORT_LABELS } from "@chalkline/core/games/sports";
import { LEADER_STATS } from "@chalkline/core/leaders/leaderStats";

import type { ScreenProps } from "@/app/routes";
import { LeaderFrame } from "@/components/leaders/LeaderFrame";
import { LeaderStatPicker } from "@/components/leaders/LeaderStatPicker";
import { LeaderTable } from "@/components/leaders/LeaderTable";
import { useLeaderScope } from "@/components/leaders/useLeaderScope";
import { QueryContent } from "@/components/ui/QueryContent";
import { useGetLeadersQuery } from "@/slices/leaders";

export function LeaderTableScreen({ navigation, route: { params } }: ScreenProps<"LeaderTable">) {
  const scope = useLeaderScope(params);
  const stat = LEADER_STATS.find((name) => name === params?.stat) ?? "batting.AVG";
  const query = useGetLeadersQuery({ ...scope, stat });
  return (
    <LeaderFrame
      title={`${SPORT_LABELS[scope.sport]} leaders`}
      scope={scope}
      query={query}
      controls={
        <LeaderStatPicker
          sport={scope.sport}
          value={stat}
          onSelect={(value) => navigation.setParams({ stat: value })}
        />
      }
      onChange={(filters) => navigation.setParams(filters)}
    >
      <QueryContent query={query}>
        {(list) => <LeaderTable list={list} scope={scope} />}
      </QueryContent>
    </LeaderFrame>
  );
}
