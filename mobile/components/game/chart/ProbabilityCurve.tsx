import { getBattingSide } from "@chalkline/core/plays/halfInnings";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import { Circle, G, Path } from "react-native-svg";

import { getX, getY } from "@/components/game/chart/chartScale";
import {
  type CurvePoint,
  type PlayPoint,
  splitCurve,
} from "@/components/game/chart/probabilityPoints";
import type { SideColors } from "@/components/game/chart/sideColors";
import { listTopTurningPoints } from "@/components/game/plays/topTurningPoints";
import { useTheme } from "@/hooks/useTheme";

interface ProbabilityCurveProps {
  detail: GameDetail;
  points: PlayPoint[];
  sideColors: SideColors;
  halfInningWidth: number;
}

/** The area around the 50% line, with a dot on each scoring play and a ring on each turning point. */
export function ProbabilityCurve({
  detail,
  points,
  sideColors,
  halfInningWidth,
}: ProbabilityCurveProps) {
  const { colors } = useTheme();
  const { pregameHomeWinProbability, plays } = detail;
  const start = { time: 0, homeWinProbability: pregameHomeWinProbability ?? 0.5 };
  const turningPlays = listTopTurningPoints(pregameHomeWinProbability, plays).map(
    ({ play }) => play,
  );
  const locate = (point: CurvePoint) => ({
    cx: getX(point, halfInningWidth),
    cy: getY(point.homeWinProbability),
  });

  return (
    <>
      {splitCurve([start, ...points]).map((segment, index) => {
        const vertices = segment.points.map(locate);
        const line = `M${vertices.map(({ cx, cy }) => `${cx} ${cy}`).join(" L")}`;
        const color = sideColors[segment.side];
        return (
          <G key={index}>
            <Path d={`${line} V${getY(0.5)} H${vertices[0]?.cx} Z`} fill={color} opacity={0.22} />
            <Path
              d={line}
              fill="none"
              stroke={color}
              strokeWidth={2.5}
              strokeLinejoin="round"
              strokeLinecap="round"
            />
          </G>
        );
      })}
      {points
        .filter(({ play }) => play.runsScored > 0)
        .map((point) => (
          <Circle
            key={point.play.id}
            {...locate(point)}
            r={3.8}
            fill={sideColors[getBattingSide(point.play.half)]}
            stroke={colors.card}
            strokeWidth={1.2}
          />
        ))}
      {points
        .filter(({ play }) => turningPlays.includes(play))
        .map((point) => (
          <Circle
            key={point.play.id}
            {...locate(point)}
            r={6.5}
            fill="none"
            stroke={colors.text}
            strokeWidth={1.2}
          />
        ))}
    </>
  );
}
