import type { Team } from "@chalkline/core/schemas/teams";

import { BRAND } from "@/constants/theme";
import { getReadableTextColor } from "@/utils/color";

export type RoundelTeam = Pick<Team, "abbreviation" | "primaryColor" | "secondaryColor">;

/** The mark of a team that has no logo. */
export function buildRoundel(team: RoundelTeam) {
  const backgroundColor = team.primaryColor ?? BRAND.slate;
  return {
    initials: team.abbreviation.slice(0, 4),
    backgroundColor,
    borderColor: team.secondaryColor ?? BRAND.silver,
    textColor: getReadableTextColor(backgroundColor),
  };
}
