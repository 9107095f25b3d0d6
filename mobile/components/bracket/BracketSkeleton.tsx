import { StyleSheet, View } from "react-native";

import { NODE_HEIGHT, NODE_WIDTH } from "@/components/bracket/layout";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { RADII, SPACING } from "@/constants/layout";

export function BracketSkeleton() {
  return (
    <Skeleton>
      <View style={styles.cards}>
        {[1, 2, 3].map((key) => (
          <SkeletonBlock key={key} width={NODE_WIDTH} height={NODE_HEIGHT} radius={RADII.card} />
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cards: { alignItems: "center", gap: SPACING.section, padding: SPACING.section },
});
