import { isAside } from "@chalkline/core/plays/groupPlays";
import { getHalfInningIndex, groupByHalfInning } from "@chalkline/core/plays/halfInnings";
import type { GameDetail } from "@chalkline/core/schemas/gameDetail";
import type { Side } from "@chalkline/core/schemas/games";
import type { Play } from "@chalkline/core/schemas/plays";

/** A half inning in progress leaves room for this many plays. */
const TYPICAL_PLAY_COUNT = 4;

export interface CurvePoint {
  /** Half innings since the first pitch. */
  time: number;
  homeWinProbability: number;
}

export interface PlayPoint extends CurvePoint {
  play: Play;
}

/** One point a play, spread evenly over its half inning. */
export function listPlayPoints({ game, plays }: GameDetail): PlayPoint[] {
  const halfInnings = groupByHalfInning(plays.filter((play) => !isAside(play)));
  return halfInnings.flatMap((halfInning) => {
    const { items } = halfInning;
    const isInProgress =
      game.status === "live" && halfInning === halfInnings.at(-1) && items.at(-1)?.outsAfter !== 3;
    const stepCount = isInProgress ? Math.max(items.length + 1, TYPICAL_PLAY_COUNT) : items.length;
    return items.flatMap((play, index) => {
      const { homeWinProbability } = play;
      const time = getHalfInningIndex(halfInning) + (index + 1) / stepCount;
      return homeWinProbability === null ? [] : { play, time, homeWinProbability };
    });
  });
}

export function getFavoredSide(homeWinProbability: number): Side {
  return homeWinProbability >= 0.5 ? "home" : "away";
}

export interface CurveSegment {
  side: Side;
  points: CurvePoint[];
}

/** Cuts the curve where it crosses 50%, into the stretches in which one side is favored. */
export function splitCurve(points: CurvePoint[]): CurveSegment[] {
  const segments: CurveSegment[] = [];
  for (const point of points) {
    const side = getFavoredSide(point.homeWinProbability);
    const segment = segments.at(-1);
    const previous = segment?.points.at(-1);
    if (!segment || !previous) {
      segments.push({ side, points: [point] });
    } else if (segment.side === side) {
      segment.points.push(point);
    } else {
      const share =
        (0.5 - previous.homeWinProbability) /
        (point.homeWinProbability - previous.homeWinProbability);
      const crossing = {
        time: previous.time + share * (point.time - previous.time),
        homeWinProbability: 0.5,
      };
      segment.points.push(crossing);
      segments.push({ side, points: [crossing, point] });
    }
  }
  return segments;
}
