import { formatLongDate } from "@chalkline/core/format/dates";
import { INITIAL_RATING } from "@chalkline/core/rankings/powerIndex";
import type { Ranking } from "@chalkline/core/schemas/rankings";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import { FieldLines } from "@/components/stats/FieldLines";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";

const POWER_INDEX_EXPLANATION = `Every team starts at ${INITIAL_RATING}. After each game the winner takes points from the loser: more for an upset, a road win or a wide margin.`;

interface RankingHeaderProps extends Pick<Ranking, "system" | "week" | "date"> {
  season: number;
  pollName: string | null;
}

export function RankingHeader({ system, season, week, date, pollName }: RankingHeaderProps) {
  const isPoll = system === "poll";
  return (
    <LinearGradient
      colors={[BRAND.navy, BRAND.navyLight]}
      end={{ x: 1, y: 1 }}
      style={styles.header}
    >
      <FieldLines color={BRAND.onNavy} />
      <Text variant="caption" style={styles.secondary}>
        {season} season · Week {week}
      </Text>
      <Text role="heading" variant="section" style={styles.title}>
        {isPoll ? pollName : "Chalkline Power Index"}
      </Text>
      <Text variant="small" style={styles.secondary}>
        {isPoll ? `Published ${formatLongDate(date)}` : POWER_INDEX_EXPLANATION}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 2,
    padding: SPACING.gutter,
    borderTopLeftRadius: RADII.group,
    borderTopRightRadius: RADII.group,
    overflow: "hidden",
  },
  title: { color: BRAND.onNavy },
  secondary: { maxWidth: 440, color: BRAND.onNavySecondary },
});
