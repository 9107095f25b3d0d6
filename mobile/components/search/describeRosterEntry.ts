import type { Player } from "@chalkline/core/schemas/players";

import { joinDetails } from "@/utils/joinDetails";

/** "Texas · #4 · SS" */
export function describeRosterEntry({ number, position }: Player, teamName: string): string {
  return joinDetails(teamName, number && `#${number}`, position);
}
