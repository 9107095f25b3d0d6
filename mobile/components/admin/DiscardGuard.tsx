import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import { useUnloadPrompt } from "@/components/admin/useUnloadPrompt";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";

/** Asks before the screen closes while it `hasChanges`. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  useUnloadPrompt(hasChanges);
  if (!blockedAction) return null;

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title="Discard changes?"
      message="Your changes haven’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
