import type { StyleProp, ViewStyle } from "react-native";

import { Button } from "@/components/ui/Button";
import { useFollow } from "@/hooks/useFollow";
import { playSelectionHaptic } from "@/services/haptics";
import type { NamedFollowTarget } from "@/slices/followQueue";

interface FollowButtonProps extends NamedFollowTarget {
  style?: StyleProp<ViewStyle>;
}

export function FollowButton({ style, ...target }: FollowButtonProps) {
  const { isFollowed, toggleFollow } = useFollow(target);
  const label = isFollowed ? "Following" : "Follow";

  function handlePress() {
    playSelectionHaptic();
    toggleFollow();
  }

  // Both states use the neutral variant, which stays legible on any team's colours.
  return (
    <Button
      label={label}
      aria-label={`${label} ${target.name}`}
      icon={isFollowed ? "star" : "star-outline"}
      variant="secondary"
      onPress={handlePress}
      style={style}
    />
  );
}
