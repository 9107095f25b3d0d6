import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { SPACING } from "@/constants/layout";

const CARD_COUNT = 6;
const NAME_WIDTHS = ["55%", "40%"] as const;

export function ScoreboardSkeleton() {
  return (
    <Skeleton style={styles.grid}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={[styles.row, styles.card]}>
          <View style={styles.teams}>
            {NAME_WIDTHS.map((width) => (
              <View key={width} style={styles.row}>
                <SkeletonBlock width={30} height={30} radius={15} />
                <SkeletonBlock width={width} />
              </View>
            ))}
          </View>
          <SkeletonBlock width={56} height={22} radius={11} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginTop: SPACING.gap },
  card: { flexGrow: 1, width: 340, maxWidth: "100%" },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.gap },
  teams: { flex: 1, gap: SPACING.medium },
});
