import type { RankingList, RankingSystem } from "@chalkline/core/schemas/rankings";
import type { Sport } from "@chalkline/core/games/sports";
import { StyleSheet, View } from "react-native";

import { NoRankings } from "@/components/rankings/NoRankings";
import { RankingHeader } from "@/components/rankings/RankingHeader";
import { RankingRow } from "@/components/rankings/RankingRow";
import { QueryContent } from "@/components/ui/QueryContent";
import { SkeletonRows } from "@/components/ui/Skeleton";
import { VirtualList } from "@/components/ui/VirtualList";
import { SPACING } from "@/constants/layout";
import { useDerivedPolling } from "@/hooks/useDerivedPolling";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { useTeams } from "@/hooks/useTeams";
import type { QueryState } from "@/slices/api";
import { findConferenceName } from "@/utils/conferenceName";

interface RankingSceneProps {
  sport: Sport;
  system: RankingSystem;
  query: QueryState<RankingList>;
  isSelected: boolean;
}

export function RankingScene({ sport, system, query, isSelected }: RankingSceneProps) {
  const { getTeam, conferences, query: teamsQuery } = useTeams(sport, query.currentData?.season);
  const refreshProps = usePullToRefresh(() => Promise.all([query.refetch(), teamsQuery.refetch()]));
  useDerivedPolling(query);

  const skeleton = (
    <View style={styles.content}>
      <SkeletonRows rowCount={8} />
    </View>
  );
  return (
    <QueryContent query={query} skeleton={skeleton}>
      {({ rankings, season, pollName, hasPreviousWeek }) => (
        <VirtualList
          key={`${sport} ${season}`}
          {...refreshProps}
          data={rankings}
          keyExtractor={({ teamId }) => teamId}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            rankings[0] && <RankingHeader {...rankings[0]} season={season} pollName={pollName} />
          }
          ListEmptyComponent={<NoRankings system={system} />}
          renderItem={({ item, index }) => {
            const team = getTeam(item.teamId);
            return (
              <RankingRow
                ranking={item}
                team={team}
                season={season}
                conferenceName={findConferenceName(team, conferences)}
                hasPreviousWeek={hasPreviousWeek}
                isLast={index === rankings.length - 1}
                isFocusable={isSelected}
              />
            );
          }}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.gutter } });
