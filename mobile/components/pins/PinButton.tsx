import type { Game } from "@chalkline/core/schemas/games";
import { useState } from "react";
import { Linking, View } from "react-native";

import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/layout";
import { useGameTeams } from "@/hooks/useGameTeams";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { createThemedStyles } from "@/hooks/useTheme";
import { pinGame } from "@/services/pins/pinService";
import { gameUnpinned, selectIsPinned } from "@/slices/pins";

const SETTING_HINTS = {
  liveActivitiesDisabled: {
    title: "Live Activities are off",
    message: "Turn on Live Activities for Chalkline to follow this game on your Lock Screen.",
  },
  notificationsDisabled: {
    title: "Notifications are off",
    message: "Allow notifications from Chalkline to follow this game on your lock screen.",
  },
};

export function PinButton({ game }: { game: Game }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const teams = useGameTeams(game);
  const isPinned = useAppSelector((state) => selectIsPinned(state, game.id));
  const [isStarting, setIsStarting] = useState(false);
  const [disabledSetting, setDisabledSetting] = useState<keyof typeof SETTING_HINTS | null>(null);
  if (game.status !== "live") return null;

  async function startPin() {
    setIsStarting(true);
    const result = await dispatch(pinGame(game, teams)).finally(() => setIsStarting(false));
    if (result !== "pinned") setDisabledSetting(result);
  }

  function togglePin() {
    if (isPinned) dispatch(gameUnpinned(game.id));
    else if (!isStarting) void startPin();
  }

  function openSettings() {
    setDisabledSetting(null);
    void Linking.openSettings();
  }

  const contentStyle = isPinned ? styles.pinnedContent : styles.content;
  return (
    <>
      <Touchable
        aria-label={isPinned ? "Pinned. Unpin this game" : "Pin this game"}
        aria-busy={isStarting}
        feedback="shrink"
        hasHaptic
        onPress={togglePin}
        style={styles.target}
      >
        <View style={[styles.pill, isPinned && styles.pinnedPill]}>
          <Icon name={isPinned ? "radio" : "radio-outline"} size={16} style={contentStyle} />
          <Text
            variant="smallLabel"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={contentStyle}
          >
            {isPinned ? "Pinned" : "Pin"}
          </Text>
        </View>
      </Touchable>
      {disabledSetting && (
        <ConfirmDialog
          {...SETTING_HINTS[disabledSetting]}
          isOpen
          confirmLabel="Open Settings"
          cancelLabel="Not now"
          onConfirm={openSettings}
          onCancel={() => setDisabledSetting(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center", paddingHorizontal: SPACING.tight },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: SPACING.medium,
    paddingVertical: 7,
    borderRadius: RADII.pill,
    backgroundColor: accents.primary.tint,
  },
  pinnedPill: { backgroundColor: colors.primary },
  content: { color: accents.primary.color },
  pinnedContent: { color: colors.onPrimary },
}));
