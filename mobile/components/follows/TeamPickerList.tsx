import type { Team, TeamDirectory } from "@chalkline/core/schemas/teams";
import { formatRecord, hasPlayed } from "@chalkline/core/format/teamRecord";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { StarIcon } from "@/components/follows/StarIcon";
import { buildTeamPickerItems, type TeamPickerItem } from "@/components/follows/teamPickerItems";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { VirtualList } from "@/components/ui/VirtualList";
import { RADII, SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";
import { useFollow } from "@/hooks/useFollow";
import { joinDetails } from "@/utils/joinDetails";

function TeamRow({ team }: { team: Team }) {
  const target = { targetType: "team", targetId: team.id, name: team.short } as const;
  const { isFollowed, toggleFollow, toggleLabel } = useFollow(target);
  const rank = team.pollRank !== null && `#${team.pollRank}`;
  return (
    <Card
      aria-label={toggleLabel}
      onPress={toggleFollow}
      style={[styles.row, isFollowed && styles.followedRow]}
    >
      <TeamMark team={team} size={36} />
      <View style={styles.labels}>
        <Text variant="label">{team.short}</Text>
        <Text variant="meta" color="secondary">
          {joinDetails(rank, team.nickname, hasPlayed(team.record) && formatRecord(team.record))}
        </Text>
      </View>
      <StarIcon isFilled={isFollowed} size={22} />
    </Card>
  );
}

function renderItem({ item }: { item: TeamPickerItem }) {
  if (item.team) return <TeamRow team={item.team} />;
  return (
    <Text role="heading" variant="caption" color="secondary" style={styles.heading}>
      {item.section}
    </Text>
  );
}

interface TeamPickerListProps {
  directory: TeamDirectory;
  searchText: string;
}

export function TeamPickerList({ directory, searchText }: TeamPickerListProps) {
  const items = useMemo(() => buildTeamPickerItems(directory, searchText), [directory, searchText]);
  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ section, team }) => `${section}/${team?.id}`}
      getItemType={({ team }) => (team ? "team" : "heading")}
      keyboardDismissMode="on-drag"
      ListEmptyComponent={
        <EmptyState
          icon="search"
          accent="slate"
          title="No teams found"
          message="Try a school, a nickname or a conference."
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
  heading: { paddingTop: SPACING.medium, paddingBottom: SPACING.gap, paddingLeft: SPACING.tight },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.medium,
    marginBottom: 6,
    paddingVertical: 10,
    paddingLeft: SPACING.medium,
    borderRadius: RADII.control,
  },
  followedRow: { borderColor: BRAND.gold },
  labels: { flex: 1 },
});
