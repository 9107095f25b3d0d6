import { memoize } from "es-toolkit";

import type { TeamMatch } from "@chalkline/core/rankings/pollText";
import type { Sport } from "@chalkline/core/games/sports";

import type { Database } from "../../platform/database/schema";
import { loadTeamIndex } from "./teamIndex";

export type TeamMatcher = (name: string) => TeamMatch;

/** Matches names to existing teams. Unlike a game, a poll or a roster never creates a team. */
export async function loadTeamMatcher(database: Database, sport: Sport): Promise<TeamMatcher> {
  const index = await loadTeamIndex(database);
  return memoize((name: string) => {
    const teams = index.findTeams(sport, name);
    if (!teams[0]) return { reason: `No ${sport} team is called "${name}".` };
    if (teams.length === 1) return { teamId: teams[0].id };
    return { reason: `"${name}" could be ${teams.map((team) => team.name).join(" or ")}.` };
  });
}
