import { Fragment, useId } from "react";
import { Circle, Defs, LinearGradient, Path, Stop } from "react-native-svg";

import {
  buildAreaPath,
  buildLinePath,
  type ChartPoint,
  splitAtGaps,
} from "@/components/team/chartGeometry";

export interface SeriesStyle {
  color: string;
  /** The fill of the dots, which tells the series apart without colour. */
  dotColor: string;
  hasArea: boolean;
}

interface ChartSeriesProps extends SeriesStyle {
  points: (ChartPoint | null)[];
  bottom: number;
  selectedIndex: number;
}

export function ChartSeries({
  points,
  color,
  dotColor,
  hasArea,
  bottom,
  selectedIndex,
}: ChartSeriesProps) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.25} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {splitAtGaps(points).map((segment) => (
        <Fragment key={segment[0].x}>
          {hasArea && <Path d={buildAreaPath(segment, bottom)} fill={`url(#${gradientId})`} />}
          <Path d={buildLinePath(segment)} fill="none" stroke={color} strokeWidth={2.5} />
        </Fragment>
      ))}
      {points.map(
        (point, index) =>
          point && (
            <Circle
              key={point.x}
              cx={point.x}
              cy={point.y}
              r={index === selectedIndex ? 5 : 3}
              fill={dotColor}
              stroke={color}
              strokeWidth={2}
            />
          ),
      )}
    </>
  );
}
