import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Rect } from "react-native-svg";

import { getX, getY, PLOT_HEIGHT, PLOT_INSET, PLOT_LEFT } from "@/components/game/chart/chartScale";
import { ProbabilityCurve } from "@/components/game/chart/ProbabilityCurve";
import type { PlayPoint } from "@/components/game/chart/probabilityPoints";
import type { SideColors } from "@/components/game/chart/sideColors";
import { AxisLabel } from "@/components/ui/AxisLabel";
import { useScrubbing } from "@/components/ui/useScrubbing";
import type { GameTeams } from "@/hooks/useGameTeams";
import { useTheme } from "@/hooks/useTheme";

const LABEL_HEIGHT = 16;
const INNING_LABEL_WIDTH = 18;

interface ProbabilityChartProps {
  detail: GameDetail;
  teams: GameTeams;
  sideColors: SideColors;
  /** At least one. */
  points: PlayPoint[];
  selectedPoint: PlayPoint | undefined;
  onSelectPoint: (point: PlayPoint) => void;
}

/** Each side's chance through the game. A tap or a drag selects the nearest play. */
export function ProbabilityChart({
  teams,
  selectedPoint,
  onSelectPoint,
  ...curveProps
}: ProbabilityChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const {
    detail: { game },
    points,
  } = curveProps;
  const scheduledTime = game.status === "final" ? 0 : game.scheduledInnings * 2;
  const halfInningCount = Math.ceil(Math.max(points.at(-1)?.time ?? 0, scheduledTime));
  const halfInningWidth = (width - PLOT_LEFT - PLOT_INSET) / halfInningCount;
  const innings = Array.from({ length: Math.ceil(halfInningCount / 2) }, (_, index) => ({
    number: index + 1,
    x: getX({ time: index * 2 }, halfInningWidth),
    width: Math.min(2, halfInningCount - index * 2) * halfInningWidth,
  }));
  const labelStep = Math.ceil(INNING_LABEL_WIDTH / (2 * halfInningWidth));
  const selectedX = selectedPoint && getX(selectedPoint, halfInningWidth);

  const scrubbingProps = useScrubbing((x) => {
    const getDistance = (point: PlayPoint) => Math.abs(getX(point, halfInningWidth) - x);
    onSelectPoint(
      points.reduce((nearest, point) =>
        getDistance(point) < getDistance(nearest) ? point : nearest,
      ),
    );
  });

  return (
    <View
      {...scrubbingProps}
      accessible
      role="img"
      aria-label="Chart of the win probability after each play"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={PLOT_HEIGHT}>
            {innings.map(
              ({ number, ...frame }) =>
                number % 2 === 1 && (
                  <Rect key={number} {...frame} height={PLOT_HEIGHT} rx={4} fill={colors.inset} />
                ),
            )}
            <Line
              x1={PLOT_LEFT}
              x2={width - PLOT_INSET}
              y1={getY(0.5)}
              y2={getY(0.5)}
              stroke={colors.outline}
              strokeDasharray="3 4"
            />
            <ProbabilityCurve {...curveProps} halfInningWidth={halfInningWidth} />
            {selectedPoint && (
              <>
                <Line x1={selectedX} x2={selectedX} y2={PLOT_HEIGHT} stroke={colors.text} />
                <Circle
                  cx={selectedX}
                  cy={getY(selectedPoint.homeWinProbability)}
                  r={4.5}
                  fill={colors.text}
                />
              </>
            )}
          </Svg>
          {[teams.away.abbreviation, "50%", teams.home.abbreviation].map((label, index) => (
            <AxisLabel key={index} style={[styles.sideLabel, { top: getY(index / 2) }]}>
              {label}
            </AxisLabel>
          ))}
          {innings.map(
            (inning, index) =>
              index % labelStep === 0 && (
                <AxisLabel
                  key={inning.number}
                  style={[styles.inningLabel, { left: inning.x + inning.width / 2 }]}
                >
                  {inning.number}
                </AxisLabel>
              ),
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // "box-only" makes a touch's `locationX` relative to the chart, not to a label.
  chart: { height: PLOT_HEIGHT + LABEL_HEIGHT + 2, pointerEvents: "box-only" },
  sideLabel: { width: PLOT_LEFT, marginTop: -LABEL_HEIGHT / 2, fontWeight: "700" },
  inningLabel: {
    bottom: 0,
    width: INNING_LABEL_WIDTH,
    marginLeft: -INNING_LABEL_WIDTH / 2,
    fontWeight: "700",
    textAlign: "center",
  },
});
