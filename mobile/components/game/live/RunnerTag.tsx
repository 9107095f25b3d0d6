import { getSurname } from "@chalkline/core/recaps/linkNames";
import type { LivePlayer } from "@chalkline/core/schemas/liveGame";
import { StyleSheet, View } from "react-native";

import { PlayerTarget } from "@/components/game/PlayerTarget";
import { Text } from "@/components/ui/Text";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";

const TAG_WIDTH = 116;
/** The touch target covers the name and the base below it. */
const TAG_RISE = 35;

interface RunnerTagProps {
  runner: LivePlayer;
  base: { name: string; x: number; y: number };
}

export function RunnerTag({ runner, base }: RunnerTagProps) {
  return (
    <PlayerTarget
      playerId={runner.playerId}
      aria-label={`${runner.name} on ${base.name}`}
      style={[styles.target, { top: base.y - TAG_RISE, marginLeft: base.x - TAG_WIDTH / 2 }]}
    >
      <View style={styles.tag}>
        <Text variant="smallLabel" numberOfLines={1} allowFontScaling={false} style={styles.name}>
          {getSurname(runner.name)}
        </Text>
      </View>
    </PlayerTarget>
  );
}

const styles = StyleSheet.create({
  target: {
    position: "absolute",
    left: "50%",
    width: TAG_WIDTH,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
  },
  tag: {
    maxWidth: "100%",
    paddingHorizontal: SPACING.gap,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: BRAND.navy,
  },
  name: { color: BRAND.onNavy },
});
