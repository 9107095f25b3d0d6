import { StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { BRAND } from "@/constants/theme";
import { useFollow } from "@/hooks/useFollow";
import type { NamedFollowTarget } from "@/slices/followQueue";

export function FollowStar({ size = 18, ...target }: NamedFollowTarget & { size?: number }) {
  const { isFollowed, toggleFollow } = useFollow(target);
  return (
    <Touchable
      aria-label={`${isFollowed ? "Unfollow" : "Follow"} ${target.name}`}
      hasHaptic
      onPress={toggleFollow}
      style={styles.target}
    >
      {isFollowed && <Icon name="star" size={size} style={[styles.layer, styles.fill]} />}
      {/* Gold alone lacks contrast on a light card, so the outline stays on top. */}
      <Icon
        name="star-outline"
        size={size}
        color={isFollowed ? "warning" : "outline"}
        style={styles.layer}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  layer: { position: "absolute" },
  fill: { color: BRAND.gold },
});
