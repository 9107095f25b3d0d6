import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { ConfirmedAction } from "@/components/ui/ConfirmedAction";
import { Text } from "@/components/ui/Text";
import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import type { DraftState } from "@/hooks/useDraft";

interface DraftStatusProps {
  draft: DraftState;
  pill: ReactNode;
  /** Shown while there are no unsaved changes. */
  savedLabel: string;
}

export function DraftStatus({ draft, pill, savedLabel }: DraftStatusProps) {
  return (
    <View style={styles.row}>
      {pill}
      <Text variant="small" color="secondary" style={styles.label}>
        {draft.hasChanges ? "Unsaved changes, kept on this device" : savedLabel}
      </Text>
      {draft.hasChanges && (
        <ConfirmedAction
          label="Discard"
          variant="text"
          title="Discard your changes?"
          message="Everything you changed since the last save will be lost."
          confirmLabel="Discard changes"
          onConfirm={draft.discardChanges}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.gap,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
  },
  label: { flex: 1 },
});
