import { buildTeamId, getTeamSport } from "@chalkline/core/games/sports";

import { loadCachedTeamIndex } from "../../catalog/teams/teamIndex";
import type { DataContext } from "../../platform/context";
import { redirectMergedIds } from "../../platform/http/redirects";
import type { Routes } from "../../platform/http/routes";

/**
 * Makes this scope's routes redirect the `:id` of a mapped name to its team. The id is the slug of
 * the name, which the mapping made an alias of the team.
 */
export function redirectMappedTeams(routes: Routes, { database, changes }: DataContext): void {
  redirectMergedIds(routes, async (teamId) => {
    const sport = getTeamSport(teamId);
    const slug = teamId.slice(sport.length + 1);
    if (buildTeamId(sport, slug) !== teamId) return undefined;
    const [team, ...otherTeams] = (await loadCachedTeamIndex(database, changes)).findTeams(
      sport,
      slug,
    );
    return otherTeams.length === 0 && team?.id !== teamId ? team?.id : undefined;
  });
}
