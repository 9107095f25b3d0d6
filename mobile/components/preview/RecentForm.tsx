import { formatRecord } from "@chalkline/core/format/teamRecord";
import { summarizeFinals } from "@chalkline/core/games/teamScore";
import type { Game } from "@chalkline/core/schemas/games";
import type { Team } from "@chalkline/core/schemas/teams";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { FormStrip } from "@/components/stats/FormStrip";

interface RecentFormProps {
  team: Team;
  /** Finals, newest first. The strip ends with the newest. */
  games: Game[];
  style?: StyleProp<ViewStyle>;
}

export function RecentForm({ team, games, style }: RecentFormProps) {
  const { outcomes, record } = summarizeFinals(games, team.id);
  return (
    <View
      accessible
      role="img"
      aria-label={`${team.short} is ${formatRecord(record)} in its last ${games.length}`}
      style={styles.form}
    >
      <FormStrip outcomes={outcomes} style={[styles.strip, style]} outcomeStyle={styles.outcome} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  strip: { justifyContent: "flex-start", gap: 2 },
  outcome: { maxWidth: 26, borderRadius: 7 },
});
