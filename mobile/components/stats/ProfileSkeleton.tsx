import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { SplitLayout } from "@/components/ui/SplitLayout";
import { MIN_TOUCH_SIZE, RADII } from "@/constants/layout";

export function ProfileSkeleton() {
  return (
    <Skeleton>
      <SplitLayout sidebar={<SkeletonBlock height={250} radius={RADII.group} />}>
        <SkeletonBlock height={MIN_TOUCH_SIZE} radius={RADII.control} />
        <SkeletonBlock width="35%" height={22} />
        <SkeletonBlock height={240} radius={RADII.card} />
      </SplitLayout>
    </Skeleton>
  );
}
