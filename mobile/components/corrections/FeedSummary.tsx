import type { FeedHealth } from "@chalkline/core/schemas/corrections";
import { StyleSheet, View } from "react-native";

import { countSources } from "@/components/corrections/sourceState";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";

export function FeedSummary({ health }: { health: FeedHealth }) {
  const tiles = [
    { label: "Active sources", count: countSources(health, "active"), color: "win" },
    { label: "Failing sources", count: countSources(health, "failing"), color: "loss" },
    { label: "Silent games", count: health.silentGames.length, color: "warning" },
  ] as const;

  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, count, color }) => (
        <Card key={label} accessible style={styles.tile}>
          <Text variant="title" color={count > 0 ? color : "secondary"}>
            {count}
          </Text>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: SPACING.gap },
  tile: { flex: 1, gap: 2, padding: SPACING.medium, borderRadius: RADII.control },
});
