import { describeSeriesLead } from "@chalkline/core/games/seriesText";
import type { Game } from "@chalkline/core/schemas/games";
import { StyleSheet, View } from "react-native";

import type { PreviewProps } from "@/components/preview/previewProps";
import { WinProbability } from "@/components/preview/WinProbability";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import type { IconName } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { SPACING } from "@/constants/layout";

function Fact({ icon, label, text }: { icon: IconName; label: string; text: string }) {
  return (
    <View style={styles.fact}>
      <IconTile icon={icon} />
      <View style={styles.factText}>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text variant="label">{text}</Text>
      </View>
    </View>
  );
}

/** The chance of winning, the state of the series and the network. */
export function Outlook({ game, teams, preview }: PreviewProps & { game: Game }) {
  const { series, network } = game;
  const names = { away: teams.away.short, home: teams.home.short };
  return (
    <Card style={styles.card}>
      <WinProbability teams={teams} preview={preview} isNeutral={game.neutral} />
      {(series !== null || network !== null) && (
        <>
          <Divider />
          <View style={styles.facts}>
            {series !== null && (
              <Fact
                icon="layers"
                label={`Game ${series.gameNumber} of ${series.gameCount}`}
                text={
                  describeSeriesLead(series, names) ??
                  (series.gameNumber === 1 ? "Series opener" : "No result yet")
                }
              />
            )}
            {network !== null && <Fact icon="tv" label="Watch on" text={network} />}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.medium },
  facts: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.medium },
  fact: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.gap,
  },
  factText: { flexShrink: 1 },
});
