import { findTurningPoints } from "@chalkline/core/forecast/turningPoints";
import type { Play } from "@chalkline/core/schemas/plays";

const MAX_TURNING_POINT_COUNT = 5;

/** The turning points that the chart marks and the Plays tab lists, largest swing first. */
export function listTopTurningPoints(pregameProbability: number | null, plays: readonly Play[]) {
  return findTurningPoints(pregameProbability, plays).slice(0, MAX_TURNING_POINT_COUNT);
}
