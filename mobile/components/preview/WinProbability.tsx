import type { Team } from "@chalkline/core/schemas/teams";
import { StyleSheet, View } from "react-native";

import { SplitBar } from "@/components/stats/SplitBar";
import { StatFigure } from "@/components/stats/StatFigure";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";

interface WinProbabilityProps {
  away: Team;
  home: Team;
  homeWinProbability: number;
  isNeutral: boolean;
}

export function WinProbability({ away, home, homeWinProbability, isNeutral }: WinProbabilityProps) {
  const homePercent = Math.round(homeWinProbability * 100);
  const awayPercent = 100 - homePercent;
  return (
    <Card>
      <View style={styles.row}>
        <StatFigure
          label={away.short}
          value={`${awayPercent}%`}
          variant="title"
          style={styles.away}
        />
        <StatFigure
          label={home.short}
          value={`${homePercent}%`}
          variant="title"
          style={styles.home}
        />
      </View>
      <SplitBar
        height={10}
        shares={[awayPercent, homePercent].map((value) => ({
          value,
          color: value >= 50 ? "primary" : "outline",
        }))}
      />
      <Text variant="meta" color="secondary">
        From the power index, {isNeutral ? "at a neutral site" : "with home field counted"}.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.gap },
  away: { flex: 1, alignItems: "flex-start" },
  home: { flex: 1, alignItems: "flex-end" },
});
