import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { ProbabilityChart } from "@/components/game/chart/ProbabilityChart";
import {
  describePoint,
  formatFavorite,
  summarizeGame,
} from "@/components/game/chart/probabilityLabels";
import { listPlayPoints, type PlayPoint } from "@/components/game/chart/probabilityPoints";
import { chooseSideColors, type SideColors } from "@/components/game/chart/sideColors";
import { formatHalfInning, formatPlayScore } from "@/components/game/plays/playLabels";
import { PlayRow } from "@/components/game/plays/PlayRow";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { RADII, SPACING } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import type { GameTeams } from "@/hooks/useGameTeams";
import { useTheme } from "@/hooks/useTheme";
import { joinDetails } from "@/utils/joinDetails";

function ProbabilityBar({ homeShare, sideColors }: { homeShare: number; sideColors: SideColors }) {
  return (
    <View style={styles.bar}>
      <View style={{ flex: 1 - homeShare, backgroundColor: sideColors.away }} />
      <View style={{ flex: homeShare, backgroundColor: sideColors.home }} />
    </View>
  );
}

function Legend() {
  return (
    <View aria-hidden style={styles.legend}>
      <Icon name="ellipse" size={9} color="secondary" />
      <Text variant="meta" color="secondary" style={styles.legendLabel}>
        Runs
      </Text>
      <Icon name="ellipse-outline" size={14} />
      <Text variant="meta" color="secondary" style={styles.legendLabel}>
        Big swings
      </Text>
      <Text variant="meta" color="secondary" style={styles.hint}>
        Drag for plays
      </Text>
    </View>
  );
}

/** The current chance of winning and, where there are plays, how it got there. */
export function WinProbabilityCard({ detail, teams }: { detail: GameDetail; teams: GameTeams }) {
  const sideColors = chooseSideColors(teams, useTheme());
  const [selectedPlayId, setSelectedPlayId] = useState<string>();
  const points = listPlayPoints(detail);
  const summary = summarizeGame(detail, points, teams);
  const selectedPoint = points.find(({ play }) => play.id === selectedPlayId);
  useAnnouncement(selectedPoint && describePoint(selectedPoint, teams));
  if (summary === null) return null;

  // Without a selection the card shows the present, which follows the last play.
  const selectedIndex = selectedPoint ? points.indexOf(selectedPoint) : points.length;
  const selectPoint = (point: PlayPoint | undefined) => setSelectedPlayId(point?.play.id);

  return (
    <Card isFlush style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text role="heading" variant="caption" color="secondary">
            {selectedPoint ? "After this play" : "Win probability"}
          </Text>
          <Text variant="cardTitle">
            {selectedPoint ? formatFavorite(selectedPoint.homeWinProbability, teams) : summary}
          </Text>
        </View>
        {selectedPoint && (
          <IconButton
            icon="close"
            label="Clear the selected play"
            color="secondary"
            onPress={() => selectPoint(undefined)}
          />
        )}
        {points.length > 0 && (
          <>
            <IconButton
              icon="chevron-back"
              label="Previous play"
              disabled={selectedIndex === 0}
              onPress={() => selectPoint(points[selectedIndex - 1])}
            />
            <IconButton
              icon="chevron-forward"
              label="Next play"
              disabled={!selectedPoint}
              onPress={() => selectPoint(points[selectedIndex + 1])}
            />
          </>
        )}
      </View>
      {points.length === 0 ? (
        <ProbabilityBar
          homeShare={detail.live?.homeWinProbability ?? 0.5}
          sideColors={sideColors}
        />
      ) : (
        <>
          <ProbabilityChart
            detail={detail}
            teams={teams}
            sideColors={sideColors}
            points={points}
            selectedPoint={selectedPoint}
            onSelectPoint={selectPoint}
          />
          {selectedPoint ? (
            <PlayRow
              play={selectedPoint.play}
              caption={joinDetails(
                formatHalfInning(selectedPoint.play),
                formatPlayScore(selectedPoint.play, teams),
              )}
            />
          ) : (
            <Legend />
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.medium },
  header: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.gap },
  title: { flex: 1, paddingVertical: 10 },
  bar: {
    height: 10,
    flexDirection: "row",
    gap: 2,
    marginBottom: SPACING.medium,
    borderRadius: RADII.pill,
    overflow: "hidden",
  },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.tight,
    paddingVertical: SPACING.gap,
  },
  legendLabel: { marginRight: SPACING.gap },
  hint: { marginLeft: "auto" },
});
