import { getConferenceRecord } from "@chalkline/core/rankings/conferenceTables";
import type { HeadToHeadList, Standing } from "@chalkline/core/schemas/standings";
import { formatRecord, hasPlayed } from "@chalkline/core/format/teamRecord";
import { StyleSheet, View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { HeadToHeadRow } from "@/components/standings/HeadToHeadRow";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { QueryContent } from "@/components/ui/QueryContent";
import { Sheet } from "@/components/ui/Sheet";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { useDerivedPolling } from "@/hooks/useDerivedPolling";
import type { GetTeam } from "@/hooks/useTeams";
import { useGetHeadToHeadQuery } from "@/slices/standings";

interface HeadToHeadSheetProps {
  standing: Standing;
  getTeam: GetTeam;
  onClose: () => void;
}

export function HeadToHeadSheet({ standing, getTeam, onClose }: HeadToHeadSheetProps) {
  const team = getTeam(standing.teamId);
  const query = useGetHeadToHeadQuery({ teamId: team.id, season: standing.season });
  useDerivedPolling(
    query,
    query.currentData?.headToHead.flatMap(({ games }) => games),
  );

  function renderRows({ headToHead }: HeadToHeadList) {
    if (headToHead.length === 0) {
      return (
        <EmptyState
          icon="git-compare-outline"
          accent="amber"
          title="No conference opponents"
          message={`Every ${team.short} game is on the team page.`}
        />
      );
    }
    return [...headToHead]
      .sort((first, second) => Number(hasPlayed(second)) - Number(hasPlayed(first)))
      .map((series) => (
        <HeadToHeadRow
          key={series.opponentId}
          series={series}
          opponent={getTeam(series.opponentId)}
          season={standing.season}
          onLeave={onClose}
        />
      ));
  }

  const header = (
    <View style={styles.header}>
      <TeamMark team={team} size={44} />
      <View style={styles.labels}>
        <Text variant="cardTitle">{team.short}</Text>
        <Text variant="meta" color="secondary">
          {formatRecord(getConferenceRecord(standing))} in conference
        </Text>
      </View>
      <Button
        label="Team page"
        variant="secondary"
        link={buildLink("Team", { teamId: team.id, season: standing.season })}
        onPress={onClose}
      />
    </View>
  );
  return (
    <Sheet isOpen isTall title="Head-to-head" header={header} onClose={onClose}>
      <QueryContent query={query}>{renderRows}</QueryContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.medium,
    paddingBottom: SPACING.tight,
  },
  labels: { flex: 1 },
});
