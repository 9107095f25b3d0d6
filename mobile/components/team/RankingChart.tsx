import { formatMonthDay } from "@chalkline/core/format/dates";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";

import { createRankAxis } from "@/components/team/chartGeometry";
import { ChartSeries, type SeriesStyle } from "@/components/team/ChartSeries";
import { AxisLabel } from "@/components/ui/AxisLabel";
import { useScrubbing } from "@/components/ui/useScrubbing";
import { useTheme } from "@/hooks/useTheme";

const HEIGHT = 220;
const TOP = 10;
const BOTTOM = HEIGHT - 26;
const AXIS_WIDTH = 28;
const PLOT_PADDING = 18;
const DATE_LABEL_WIDTH = 56;

export interface RankSeries extends SeriesStyle {
  name: string;
  /** One for each date; null where the team was unranked. */
  ranks: (number | null)[];
}

interface RankingChartProps {
  dates: string[];
  series: RankSeries[];
  selectedIndex: number;
  onSelectIndex: (index: number) => void;
}

/** Ranks by week, with rank 1 at the top. A tap or a drag selects the nearest week. */
export function RankingChart({ dates, series, selectedIndex, onSelectIndex }: RankingChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const worstRank = Math.max(...series.flatMap(({ ranks }) => ranks.map((rank) => rank ?? 1)));
  const { getY, ticks } = createRankAxis(worstRank, TOP, BOTTOM);

  const lastIndex = dates.length - 1;
  const plotLeft = AXIS_WIDTH + PLOT_PADDING;
  const plotWidth = width - plotLeft - PLOT_PADDING;
  const getX = (index: number) =>
    plotLeft + plotWidth * (lastIndex === 0 ? 0.5 : index / lastIndex);
  const dateLabelStep = Math.max(1, Math.ceil((DATE_LABEL_WIDTH * lastIndex) / plotWidth));
  const selectedX = getX(selectedIndex);

  const scrubbingProps = useScrubbing((x) => {
    const index = Math.round(((x - plotLeft) / plotWidth) * lastIndex);
    onSelectIndex(Math.min(Math.max(index, 0), lastIndex));
  });

  return (
    <View
      {...scrubbingProps}
      accessible
      role="img"
      aria-label="Chart of the weekly ranks that are listed below"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={HEIGHT}>
            {ticks.map((tick) => (
              <Line
                key={tick}
                x1={AXIS_WIDTH}
                x2={width}
                y1={getY(tick)}
                y2={getY(tick)}
                stroke={colors.border}
              />
            ))}
            <Line
              x1={selectedX}
              x2={selectedX}
              y1={TOP}
              y2={BOTTOM}
              stroke={colors.outline}
              strokeDasharray="3 4"
            />
            {series.map(({ name, ranks, ...seriesStyle }) => (
              <ChartSeries
                key={name}
                {...seriesStyle}
                points={ranks.map((rank, index) =>
                  rank === null ? null : { x: getX(index), y: getY(rank) },
                )}
                bottom={BOTTOM}
                selectedIndex={selectedIndex}
              />
            ))}
          </Svg>
          {ticks.map((tick) => (
            <AxisLabel key={tick} style={[styles.rankLabel, { top: getY(tick) }]}>
              {tick}
            </AxisLabel>
          ))}
          {dates.map(
            (date, index) =>
              (lastIndex - index) % dateLabelStep === 0 && (
                <AxisLabel key={date} style={[styles.dateLabel, { left: getX(index) }]}>
                  {formatMonthDay(date)}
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
  chart: { height: HEIGHT, pointerEvents: "box-only" },
  rankLabel: { width: AXIS_WIDTH - 5, marginTop: -8, textAlign: "right" },
  dateLabel: {
    bottom: 0,
    width: DATE_LABEL_WIDTH,
    marginLeft: -DATE_LABEL_WIDTH / 2,
    textAlign: "center",
  },
});
