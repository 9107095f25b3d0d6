import { buildTeamId, getTeamSport } from "@chalkline/core/games/sports";

import { loadCachedTeamIndex } from "../../catalog/teams/teamIndex";
import type { DataContext } from "../../platform/context";
import { redirectMergedIds } from "../../platform/http/redirects";
import type { Routes } from "../../platform/http/routes";

/**
 * The id of the team that `teamId` was mapped to, if it was. `teamId` has the slug of the name, which
 * the mapping made an alias of the team.
 */
export async function findMappedTeamId(
  { database, changes }: DataContext,
  teamId: string,
): Promise<string | undefined> {
  const sport = getTeamSport(teamId);
  const slug = teamId.slice(sport.length + 1);
  if (buildTeamId(sport, slug) !== teamId) return undefined;
  const teamIndex = await loadCachedTeamIndex(database, changes);
  const [team, ...otherTeams] = teamIndex.findTeams(sport, slug);
  return otherTeams.length === 0 && team?.id !== teamId ? team?.id : undefined;
}

/** Makes this scope's routes redirect the `:id` of a mapped name to its team. */
export function redirectMappedTeams(routes: Routes, context: DataContext): void {
  redirectMergedIds(routes, (teamId) => findMappedTeamId(context, teamId));
}
