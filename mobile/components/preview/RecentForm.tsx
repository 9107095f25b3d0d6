import { formatRecord } from "@chalkline/core/format/teamRecord";
import { summarizeFinals } from "@chalkline/core/games/teamScore";
import type { Game } from "@chalkline/core/schemas/games";
import type { Team } from "@chalkline/core/schemas/teams";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { OutcomePill } from "@/components/stats/OutcomePill";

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
      style={[styles.strip, style]}
    >
      {outcomes.reverse().map((outcome, index) => (
        <OutcomePill key={index} label={outcome} style={styles.outcome} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, flexDirection: "row", gap: 2 },
  outcome: {
    flex: 1,
    maxWidth: 26,
    justifyContent: "center",
    paddingHorizontal: 0,
    borderRadius: 7,
  },
});
