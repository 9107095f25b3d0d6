import { useNavigation } from "@react-navigation/native";

import { useToast } from "@/components/ui/Toast";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { guestTargetChanged, type NamedFollowTarget } from "@/slices/followQueue";
import { followTarget, selectIsFollowed, UNDO_WINDOW_MS, unfollowTarget } from "@/slices/follows";
import { selectCurrentUser } from "@/slices/session";

/** Whether `target` is followed, and its controls: a guest is asked to sign in first. */
export function useFollow(target: NamedFollowTarget) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const isGuest = useAppSelector((state) => selectCurrentUser(state) === null);
  const isFollowed = useAppSelector((state) => selectIsFollowed(state, target));

  function unfollowWithUndo() {
    dispatch(unfollowTarget(target));
    showToast({
      message: `Unfollowed ${target.name}`,
      action: { label: "Undo", onPress: () => dispatch(followTarget(target)) },
      durationMs: UNDO_WINDOW_MS,
    });
  }

  function toggleFollow() {
    if (isGuest) {
      dispatch(guestTargetChanged(target));
      navigation.navigate("SignIn");
    } else if (isFollowed) {
      unfollowWithUndo();
    } else {
      dispatch(followTarget(target));
    }
  }

  const toggleLabel = `${isFollowed ? "Unfollow" : "Follow"} ${target.name}`;
  return { isFollowed, toggleLabel, toggleFollow, unfollowWithUndo };
}
