import { Text } from "@/components/ui/Text";
import { useAppSelector } from "@/hooks/useStore";
import { type DraftKey, selectHasDraft } from "@/slices/drafts";

/** Tells a list's reader that this device holds a draft of the row's story. */
export function UnsavedNote({ draftKey }: { draftKey: DraftKey }) {
  const hasDraft = useAppSelector((state) => selectHasDraft(state, draftKey));
  if (!hasDraft) return null;
  return (
    <Text variant="smallLabel" color="warning">
      You have unsaved changes
    </Text>
  );
}
