import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ErrorNotice } from "@/components/ui/ErrorNotice";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import { OVERLAY_MODAL_PROPS } from "@/constants/modal";
import { BRAND } from "@/constants/theme";

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** The error of a failed confirmation. */
  error?: unknown;
  /** A field, shown under `message`. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  error,
  children,
}: ConfirmDialogProps) {
  // A modal would stay above any screen that opens over this one.
  const isScreenFocused = useIsFocused();
  if (!isOpen || !isScreenFocused) return null;
  return (
    <Modal
      {...OVERLAY_MODAL_PROPS}
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Card style={styles.dialog}>
            <Text role="heading" variant="section">
              {title}
            </Text>
            <Text color="secondary">{message}</Text>
            {children}
            <ErrorNotice error={error} />
            <View style={styles.actions}>
              <Button
                label={cancelLabel}
                variant="secondary"
                onPress={onCancel}
                style={styles.action}
              />
              <Button
                label={confirmLabel}
                variant={isDestructive ? "danger" : "primary"}
                isLoading={isLoading}
                onPress={onConfirm}
                style={styles.action}
              />
            </View>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: BRAND.scrim },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.section,
  },
  dialog: {
    width: "100%",
    maxWidth: 400,
    padding: 20,
    gap: SPACING.medium,
    borderRadius: RADII.sheet,
  },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap, marginTop: SPACING.gap },
  action: { flexGrow: 1 },
});
