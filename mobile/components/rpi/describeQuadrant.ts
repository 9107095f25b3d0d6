import type { Sport } from "@chalkline/core/games/sports";
import { formatQuadrantRange } from "@chalkline/core/rankings/quadrants";
import type { Site } from "@chalkline/core/rankings/sites";

export function describeQuadrant(sport: Sport, quadrant: number): string {
  const formatRange = (site: Site) => formatQuadrantRange(sport, site, quadrant);
  return sport === "softball"
    ? `Opponents ranked ${formatRange("home")} in the RPI.`
    : `Opponents ranked ${formatRange("home")} at home, ${formatRange("neutral")} at a neutral site, or ${formatRange("away")} on the road.`;
}
