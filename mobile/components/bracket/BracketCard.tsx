import { findCurrentNode, isSeriesDate } from "@chalkline/core/tournaments/progress";
import type { Bracket } from "@chalkline/core/schemas/bracket";
import { getSeasonOfDate, type Sport } from "@chalkline/core/games/sports";
import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { formatNodeTitle, SERIES_NAMES } from "@/components/bracket/labels";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "@/constants/layout";
import { useBracket } from "@/hooks/useBracket";
import { type GetTeam, useTeams } from "@/hooks/useTeams";
import { createThemedStyles } from "@/hooks/useTheme";

function describeProgress({ nodes, championId }: Bracket, getTeam: GetTeam): string {
  if (championId) return `${getTeam(championId).short} won the title`;
  const node = findCurrentNode(nodes);
  if (!node) return "The field is set";
  return `${formatNodeTitle(node)} ${node.game?.status === "live" ? "is live" : "is next"}`;
}

/** The scoreboard's link to the bracket, on the dates of the championship series. */
export function BracketCard({ sport, date }: { sport: Sport; date: string }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const season = getSeasonOfDate(date);
  const query = useBracket({ sport, season });
  const { getTeam } = useTeams(sport, season);
  const bracket = query.currentData;

  if (!bracket || !isSeriesDate(bracket, date)) return null;
  return (
    <Touchable
      feedback="shrink"
      style={styles.card}
      onPress={() => navigation.navigate("Bracket", { sport, season })}
    >
      <Icon name="trophy" size={22} color="warning" />
      <View style={styles.labels}>
        <Text variant="smallLabel">{SERIES_NAMES[sport]}</Text>
        <Text variant="meta" color="warning">
          {describeProgress(bracket, getTeam)} · See the bracket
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
