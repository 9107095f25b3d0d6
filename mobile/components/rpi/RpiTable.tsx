import { hasPlayed } from "@chalkline/core/format/teamRecord";
import { type Sport, SPORT_LABELS } from "@chalkline/core/games/sports";
import { CONTENDER_RANK, rankConferences } from "@chalkline/core/rankings/conferenceRpi";
import { formatRpi } from "@chalkline/core/rankings/rpiFormat";
import type { RpiList } from "@chalkline/core/schemas/rpi";
import type { Conference } from "@chalkline/core/schemas/teams";
import { StyleSheet } from "react-native";

import { SCORES_LINK } from "@/app/screenLink";
import { RankedRow } from "@/components/rankings/RankedRow";
import { RpiHeader } from "@/components/rpi/RpiHeader";
import { RpiRow } from "@/components/rpi/RpiRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { VirtualList } from "@/components/ui/VirtualList";
import { SPACING } from "@/constants/layout";
import { usePullToRefresh } from "@/hooks/usePullToRefresh";
import { useTeams } from "@/hooks/useTeams";

interface RpiTableProps {
  sport: Sport;
  list: RpiList;
  /** Ranks the conferences in place of the teams. */
  isByConference: boolean;
  /** Lists only this conference's teams. */
  conference: Conference | undefined;
  onSelectConference: (conferenceId: string) => void;
  onRefresh: () => unknown;
}

export function RpiTable({
  sport,
  list,
  isByConference,
  conference,
  onSelectConference,
  onRefresh,
}: RpiTableProps) {
  const { getTeam, conferences } = useTeams(sport, list.season);
  const refreshProps = usePullToRefresh(onRefresh);
  const ratings = list.teams.filter(({ record }) => hasPlayed(record));
  const hasPreviousWeek = ratings.some(({ prevRank }) => prevRank !== null);

  const getListProps = (title: string, rowCount: number) => ({
    ...refreshProps,
    contentContainerStyle: styles.content,
    ListHeaderComponent:
      rowCount > 0 ? <RpiHeader sport={sport} title={title} dates={list} /> : undefined,
    ListEmptyComponent: (
      <EmptyState
        icon="analytics-outline"
        accent="violet"
        title="No RPI yet"
        message="Teams appear here after their first Division I game."
        action={{ label: "See the scores", link: SCORES_LINK }}
      />
    ),
  });

  if (isByConference) {
    const rows = rankConferences(ratings, conferences, getTeam);
    return (
      <VirtualList
        {...getListProps("Conference RPI", rows.length)}
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <RankedRow
            rank={index + 1}
            name={item.name}
            details={`${item.contenderCount} of ${item.teamCount} in the top ${CONTENDER_RANK}`}
            figure={{ label: "Average", value: formatRpi(item.averageRpi) }}
            isLast={index === rows.length - 1}
            onPress={() => onSelectConference(item.id)}
          />
        )}
      />
    );
  }

  const rows = conference
    ? ratings.filter(({ teamId }) => getTeam(teamId).conferenceId === conference.id)
    : ratings;
  return (
    <VirtualList
      {...getListProps(`${conference?.name ?? SPORT_LABELS[sport]} RPI`, rows.length)}
      data={rows}
      keyExtractor={({ teamId }) => teamId}
      renderItem={({ item, index }) => (
        <RpiRow
          rating={item}
          team={getTeam(item.teamId)}
          season={list.season}
          hasPreviousWeek={hasPreviousWeek}
          isLast={index === rows.length - 1}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.gutter, paddingTop: SPACING.tight },
});
