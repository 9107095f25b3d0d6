import type { PlayKind } from "@chalkline/core/plays/playDetails";
import type { Play } from "@chalkline/core/schemas/plays";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { LinkedNames } from "@/components/recap/LinkedNames";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";

const ICONS: Partial<Record<PlayKind, IconName>> = {
  substitution: "swap-horizontal",
  mound_visit: "chatbubbles-outline",
  placed_runner: "walk",
};

/** A substitution, a mound visit or a scorer's note. */
export const AsideRow = memo(function AsideRow({ play }: { play: Play }) {
  return (
    <View testID="play" style={styles.row}>
      <Icon
        name={ICONS[play.kind] ?? "information-circle-outline"}
        size={15}
        color="secondary"
        style={styles.icon}
      />
      <Text variant="meta" color="secondary" style={styles.text}>
        <LinkedNames spans={play.description} />
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10, paddingVertical: 7 },
  icon: { width: 36, textAlign: "center" },
  text: { flex: 1 },
});
