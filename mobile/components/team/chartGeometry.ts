export interface ChartPoint {
  x: number;
  y: number;
}

/** Consecutive ranked weeks. */
type Segment = [ChartPoint, ...ChartPoint[]];

const RANK_TICKS = [1, 5, 10, 25, 50, 100, 200, 300];
const MIN_AXIS_RANK = 25;
const MIN_TICK_SPACING = 18;

/**
 * Maps rank 1 to `top` and the end of the axis to `bottom`. The scale is a square root, which
 * keeps a poll's 25 ranks readable beside the power index's 300.
 */
export function createRankAxis(worstRank: number, top: number, bottom: number) {
  const lastRank =
    RANK_TICKS.find((tick) => tick >= Math.max(worstRank, MIN_AXIS_RANK)) ?? worstRank;
  const getY = (rank: number) =>
    top + ((bottom - top) * (Math.sqrt(rank) - 1)) / (Math.sqrt(lastRank) - 1);

  const ticks: number[] = [];
  for (const tick of RANK_TICKS.filter((rank) => rank <= lastRank)) {
    const previousTick = ticks.at(-1);
    if (!previousTick || getY(tick) - getY(previousTick) >= MIN_TICK_SPACING) ticks.push(tick);
  }
  return { getY, ticks };
}

/** Splits `points` at each null, which is an unranked week. */
export function splitAtGaps(points: (ChartPoint | null)[]): Segment[] {
  const segments: Segment[] = [];
  for (const [index, point] of points.entries()) {
    if (point === null) continue;
    if (points[index - 1]) segments.at(-1)?.push(point);
    else segments.push([point]);
  }
  return segments;
}

/** A smooth path that is level at each point, so that it never overshoots a rank. */
export function buildLinePath(segment: Segment): string {
  const commands = segment.map(({ x, y }, index) => {
    const previous = segment[index - 1];
    if (!previous) return `M${x} ${y}`;
    const middleX = (previous.x + x) / 2;
    return `C${middleX} ${previous.y} ${middleX} ${y} ${x} ${y}`;
  });
  return commands.join("");
}

export function buildAreaPath(segment: Segment, bottom: number): string {
  return `${buildLinePath(segment)}V${bottom}H${segment[0].x}Z`;
}
