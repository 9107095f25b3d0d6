import type { FollowTargetType } from "@chalkline/core/schemas/follows";

import { useAppSelector } from "@/hooks/useStore";
import { selectFollowedIds } from "@/slices/follows";

/** The ids of the followed teams or players, including changes that are not sent yet. */
export function useFollowedIds(targetType: FollowTargetType): ReadonlySet<string> {
  return useAppSelector((state) => selectFollowedIds(state, targetType));
}
