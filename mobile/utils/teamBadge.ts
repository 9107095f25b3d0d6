import type { TeamBadge } from "@chalkline/core/schemas/liveActivities";
import type { Team } from "@chalkline/core/schemas/teams";

import { resolveServerUrl } from "@/services/httpClient";
import { buildRoundel } from "@/utils/roundel";

/** A team as widgets and live activities draw it. `logoUri` is still the server's URL. */
export function buildTeamBadge(team: Team): TeamBadge {
  const logoUri = team.logoUrl === null ? undefined : resolveServerUrl(team.logoUrl);
  return { name: team.short, logoUri, ...buildRoundel(team) };
}
