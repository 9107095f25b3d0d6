import { getSeasonOfDate, type Sport } from "@chalkline/core/games/sports";
import { WORLD_SERIES_NAMES } from "@chalkline/core/tournaments/names";
import { isTournamentDate } from "@chalkline/core/tournaments/progress";
import { View } from "react-native";

import { buildLink } from "@/app/screenLink";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/layout";
import { createThemedStyles } from "@/hooks/useTheme";
import { useTournamentSummary } from "@/hooks/useTournamentSummary";

/** The scoreboard's link to the national tournament, on its dates. */
export function BracketCard({ sport, date }: { sport: Sport; date: string }) {
  const styles = useStyles();
  const season = getSeasonOfDate(date);
  const { summary, headline } = useTournamentSummary(sport, season);

  if (!summary || !isTournamentDate(summary, date)) return null;
  return (
    <Touchable feedback="shrink" style={styles.card} link={buildLink("Bracket", { sport, season })}>
      <Icon name="trophy" size={22} color="warning" />
      <View style={styles.labels}>
        <Text variant="smallLabel">
          {summary.stage === "world_series" ? WORLD_SERIES_NAMES[sport] : "NCAA Tournament"}
        </Text>
        <Text variant="meta" color="warning">
          {headline} · See the bracket
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="warning" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ accents }) => ({
  card: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.medium,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 6,
    borderRadius: RADII.card,
    backgroundColor: accents.amber.tint,
  },
  labels: { flex: 1 },
}));
