import { useEffect } from "react";

import { navigationRef } from "@/app/navigationRef";
import { useToast } from "@/components/ui/Toast";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { rejectionShown } from "@/slices/followQueue";
import { signInPrompted } from "@/slices/session";

/** Opens sign-in over the current screen after a 401, and tells the user of a rejected follow. */
export function AccountEffects() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const needsSignInPrompt = useAppSelector((state) => state.session.needsSignInPrompt);
  const refusalMessage = useAppSelector((state) => state.followQueue.refusalMessage);

  useEffect(() => {
    if (!needsSignInPrompt) return;
    function openSignIn() {
      dispatch(signInPrompted());
      navigationRef.navigate("SignIn");
    }
    if (!navigationRef.isReady()) return navigationRef.addListener("ready", openSignIn);
    openSignIn();
  }, [needsSignInPrompt, dispatch]);

  useEffect(() => {
    if (refusalMessage === null) return;
    showToast({ message: refusalMessage });
    dispatch(rejectionShown());
  }, [refusalMessage, showToast, dispatch]);

  return null;
}
