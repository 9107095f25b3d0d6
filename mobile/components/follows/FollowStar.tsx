import { StyleSheet } from "react-native";

import { StarIcon } from "@/components/follows/StarIcon";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { useFollow } from "@/hooks/useFollow";
import type { NamedFollowTarget } from "@/slices/followQueue";

export function FollowStar({ size = 18, ...target }: NamedFollowTarget & { size?: number }) {
  const { isFollowed, toggleFollow, toggleLabel } = useFollow(target);
  return (
    <Touchable aria-label={toggleLabel} hasHaptic onPress={toggleFollow} style={styles.target}>
      <StarIcon isFilled={isFollowed} size={size} />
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
});
