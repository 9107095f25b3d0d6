import { StyleSheet } from "react-native";

import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/layout";

export function ProfileSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={250} radius={RADII.group} />
      <SkeletonBlock height={MIN_TOUCH_SIZE} radius={RADII.control} />
      <SkeletonBlock width="35%" height={22} />
      <SkeletonBlock height={240} radius={RADII.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.gutter } });
