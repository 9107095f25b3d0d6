import { useNavigation } from "@react-navigation/native";

import { useToast } from "@/components/ui/Toast";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { guestTargetChanged, type NamedFollowTarget } from "@/slices/followQueue";
import { followTarget, selectIsFollowed, UNDO_WINDOW_MS, unfollowTarget } from "@/slices/follows";
import { selectCurrentUser } from "@/slices/session";

/** Whether `target` is followed, and a toggle that asks a guest to sign in and offers Undo. */
export function useFollow(target: NamedFollowTarget) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const isGuest = useAppSelector((state) => selectCurrentUser(state) === null);
  const isFollowed = useAppSelector((state) => selectIsFollowed(state, target));

  function toggleFollow() {
    if (isGuest) {
      dispatch(guestTargetChanged(target));
      navigation.navigate("SignIn");
    } else if (isFollowed) {
      dispatch(unfollowTarget(target));
      showToast({
        message: `Unfollowed ${target.name}`,
        action: { label: "Undo", onPress: () => dispatch(followTarget(target)) },
        durationMs: UNDO_WINDOW_MS,
      });
    } else {
      dispatch(followTarget(target));
    }
  }

  return { isFollowed, toggleFollow };
}
