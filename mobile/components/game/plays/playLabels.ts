import type { TurningPoint } from "@chalkline/core/forecast/turningPoints";
import { formatOrdinal } from "@chalkline/core/format/innings";
import type { Play } from "@chalkline/core/schemas/plays";

import type { GameTeams } from "@/hooks/useGameTeams";

/** "Top of the 5th" */
export function formatHalfInning({ inning, half }: Pick<Play, "inning" | "half">): string {
  return `${half === "top" ? "Top" : "Bottom"} of the ${formatOrdinal(inning)}`;
}

/** "LSU 1, TEX 2", or undefined if the score after `play` is unknown. */
export function formatPlayScore({ awayRuns, homeRuns }: Play, { away, home }: GameTeams) {
  if (awayRuns === null || homeRuns === null) return undefined;
  return `${away.abbreviation} ${awayRuns}, ${home.abbreviation} ${homeRuns}`;
}

/** "LSU’s chance 41% → 68%" */
export function formatSwing({ side, before, after }: TurningPoint<Play>, teams: GameTeams): string {
  return `${teams[side].abbreviation}’s chance ${Math.round(before * 100)}% → ${Math.round(after * 100)}%`;
}
