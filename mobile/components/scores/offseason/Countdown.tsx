import { formatShortDate } from "@chalkline/core/format/dates";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADII, SPACING } from "@/constants/layout";
import { BRAND } from "@/constants/theme";

interface CountdownProps {
  season: number;
  date: string;
  dayCount: number;
  onPress: () => void;
}

export function Countdown({ season, date, dayCount, onPress }: CountdownProps) {
  return (
    <Touchable feedback="shrink" onPress={onPress} style={styles.card}>
      <View style={styles.body}>
        <View style={styles.labels}>
          <Text variant="caption" style={styles.caption}>
            {season} season
          </Text>
          <Text variant="cardTitle" style={styles.primary}>
            <Text variant="score" style={styles.primary}>
              {dayCount}
            </Text>{" "}
            {dayCount === 1 ? "day" : "days"} to the first game
          </Text>
          <Text variant="small" style={styles.secondary}>
            Opening day is {formatShortDate(date)}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} style={styles.secondary} />
      </View>
      <LinearGradient colors={BRAND.gradient} start={[0, 0]} end={[1, 0]} style={styles.stripe} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    overflow: "hidden",
    borderRadius: RADII.card,
    backgroundColor: BRAND.navyLight,
  },
  body: { flexGrow: 1, flexDirection: "row", alignItems: "center", padding: SPACING.gutter },
  labels: { flex: 1 },
  caption: { color: BRAND.gold },
  primary: { color: BRAND.onNavy, lineHeight: 48 },
  secondary: { color: BRAND.onNavySecondary },
  stripe: { height: 4 },
});
