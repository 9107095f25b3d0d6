import { memo } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { buildLink } from "@/app/screenLink";
import { OtherSportOffers } from "@/components/follows/OtherSportOffers";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { createThemedStyles } from "@/hooks/useTheme";
import { selectHasFollows } from "@/slices/follows";
import { teamPromptDismissed, teamPromptStarted } from "@/slices/preferences";

const MAX_OFFER_COUNT = 3;

/** True for a user who follows nothing, and for one who has used the card and not yet closed it. */
export function useHasTeamPrompt(): boolean {
  return useAppSelector((state) => {
    const { teamPrompt } = state.preferences;
    return teamPrompt === "started" || (teamPrompt === "new" && !selectHasFollows(state));
  });
}

export const TeamPromptCard = memo(function TeamPromptCard({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const hasFollows = useAppSelector(selectHasFollows);
  const dismissPrompt = () => dispatch(teamPromptDismissed());

  return (
    <View style={[styles.card, style]}>
      <View style={styles.labels}>
        <Text role="heading" variant="cardTitle">
          {hasFollows ? "Your teams now come first" : "Who do you root for?"}
        </Text>
        <Text variant="small" color="secondary">
          {hasFollows
            ? "Tap a star on any game to add another."
            : "Put their baseball and softball games first."}
        </Text>
      </View>
      <View style={styles.actions}>
        {hasFollows ? (
          <>
            <OtherSportOffers maxCount={MAX_OFFER_COUNT} />
            <Button label="All set" onPress={dismissPrompt} />
          </>
        ) : (
          <View style={styles.buttons}>
            <Button
              label="Pick teams"
              icon="star"
              link={buildLink("TeamPicker")}
              onPress={() => dispatch(teamPromptStarted())}
              style={styles.pick}
            />
            <Button
              label="Dismiss"
              variant="secondary"
              onPress={dismissPrompt}
              style={styles.dismiss}
            />
          </View>
        )}
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, accents }) => ({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.medium,
    padding: SPACING.gutter,
    borderRadius: RADII.card,
    backgroundColor: accents.primary.tint,
  },
  labels: { flexGrow: 10, width: 320, maxWidth: "100%", gap: 2 },
  actions: { flexGrow: 1, width: 280, maxWidth: "100%", gap: SPACING.gap },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.gap },
  pick: { flexGrow: 1 },
  dismiss: { backgroundColor: colors.card },
}));
