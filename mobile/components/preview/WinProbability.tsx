import { SIDES } from "@chalkline/core/plays/halfInnings";
import { StyleSheet, View } from "react-native";

import type { PreviewProps } from "@/components/preview/previewProps";
import { SplitBar } from "@/components/stats/SplitBar";
import { StatFigure } from "@/components/stats/StatFigure";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";

export function WinProbability({
  teams,
  preview,
  isNeutral,
}: PreviewProps & { isNeutral: boolean }) {
  const homePercent = Math.round(preview.homeWinProbability * 100);
  const percents = { away: 100 - homePercent, home: homePercent };
  return (
    <View style={styles.forecast}>
      <Text role="heading" variant="cardTitle">
        Chance of winning
      </Text>
      <View style={styles.row}>
        {SIDES.map((side) => (
          <StatFigure
            key={side}
            label={teams[side].short}
            value={`${percents[side]}%`}
            variant="title"
            style={styles[side]}
          />
        ))}
      </View>
      <SplitBar
        height={10}
        shares={[percents.away, percents.home].map((value) => ({
          value,
          color: value >= 50 ? "primary" : "outline",
        }))}
      />
      <Text variant="meta" color="secondary">
        From both teams’ earlier games,{" "}
        {isNeutral ? "at a neutral site" : "with home field counted"}.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  forecast: { gap: SPACING.gap },
  row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.gap },
  away: { flex: 1, alignItems: "flex-start" },
  home: { flex: 1, alignItems: "flex-end" },
});
