import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import { useUnloadPrompt } from "@/components/admin/useUnloadPrompt";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";

const DISCARD_PROMPT = {
  title: "Discard changes?",
  message: "Your changes haven’t been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
};

interface DiscardGuardProps {
  hasChanges: boolean;
  prompt?: typeof DISCARD_PROMPT;
}

/** Asks before the screen closes while it `hasChanges`. */
export function DiscardGuard({ hasChanges, prompt = DISCARD_PROMPT }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  useUnloadPrompt(hasChanges);
  if (!blockedAction) return null;

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      {...prompt}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
