import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, useWindowDimensions, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { MODAL_ANIMATION } from "@/constants/animation";
import { RADII, SPACING } from "@/constants/layout";
import { OVERLAY_MODAL_PROPS } from "@/constants/modal";
import { createThemedStyles } from "@/hooks/useTheme";

const MAX_SHEET_WIDTH = 560;
const TALL_SNAP_POINTS = ["92%"];

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Stays under the title while `children` scroll. */
  header?: ReactNode;
  /** Fills the screen instead of fitting `children`, for content whose height changes. */
  isTall?: boolean;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      opacity={0.45}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

function SheetPanel({ onClose, title, header, isTall, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {/* On Android a Modal is a separate window, which the app's gesture root does not cover. */}
      <GestureHandlerRootView>
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          topInset={insets.top + SPACING.section}
          onClose={onClose}
          backdropComponent={Backdrop}
          backgroundComponent={null}
          handleComponent={null}
          style={[styles.sheet, { marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }]}
        >
          <BottomSheetScrollView stickyHeaderIndices={[0]} keyboardShouldPersistTaps="handled">
            <View style={styles.header}>
              <View style={styles.handle} />
              <View style={styles.titleRow}>
                <Text role="heading" variant="section" style={styles.fill}>
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  label="Close"
                  color="secondary"
                  onPress={onClose}
                  style={styles.close}
                />
              </View>
              {header}
            </View>
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.gutter }]}>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet. The native modal gives it focus trapping, Escape and Android's Back. */
export function Sheet(props: SheetProps) {
  // A modal would stay above any screen that opens over this one.
  const isScreenFocused = useIsFocused();
  if (!isScreenFocused) return null;
  return (
    <Modal
      visible={props.isOpen}
      {...OVERLAY_MODAL_PROPS}
      animationType={MODAL_ANIMATION}
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    overflow: "hidden",
  },
  header: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
    gap: SPACING.tight,
    backgroundColor: colors.card,
  },
  handle: {
    width: 42,
    height: 5,
    borderRadius: RADII.pill,
    alignSelf: "center",
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  titleRow: { flexDirection: "row", alignItems: "center" },
  close: { marginRight: -SPACING.gap },
  content: { paddingHorizontal: SPACING.gutter, gap: SPACING.gap },
}));
