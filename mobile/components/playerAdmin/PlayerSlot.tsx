import type { PlayerDetail } from "@chalkline/core/schemas/players";
import { getTeamSport } from "@chalkline/core/games/sports";
import { StyleSheet, View } from "react-native";

import { AdminCard } from "@/components/admin/AdminCard";
import { StatusPill } from "@/components/admin/StatusPill";
import { describeRosterEntry } from "@/components/search/describeRosterEntry";
import { IconTile } from "@/components/ui/IconTile";
import { TeamMark } from "@/components/ui/TeamMark";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";
import { useTeams } from "@/hooks/useTeams";
import type { QueryState } from "@/slices/api";
import { getErrorMessage } from "@/utils/apiError";
import { formatQuantity } from "@/utils/formatQuantity";

interface PlayerSlotProps {
  caption: string;
  /** The title while no page is chosen. */
  prompt: string;
  query: QueryState<PlayerDetail>;
  onPress: () => void;
}

function PlayerPageCard({
  player,
  seasons,
  gameLog,
  onPress,
}: PlayerDetail & { onPress: () => void }) {
  const team = useTeams(getTeamSport(player.teamId)).getTeam(player.teamId);
  const years = [...new Set(seasons.map((entry) => entry.season))];
  return (
    <AdminCard
      title={player.name}
      subtitle={describeRosterEntry(player, team.short)}
      leading={<TeamMark team={team} size={36} />}
      onPress={onPress}
    >
      <View style={styles.pills}>
        <StatusPill tone="neutral" label={formatQuantity(gameLog.length, "game")} />
        {years.map((season) => (
          <StatusPill key={season} tone="neutral" label={String(season)} />
        ))}
        {player.verified && <StatusPill tone="success" label="Verified" />}
      </View>
    </AdminCard>
  );
}

/** One side of a merge: the chosen page, or a prompt to choose one. */
export function PlayerSlot({ caption, prompt, query, onPress }: PlayerSlotProps) {
  const { currentData, isFetching, error } = query;
  return (
    <View style={styles.slot}>
      <Text role="heading" variant="caption" color="secondary">
        {caption}
      </Text>
      {currentData ? (
        <PlayerPageCard {...currentData} onPress={onPress} />
      ) : (
        <AdminCard
          title={isFetching ? "Loading…" : prompt}
          subtitle={error ? getErrorMessage(error) : "Search by name"}
          leading={<IconTile icon="search" />}
          onPress={onPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { gap: SPACING.gap },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
